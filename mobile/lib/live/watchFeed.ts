import type { LiveEvent, LiveSnapshot } from '@backmarker/core';
import type { AppServices } from '../services';
import { getRetryAfterMs } from './backoff';
import { applyEvent, isInFeed, pickNewest, type FeedTarget } from './feed';
import { findFeed, type FeedCache } from './feedCache';
import { LiveRefusalError } from './service';
import { openReconnectingSocket } from './socket';

const POLL_INTERVAL_MS = 5000;

export type FeedStatus =
  | { readonly type: 'connecting' | 'online' | 'offline' }
  | { readonly type: 'refused'; readonly message: string };

export interface WatchOptions {
  readonly services: Pick<AppServices, 'live' | 'subscribeToConnectivity'>;
  readonly cache: FeedCache;
  readonly target: FeedTarget;
  readonly deviceId: string;
  readonly onStatusChange: (status: FeedStatus) => void;
}

/** Keeps `cache` current for `target` until the returned function is called. */
export function watchFeed(options: WatchOptions): () => void {
  let stopSession = startSession(options);
  // After a suspension or a network change the old socket may be dead without having closed.
  const unsubscribe = options.services.subscribeToConnectivity(() => {
    stopSession();
    stopSession = startSession(options);
  });
  return () => {
    unsubscribe();
    stopSession();
  };
}

async function fetchSnapshots({
  services,
  target,
  deviceId,
}: WatchOptions): Promise<LiveSnapshot[]> {
  const credentials = { groupCode: target.groupCode, deviceId };
  if (!target.roundId) return services.live.listSnapshots(credentials);
  const snapshot = await services.live.getSnapshot(credentials, target.roundId);
  return snapshot ? [snapshot] : [];
}

function startSession(options: WatchOptions): () => void {
  const { services, cache, target, onStatusChange } = options;
  let isSocketOpen = false;
  let isSynced = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  // A response can predate the events that arrive while it is in flight, so they are replayed on it.
  let activeFetch: { readonly events: LiveEvent[] } | null = null;

  function getCurrentSnapshots(): readonly LiveSnapshot[] {
    return findFeed(cache.store.getState(), target)?.snapshots ?? [];
  }

  function showSnapshots(snapshots: readonly LiveSnapshot[], events: LiveEvent[]): void {
    const updated = events.reduce(
      (current, event) => applyEvent(target, current, event),
      snapshots,
    );
    cache.saveFeed(target, updated);
  }

  function schedulePoll(minDelayMs = 0): void {
    pollTimer = setTimeout(() => void refetchFeed(), Math.max(POLL_INTERVAL_MS, minDelayMs));
  }

  async function refetchFeed(): Promise<void> {
    clearTimeout(pollTimer);
    const thisFetch = { events: [] };
    activeFetch = thisFetch;
    isSynced = false;
    try {
      const fetched = await fetchSnapshots(options);
      if (activeFetch !== thisFetch) return;
      activeFetch = null;
      isSynced = true;
      const newest = fetched.map((snapshot) => pickNewest(snapshot, getCurrentSnapshots()));
      showSnapshots(newest, thisFetch.events);
      onStatusChange({ type: 'online' });
      if (!isSocketOpen) schedulePoll();
    } catch (error) {
      if (activeFetch === thisFetch) handleFetchError(error);
    }
  }

  function handleFetchError(error: unknown): void {
    activeFetch = null;
    if (error instanceof LiveRefusalError) {
      stopSession();
      onStatusChange({ type: 'refused', message: error.message });
    } else {
      schedulePoll(getRetryAfterMs(error));
      onStatusChange({ type: 'offline' });
    }
  }

  function handleEvent(event: LiveEvent): void {
    activeFetch?.events.push(event);
    // Before a fetch has succeeded, any other event would present an incomplete feed as current.
    const isFeedSnapshot = event.type === 'snapshot' && isInFeed(target, event.snapshot);
    if (isSynced || isFeedSnapshot) showSnapshots(getCurrentSnapshots(), [event]);
    // `ended` alone does not tell a finished round from one that was deleted afterwards.
    if (event.type === 'ended' && event.roundId === target.roundId) void refetchFeed();
  }

  function handleSocketChange(isOpen: boolean): void {
    isSocketOpen = isOpen;
    void refetchFeed();
  }

  const closeSocket = openReconnectingSocket(services.live, target.groupCode, {
    onOpen: () => handleSocketChange(true),
    onClose: () => handleSocketChange(false),
    onEvent: handleEvent,
  });

  function stopSession(): void {
    activeFetch = null;
    clearTimeout(pollTimer);
    closeSocket();
  }

  void refetchFeed();
  return stopSession;
}
