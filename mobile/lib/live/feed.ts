import type { LiveEvent, LiveSnapshot } from '@backmarker/core';

/** What a viewer follows: one round, or, without `roundId`, the group's rounds in progress. */
export interface FeedTarget {
  readonly groupCode: string;
  readonly roundId?: string;
}

/** Of `snapshot` and the same round's entry in `currentSnapshots`, the one with the later `updatedAt`. */
export function pickNewest(
  snapshot: LiveSnapshot,
  currentSnapshots: readonly LiveSnapshot[],
): LiveSnapshot {
  const stored = currentSnapshots.find(({ roundId }) => roundId === snapshot.roundId);
  const isStale = stored && Date.parse(stored.updatedAt) >= Date.parse(snapshot.updatedAt);
  return isStale ? stored : snapshot;
}

export function isInFeed(target: FeedTarget, { roundId, status }: LiveSnapshot): boolean {
  return target.roundId ? roundId === target.roundId : status === 'inProgress';
}

export function applyEvent(
  target: FeedTarget,
  currentSnapshots: readonly LiveSnapshot[],
  event: LiveEvent,
): readonly LiveSnapshot[] {
  switch (event.type) {
    case 'heartbeat':
      return currentSnapshots;
    case 'ended':
      // A round that ends without a final snapshot was deleted. A finished one keeps its result.
      return currentSnapshots.filter(
        ({ roundId, status }) => roundId !== event.roundId || status !== 'inProgress',
      );
    case 'snapshot':
      return upsertSnapshot(currentSnapshots, event.snapshot).filter((snapshot) =>
        isInFeed(target, snapshot),
      );
  }
}

/** A known round keeps its position, so that the list is not reordered during a tap. */
function upsertSnapshot(
  currentSnapshots: readonly LiveSnapshot[],
  snapshot: LiveSnapshot,
): LiveSnapshot[] {
  const isSameRound = ({ roundId }: LiveSnapshot): boolean => roundId === snapshot.roundId;
  if (!currentSnapshots.some(isSameRound)) return [snapshot, ...currentSnapshots];
  return currentSnapshots.map((other) =>
    isSameRound(other) ? pickNewest(snapshot, currentSnapshots) : other,
  );
}
