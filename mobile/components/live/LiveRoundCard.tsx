import { describeLiveProgress, getLiveTeamLabels, type LiveSnapshot } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchCard } from '../round/MatchCard';

export function LiveRoundCard({ snapshot }: { snapshot: LiveSnapshot }): ReactElement {
  return (
    <MatchCard
      label={`Scored by ${snapshot.ownerName}`}
      courseName={snapshot.courseName}
      description={describeLiveProgress(snapshot)}
      teamLabels={getLiveTeamLabels(snapshot)}
      holes={snapshot.holes}
      bets={snapshot.bets}
      currentHole={snapshot.currentHole}
      onPress={() => router.navigate(`/watch/${snapshot.groupCode}/${snapshot.roundId}`)}
    />
  );
}
