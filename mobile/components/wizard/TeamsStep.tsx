import { formatHandicap, TEAMS, type Player, type Team } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { getToggleError, togglePlayer } from '../../lib/stores/wizard';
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

  function toggleTeam(player: Player, team: Team): void {
    const message = getToggleError(teams, team, player, savedPlayers);
    setError(message === null ? null : { playerId: player.id, message });
    if (message === null) wizard.setState({ teams: togglePlayer(teams, team, player.id) });
  }

  return (
    <>
      <AppText color="muted">Put two players on Team A and two on Team B.</AppText>
      {savedPlayers.map((player) => (
        <Card key={player.id} style={styles.card}>
          <Row>
            <RowBody>
              <AppText variant="strong">{player.name}</AppText>
              <AppText variant="caption" color="muted">
                Handicap {formatHandicap(player.courseHandicap)}
              </AppText>
            </RowBody>
            <Row style={styles.teams}>
              {TEAMS.map((team) => (
                <Choice
                  key={team}
                  role="checkbox"
                  text={team}
                  label={`${player.name} on Team ${team}`}
                  fill={`team${team}`}
                  isSelected={teams[team].includes(player.id)}
                  onPress={() => toggleTeam(player, team)}
                />
              ))}
            </Row>
          </Row>
          {error?.playerId === player.id && <ErrorText message={error.message} />}
        </Card>
      ))}
      <ListItem
        title="Add a player"
        icon="add"
        onPress={() => router.navigate('/players/new?from=wizard')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  teams: { width: 108 },
});
