import { groupCodeSchema, liveIdSchema } from '@backmarker/core';
import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { FeedView } from '../../../components/live/FeedView';
import { LiveRoundDetails } from '../../../components/live/LiveRoundDetails';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { getAppWatchUrl } from '../../../lib/live/service';

const paramsSchema = z.object({ groupCode: groupCodeSchema, roundId: liveIdSchema });

function RoundNotFound(): ReactElement {
  return (
    <EmptyState
      icon="flag-outline"
      title="Round not found or ended"
      message="Ask the scorer for a new link, or for the scorecard."
    />
  );
}

export default function LiveRoundRoute(): ReactElement {
  const target = paramsSchema.safeParse(useLocalSearchParams()).data;
  return (
    <Screen
      header={<Header title="Live round" subtitle="Read-only" />}
      actions={
        target &&
        Platform.OS === 'web' && (
          <Button
            label="Open in the app"
            onPress={() => void openURL(getAppWatchUrl(target.groupCode, target.roundId))}
          />
        )
      }
    >
      {target ? (
        <FeedView
          key={target.roundId}
          target={target}
          renderSnapshot={(snapshot) => (
            <LiveRoundDetails key={snapshot.roundId} snapshot={snapshot} />
          )}
          emptyState={<RoundNotFound />}
        />
      ) : (
        <RoundNotFound />
      )}
    </Screen>
  );
}
