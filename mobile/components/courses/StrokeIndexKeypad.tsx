import { LIMITS, listIntegers, type HoleInput } from '@backmarker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SIZES, SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface StrokeIndexKeypadProps {
  holes: readonly HoleInput[];
  onSelect: (strokeIndex: number) => void;
}

/** Used numbers are struck out but stay tappable, which is how two holes swap theirs. */
export function StrokeIndexKeypad({ holes, onSelect }: StrokeIndexKeypadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {listIntegers(LIMITS.strokeIndex).map((strokeIndex) => {
        const isUsed = holes.some((hole) => hole.strokeIndex === strokeIndex);
        return (
          <Touchable
            isRepeatable
            key={strokeIndex}
            aria-label={`Stroke index ${strokeIndex}${isUsed ? ', used' : ''}`}
            onPress={() => onSelect(strokeIndex)}
            style={[styles.key, !isUsed && styles.unusedKey]}
          >
            <AppText
              variant={isUsed ? 'caption' : 'strong'}
              color={isUsed ? 'muted' : 'accent'}
              maxFontSizeMultiplier={1.5}
              style={isUsed && styles.usedText}
            >
              {strokeIndex}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  key: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.minTouchTarget,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.control,
  },
  unusedKey: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  usedText: { textDecorationLine: 'line-through' },
}));
