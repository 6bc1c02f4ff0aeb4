import type { Team } from '@backmarker/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook, SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Depends on the window alone, so that the steppers never move when the status lines change. */
const WINDOW_HEIGHT_RATIO = 0.18;

export function TeamCard({ team, children }: PropsWithChildren<{ team: Team }>): ReactElement {
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  return (
    <Card role="group" aria-label={`Team ${team}`} style={[styles.card, { minHeight }]}>
      <View style={[styles.edge, styles[team]]}>
        <AppText variant="captionBold" color="onFill" allowFontScaling={false} isCentered>
          {team}
        </AppText>
      </View>
      <View style={styles.players}>{children}</View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  edge: { justifyContent: 'center', width: SPACING.lg },
  players: { flex: 1, paddingRight: 6 },
  A: { backgroundColor: palette.teamA },
  B: { backgroundColor: palette.teamB },
}));
