import type { LiveSnapshot } from '@backmarker/core';

/** Bounds the size of one reply. It is well above what one club has on its courses at once. */
export const MAX_LISTED_ROUNDS = 200;

export interface RoundKey {
  groupCode: string;
  roundId: string;
}

export interface RoundChange extends RoundKey {
  /** `null` when the round was deleted or has expired. */
  snapshot: LiveSnapshot | null;
}

export interface Subscriber {
  /** Called for the changes made by every instance, in the order in which they were stored. */
  onChange: (change: RoundChange) => void;
  /** Called when the feed disconnects. Changes made before it reconnects are never delivered. */
  onDisconnect: () => void;
}

/** `forbidden` means that the round belongs to another device, and nothing changed. */
export type WriteOutcome = 'accepted' | 'forbidden';

/**
 * A round expires `LIVE_RETENTION_MS` after its last stored upload. From then on every method
 * treats it as absent, whether or not it has been erased. While the storage is unreachable, the
 * methods that use it reject with `StoreUnavailableError`.
 */
export interface LiveStore {
  /** Accepts but ignores a `snapshot` whose `updatedAt` is not newer than the stored one. */
  put: (snapshot: LiveSnapshot, ownerHash: string) => Promise<WriteOutcome>;
  get: (key: RoundKey) => Promise<LiveSnapshot | null>;
  /** The rounds in progress, by descending `updatedAt`, up to `MAX_LISTED_ROUNDS`. */
  list: (groupCode: string) => Promise<LiveSnapshot[]>;
  /**
   * Replaces the snapshot with a tombstone that keeps the round's owner and expiry. `put` then also
   * ignores snapshots up to `updatedAtMs`, so that a delayed upload cannot restore the round.
   */
  delete: (key: RoundKey, ownerHash: string, updatedAtMs: number) => Promise<WriteOutcome>;
  eraseExpired: () => Promise<void>;
  checkHealth: () => Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe: (subscriber: Subscriber) => () => void;
  /** Whether subscribers currently receive every change. */
  isFeedConnected: () => boolean;
  close: () => Promise<void>;
}

export class StoreUnavailableError extends Error {
  constructor(options?: ErrorOptions) {
    super('The database is unavailable.', options);
  }
}
