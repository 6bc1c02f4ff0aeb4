import { formatHandicap, TEAMS, type Team } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { assignPlayer, countVacancies } from '../../lib/stores/wizard';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { ErrorText } from '../ui/ErrorText';
import { ListItem } from '../ui/ListItem';
import { Row, RowBody } from '../ui/Row';

export function TeamsStep(): ReactElement {
  const { wizard, players } = useApp();
  const savedPlayers = useStore(players.store);
  const teams = useStore(wizard, (state) => state.teams);
  const [error, setError] = useState<{ playerId: string; message: string } | null>(null);

  function toggleTeam(playerId: string, team: Team): void {
    const isMember = teams[team].includes(playerId);
    if (!isMember && countVacancies(teams[team], savedPlayers) === 0) {
      setError({ playerId, message: `Team ${team} already has two players. Take one off first.` });
      return;
    }
    setError(null);
    wizard.setState({ teams: assignPlayer(teams, playerId, isMember ? null : team) });
  }

  return (
    <>
      <AppText color="muted">
        Put two players on Team A and two on Team B. A player can be on only one.
      </AppText>
      {savedPlayers.map(({ id, name, courseHandicap }) => (
        <Card key={id} style={styles.card}>
          <Row>
            <RowBody>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption" color="muted">
                Handicap {formatHandicap(courseHandicap)}
              </AppText>
            </RowBody>
            <Row style={styles.teams}>
              {TEAMS.map((team) => (
                <Choice
                  key={team}
                  role="checkbox"
                  text={team}
                  label={`${name} on Team ${team}`}
                  fill={`team${team}`}
                  isSelected={teams[team].includes(id)}
                  onPress={() => toggleTeam(id, team)}
                />
              ))}
            </Row>
          </Row>
          {error?.playerId === id && <ErrorText message={error.message} />}
        </Card>
      ))}
      <ListItem title="Add a player" icon="add" onPress={() => router.navigate('/players/new')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  teams: { width: 108 },
});
