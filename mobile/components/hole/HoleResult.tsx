import { describeHoleWinner, getWinningTeam, type HoleScore } from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { LiveRegion } from '../ui/LiveRegion';
import { Pill } from '../ui/Pill';

export function HoleResult({ holeScore }: { holeScore: HoleScore }): ReactElement {
  const { hole, teamBest, winner } = holeScore;
  const result = describeHoleWinner(winner);
  const announcement = `Hole ${hole}: A best net ${teamBest.A}, B best net ${teamBest.B}. ${result}`;
  return (
    <LiveRegion
      accessible
      role="status"
      aria-label={announcement}
      announcement={announcement}
      style={styles.result}
    >
      <AppText
        variant="captionBold"
        color="teamA"
        maxFontSizeMultiplier={1.4}
        isFlexible
      >{`A best net\u00A0${teamBest.A}`}</AppText>
      <Pill text={result} team={getWinningTeam(winner)} />
      <AppText
        variant="captionBold"
        color="teamB"
        maxFontSizeMultiplier={1.4}
        isFlexible
        style={styles.trailing}
      >{`B best net\u00A0${teamBest.B}`}</AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trailing: { textAlign: 'right' },
});
