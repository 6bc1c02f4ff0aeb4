import { mapFourBall, type PlayerDetails, type Round } from '@backmarker/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerForm } from '../../../../../components/players/PlayerForm';
import { RoundLoader } from '../../../../../components/round/RoundLoader';
import { useApp } from '../../../../../lib/hooks/useApp';

export default function PlayerCorrectionRoute(): ReactElement {
  const { rounds } = useApp();
  const { playerId } = useLocalSearchParams<{ playerId: string }>();

  function correctPlayer(round: Round, details: PlayerDetails): void {
    const players = mapFourBall(round.players, (player) =>
      player.id === playerId ? { ...player, ...details } : player,
    );
    rounds.correctSetup(round.id, { players });
  }

  return (
    <RoundLoader>
      {(round) => {
        const player = round.players.find(({ id }) => id === playerId);
        if (!player) return <Redirect href={`/round/${round.id}/setup`} />;
        return (
          <PlayerForm
            title="Correct a player"
            subtitle="For this round only"
            player={player}
            onSave={(details) => correctPlayer(round, details)}
          />
        );
      }}
    </RoundLoader>
  );
}
