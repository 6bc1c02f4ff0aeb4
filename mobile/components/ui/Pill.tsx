import type { Team } from '@backmarker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../../lib/theme';
import { AppText } from './AppText';

interface PillProps {
  text: string;
  /** Selects the fill; `null` is neutral. */
  team: Team | null;
}

export function Pill({ text, team }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, team && styles[team]]}>
      <AppText
        variant="captionBold"
        color={team ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: palette.rule,
  },
  A: { backgroundColor: palette.teamA },
  B: { backgroundColor: palette.teamB },
}));
