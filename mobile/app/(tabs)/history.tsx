import { formatCount } from '@backmarker/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { HistoryList } from '../../components/history/HistoryList';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useApp } from '../../lib/hooks/useApp';
import { selectActiveRound } from '../../lib/stores/rounds';

export default function HistoryRoute(): ReactElement {
  const { store } = useApp().rounds;
  const roundIds = useStore(store, (state) => state.roundIds);
  const activeRoundId = useStore(store, (state) => selectActiveRound(state)?.id);
  const pastRoundIds = roundIds.filter((roundId) => roundId !== activeRoundId);

  if (pastRoundIds.length === 0) {
    return (
      <Screen header={<TabHeader title="History" />} isInTabs>
        <EmptyState
          icon="time-outline"
          title="No rounds yet"
          message="Start a round from Play. When it ends, its card and settlement are kept here."
        />
      </Screen>
    );
  }
  return (
    <>
      <TabHeader
        title="History"
        subtitle={`${formatCount(pastRoundIds.length, 'round')} · swipe left to delete`}
      />

      <HistoryList roundIds={pastRoundIds} />
    </>
  );
}
