import type { Round } from '@backmarker/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { useRoundEntry } from '../../lib/hooks/useRoundEntry';
import { describeUnreadableRecord } from '../../lib/storage/messages';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LoadingState } from '../ui/EmptyState';

interface RoundLoaderProps {
  children: (round: Round) => ReactElement;
}

/** Renders `children` with the round named by the route's `roundId`. */
export function RoundLoader({ children }: RoundLoaderProps): ReactElement {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  const { round, unreadableReason } = useRoundEntry(roundId);
  const isStored = useStore(useApp().rounds.store, ({ roundIds }) => roundIds.includes(roundId));

  if (round) return children(round);
  if (unreadableReason) {
    const message = describeUnreadableRecord('round', unreadableReason);
    return <NotFoundScreen title="This round cannot be opened" message={message} />;
  }
  if (isStored) return <LoadingState />;
  return <NotFoundScreen title="Round not found" message="This round is not on this phone." />;
}
