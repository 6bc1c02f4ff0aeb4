import type { ReactElement } from 'react';
import { createStyleHook, RADIUS, SIZES } from '../../lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceProps {
  text: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  fill?: 'accent' | 'teamA' | 'teamB';
  isLarge?: boolean;
}

/** One cell of a row of options. */
export function Choice({
  text,
  label,
  isSelected,
  onPress,
  role = 'radio',
  fill = 'accent',
  isLarge = false,
}: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      isRepeatable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isLarge && styles.large, isSelected && styles[fill]]}
    >
      <AppText
        variant={isLarge ? 'amount' : 'strong'}
        color={isSelected ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  choice: {
    flex: 1,
    justifyContent: 'center',
    minWidth: SIZES.minTouchTarget,
    minHeight: SIZES.minTouchTarget,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  large: { minHeight: SIZES.largeTouchTarget },
  accent: { borderColor: palette.accent, backgroundColor: palette.accent },
  teamA: { borderColor: palette.teamA, backgroundColor: palette.teamA },
  teamB: { borderColor: palette.teamB, backgroundColor: palette.teamB },
}));
