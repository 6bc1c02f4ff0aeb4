import type { LiveEvent, LiveSnapshot } from '@backmarker/core';

/** What a viewer follows: one round, or, without `roundId`, the group's rounds in progress. */
export interface FeedTarget {
  readonly groupCode: string;
  readonly roundId?: string;
}

/** Of `snapshot` and the same round's entry in `shown`, the one with the later `updatedAt`. */
export function pickNewest(snapshot: LiveSnapshot, shown: readonly LiveSnapshot[]): LiveSnapshot {
  const current = shown.find(({ roundId }) => roundId === snapshot.roundId);
  const isStale = current && Date.parse(current.updatedAt) >= Date.parse(snapshot.updatedAt);
  return isStale ? current : snapshot;
}

export function applyEvent(
  target: FeedTarget,
  shown: readonly LiveSnapshot[],
  event: LiveEvent,
): readonly LiveSnapshot[] {
  switch (event.type) {
    case 'heartbeat':
      return shown;
    case 'ended':
      // A round that ends without a final snapshot was deleted. A finished one keeps its result.
      return shown.filter(
        ({ roundId, status }) => roundId !== event.roundId || status !== 'inProgress',
      );
    case 'snapshot':
      return upsertSnapshot(shown, event.snapshot).filter(({ roundId, status }) =>
        target.roundId ? roundId === target.roundId : status === 'inProgress',
      );
  }
}

/** A known round keeps its position, so that the list does not move under a finger. */
function upsertSnapshot(shown: readonly LiveSnapshot[], snapshot: LiveSnapshot): LiveSnapshot[] {
  const isSameRound = ({ roundId }: LiveSnapshot): boolean => roundId === snapshot.roundId;
  if (!shown.some(isSameRound)) return [snapshot, ...shown];
  return shown.map((other) => (isSameRound(other) ? pickNewest(snapshot, shown) : other));
}
