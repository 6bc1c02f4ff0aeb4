import {
  findMatchBet,
  formatBetStatus,
  getBetLeader,
  TEAMS,
  type BetStatus,
  type Team,
} from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

export interface MatchStandingProps {
  teamLabels: Record<Team, string>;
  bets: readonly BetStatus[];
}

/** The two teams, either side of the main Match's status. */
export function MatchStanding({ teamLabels, bets }: MatchStandingProps): ReactElement {
  const match = findMatchBet(bets);
  return (
    <View>
      <Row>
        <AppText variant="caption" color="muted" isFlexible>
          Team A
        </AppText>
        {match && <Pill text={formatBetStatus(match)} team={getBetLeader(match)} />}
        <AppText variant="caption" color="muted" isFlexible style={styles.B}>
          Team B
        </AppText>
      </Row>
      <Row style={styles.names}>
        {TEAMS.map((team) => (
          <AppText
            key={team}
            variant="bodyBold"
            color={`team${team}`}
            maxFontSizeMultiplier={1.4}
            isFlexible
            style={styles[team]}
          >
            {teamLabels[team]}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'flex-start', marginTop: 4 },
  A: { textAlign: 'left' },
  B: { textAlign: 'right' },
});
