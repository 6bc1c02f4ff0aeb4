import { TEAMS, type PlayerDetails } from '@backmarker/core';
import type { ReactElement } from 'react';
import { PlayerForm } from '../../components/players/PlayerForm';
import { getTimestamp } from '../../lib/dates';
import { useApp } from '../../lib/hooks/useApp';
import { assignPlayer, countVacancies } from '../../lib/stores/wizard';

export default function NewPlayerRoute(): ReactElement {
  const { players, wizard, createId } = useApp();

  function addPlayer(details: PlayerDetails): void {
    const id = createId();
    players.saveItem({ id, ...details, createdAt: getTimestamp() });

    // A player added from the wizard's teams step takes the first vacancy.
    const { step, teams } = wizard.getState();
    const vacantTeam = TEAMS.find(
      (team) => countVacancies(teams[team], players.store.getState()) > 0,
    );
    if (step === 'teams' && vacantTeam)
      wizard.setState({ teams: assignPlayer(teams, id, vacantTeam) });
  }

  return <PlayerForm title="New player" onSave={addPlayer} />;
}
