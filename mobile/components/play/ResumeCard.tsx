import {
  getCurrentHole,
  getTeamLabels,
  MODE_NAMES,
  scoreRound,
  type Round,
} from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchCard } from '../round/MatchCard';

export function ResumeCard({ round }: { round: Round }): ReactElement {
  const { holes, bets, pressOffer } = scoreRound(round);
  const currentHole = getCurrentHole(round);
  return (
    <MatchCard
      label="Resume round"
      courseName={round.course.name}
      description={`${pressOffer ? 'Press offer' : `Hole ${currentHole}`} · ${MODE_NAMES[round.mode]}`}
      teamLabels={getTeamLabels(round.players)}
      holes={holes}
      bets={bets}
      currentHole={currentHole}
      isHighlighted
      onPress={() => router.navigate(`/round/${round.id}`)}
    />
  );
}
