import { setTimeout as sleep } from 'node:timers/promises';
import { LIVE_RETENTION_MS } from '@backmarker/core';
import { ChangeFeed } from '../backend/src/store/changeFeed';
import {
  MAX_LISTED_ROUNDS,
  StoreUnavailableError,
  type LiveStore,
  type RoundChange,
  type RoundKey,
} from '../backend/src/store/liveStore';

export interface MemoryStore extends LiveStore {
  /** Delays every later call by `delayMs`. */
  setDelay: (delayMs: number) => void;
  /** While failing, calls reject with an unexpected error (HTTP 500) and sockets stay open. */
  setFailing: (isFailing: boolean) => void;
  /** While offline, the store acts as an unreachable database: HTTP 503, and sockets close. */
  setOffline: (isOffline: boolean) => void;
}

interface StoredRound extends RoundChange {
  ownerHash: string;
  updatedAtMs: number;
  expiresAtMs: number;
}

function formatKey({ groupCode, roundId }: RoundKey): string {
  return `${groupCode}/${roundId}`;
}

function isExpired(round: StoredRound): boolean {
  return round.expiresAtMs <= Date.now();
}

function compareNewestFirst(first: StoredRound, second: StoredRound): number {
  return second.updatedAtMs - first.updatedAtMs || first.roundId.localeCompare(second.roundId);
}

/** The stand-in for PostgreSQL in development and tests. */
export function createMemoryStore(): MemoryStore {
  const rounds = new Map<string, StoredRound>();
  const faults = { delayMs: 0, isFailing: false };
  const feed = new ChangeFeed();
  feed.setConnected(true);

  async function simulateFaults(): Promise<void> {
    if (faults.delayMs > 0) await sleep(faults.delayMs);
    if (!feed.isConnected) throw new StoreUnavailableError();
    if (faults.isFailing) throw new Error('Simulated store failure.');
  }

  function findRound(key: RoundKey): StoredRound | undefined {
    const round = rounds.get(formatKey(key));
    return round && !isExpired(round) ? round : undefined;
  }

  /** Publishes the removal of the snapshot stored under the key, if there is one. */
  function publishRemoval({ groupCode, roundId }: RoundKey): void {
    const key = { groupCode, roundId };
    if (rounds.get(formatKey(key))?.snapshot) feed.publish({ ...key, snapshot: null });
  }

  return {
    async put(snapshot, ownerHash) {
      await simulateFaults();
      const stored = findRound(snapshot);
      const updatedAtMs = Date.parse(snapshot.updatedAt);
      if (stored && stored.ownerHash !== ownerHash) return 'forbidden';
      if (stored && stored.updatedAtMs >= updatedAtMs) return 'accepted';

      const change = { groupCode: snapshot.groupCode, roundId: snapshot.roundId, snapshot };
      const expiresAtMs = Date.now() + LIVE_RETENTION_MS;
      rounds.set(formatKey(change), { ...change, ownerHash, updatedAtMs, expiresAtMs });
      feed.publish(change);
      return 'accepted';
    },

    async get(key) {
      await simulateFaults();
      return findRound(key)?.snapshot ?? null;
    },

    async list(groupCode) {
      await simulateFaults();
      return [...rounds.values()]
        .filter((round) => round.groupCode === groupCode && !isExpired(round))
        .sort(compareNewestFirst)
        .flatMap(({ snapshot }) => (snapshot?.status === 'inProgress' ? [snapshot] : []))
        .slice(0, MAX_LISTED_ROUNDS);
    },

    async delete(key, ownerHash, updatedAtMs) {
      await simulateFaults();
      const stored = findRound(key);
      if (stored && stored.ownerHash !== ownerHash) return 'forbidden';

      publishRemoval(key);
      rounds.set(formatKey(key), {
        ...key,
        snapshot: null,
        ownerHash,
        updatedAtMs: Math.max(stored?.updatedAtMs ?? updatedAtMs, updatedAtMs),
        expiresAtMs: stored?.expiresAtMs ?? Date.now() + LIVE_RETENTION_MS,
      });
      return 'accepted';
    },

    async eraseExpired() {
      await simulateFaults();
      for (const round of [...rounds.values()].filter(isExpired)) {
        publishRemoval(round);
        rounds.delete(formatKey(round));
      }
    },

    checkHealth: simulateFaults,
    subscribe: (subscriber) => feed.subscribe(subscriber),
    isFeedConnected: () => feed.isConnected,
    close: () => Promise.resolve(),

    setDelay(delayMs) {
      faults.delayMs = delayMs;
    },
    setFailing(isFailing) {
      faults.isFailing = isFailing;
    },
    setOffline: (isOffline) => feed.setConnected(!isOffline),
  };
}
