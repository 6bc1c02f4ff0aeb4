import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FeedView } from '../../components/live/FeedView';
import { LiveRoundCard } from '../../components/live/LiveRoundCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useApp } from '../../lib/hooks/useApp';

export default function WatchLiveRoute(): ReactElement {
  const groupCode = useStore(useApp().settings, (settings) => settings.groupCode);
  return (
    <Screen
      header={
        <TabHeader title="Watch Live" subtitle={groupCode ? `Group ${groupCode}` : undefined} />
      }
      isInTabs
    >
      {groupCode ? (
        <FeedView
          key={groupCode}
          target={{ groupCode }}
          renderSnapshot={(snapshot) => (
            <LiveRoundCard key={snapshot.roundId} snapshot={snapshot} />
          )}
          emptyState={
            <EmptyState
              icon="radio-outline"
              title="No live rounds"
              message="A round appears here as soon as someone in your group tees off with Live sharing on."
            />
          }
        />
      ) : (
        <EmptyState
          icon="people-outline"
          title="Join a group"
          message="Enter your group’s code once to follow each other’s rounds, hole by hole."
        >
          <Button
            label="Go to Settings"
            variant="primary"
            onPress={() => router.navigate('/settings')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
