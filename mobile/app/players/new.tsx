import type { PlayerDetails } from '@backmarker/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerForm } from '../../components/players/PlayerForm';
import { getTimestamp } from '../../lib/dates';
import { useApp } from '../../lib/hooks/useApp';
import { findIncompleteTeam, togglePlayer } from '../../lib/stores/wizard';

export default function NewPlayerRoute(): ReactElement {
  const { players, wizard, createId } = useApp();
  const isInWizard = useLocalSearchParams().from === 'wizard';

  function addPlayer(details: PlayerDetails): void {
    const id = createId();
    players.saveItem({ id, ...details, createdAt: getTimestamp() });

    const { teams } = wizard.getState();
    const team = findIncompleteTeam(teams, players.store.getState());
    if (isInWizard && team) wizard.setState({ teams: togglePlayer(teams, team, id) });
  }

  return <PlayerForm title="New player" onSave={addPlayer} />;
}
