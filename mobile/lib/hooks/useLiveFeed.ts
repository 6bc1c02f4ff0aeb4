import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { FeedTarget } from '../live/feed';
import { findFeed, type Feed } from '../live/feedCache';
import { watchFeed, type FeedStatus } from '../live/watchFeed';
import { useApp } from './useApp';

export interface LiveFeed {
  /** The last-known data; `null` before the first successful contact. */
  readonly feed: Feed | null;
  readonly status: FeedStatus;
}

/** Watches only while the screen has focus, so a hidden tab makes no request. */
export function useLiveFeed({ groupCode, roundId }: FeedTarget): LiveFeed {
  const { services, feeds, settings, refusals } = useApp();
  const [status, setStatus] = useState<FeedStatus>({ type: 'connecting' });

  useFocusEffect(
    useCallback(
      () =>
        watchFeed({
          services,
          cache: feeds,
          target: { groupCode, roundId },
          deviceId: settings.getState().deviceId,
          onStatusChange: (nextStatus) => {
            setStatus(nextStatus);
            if (nextStatus.type === 'refused' && groupCode === settings.getState().groupCode) {
              refusals.reportRefusal(nextStatus.message);
            }
          },
        }),
      [services, feeds, settings, refusals, groupCode, roundId],
    ),
  );

  return { feed: findFeed(useStore(feeds.store), { groupCode, roundId }), status };
}
