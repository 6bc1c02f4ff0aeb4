import { formatBetStatus, getBetLeader, type BetStatus, type Team } from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { Row, RowBody } from '../ui/Row';

export interface MatchStandingProps {
  teamLabels: Record<Team, string>;
  bets: readonly BetStatus[];
}

function TeamName({ team, label }: { team: Team; label: string }): ReactElement {
  return (
    <RowBody>
      <AppText variant="caption" color="muted" style={styles[team]}>
        Team {team}
      </AppText>
      <AppText variant="captionBold" color={`team${team}`} style={styles[team]}>
        {label}
      </AppText>
    </RowBody>
  );
}

/** The two teams, either side of the main Match's status. */
export function MatchStanding({ teamLabels, bets }: MatchStandingProps): ReactElement {
  const match = bets.find((bet) => bet.competition === 'match' && bet.kind === 'main');
  return (
    <Row>
      <TeamName team="A" label={teamLabels.A} />
      {match && <Pill text={formatBetStatus(match)} team={getBetLeader(match)} />}
      <TeamName team="B" label={teamLabels.B} />
    </Row>
  );
}

const styles = StyleSheet.create({ A: { textAlign: 'left' }, B: { textAlign: 'right' } });
