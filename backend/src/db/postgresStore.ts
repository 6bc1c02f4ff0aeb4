import { LIVE_RETENTION_MS, type LiveSnapshot } from '@backmarker/core';
import type { QueryResult } from 'pg';
import { silentLogger } from '../logger';
import { ChangeFeed } from '../store/changeFeed';
import {
  MAX_LISTED_ROUNDS,
  StoreUnavailableError,
  type LiveStore,
  type RoundKey,
  type WriteOutcome,
} from '../store/liveStore';
import { startListener } from './listener';
import { runMigrations } from './migrate';
import { createPool } from './pool';
import { STATEMENTS } from './statements';

/** Keeps each DELETE within the statement timeout, however large the backlog. */
export const ERASE_BATCH_SIZE = 500;

/** Migrates the database at `databaseUrl` and resolves once its changes are being received. */
export async function openPostgresStore(
  databaseUrl: string,
  logger = silentLogger,
): Promise<LiveStore> {
  await runMigrations(databaseUrl, logger);
  const feed = new ChangeFeed();
  const listener = await startListener(databaseUrl, feed, logger);
  const pool = createPool(databaseUrl, logger);

  async function runStatement(
    name: keyof typeof STATEMENTS,
    values: unknown[] = [],
  ): Promise<QueryResult<{ snapshot: LiveSnapshot }>> {
    try {
      return await pool.query({ name, text: STATEMENTS[name], values });
    } catch (cause) {
      throw new StoreUnavailableError({ cause });
    }
  }

  async function checkOwner(key: RoundKey, ownerHash: string): Promise<WriteOutcome> {
    const result = await runStatement('selectOtherOwner', [key.groupCode, key.roundId, ownerHash]);
    return result.rowCount === 0 ? 'accepted' : 'forbidden';
  }

  return {
    async put(snapshot, ownerHash) {
      const now = new Date();
      const { rowCount } = await runStatement('upsertSnapshot', [
        snapshot.groupCode,
        snapshot.roundId,
        ownerHash,
        Date.parse(snapshot.updatedAt),
        getExpiryDate(now),
        snapshot.status === 'inProgress',
        JSON.stringify(snapshot),
        now,
      ]);
      // An upload that changed no row is either stale or from another device.
      return rowCount === 1 ? 'accepted' : checkOwner(snapshot, ownerHash);
    },

    async get({ groupCode, roundId }) {
      const { rows } = await runStatement('selectRound', [groupCode, roundId, new Date()]);
      return rows[0]?.snapshot ?? null;
    },

    async list(groupCode) {
      const values = [groupCode, new Date(), MAX_LISTED_ROUNDS];
      const { rows } = await runStatement('selectRoundsInProgress', values);
      return rows.map((row) => row.snapshot);
    },

    async delete({ groupCode, roundId }, ownerHash, updatedAtMs) {
      const now = new Date();
      await runStatement('eraseRoundIfExpired', [groupCode, roundId, now]);
      const values = [groupCode, roundId, ownerHash, updatedAtMs, getExpiryDate(now)];
      const { rowCount } = await runStatement('upsertTombstone', values);
      return rowCount === 1 ? 'accepted' : 'forbidden';
    },

    async eraseExpired() {
      let batch: QueryResult;
      do {
        batch = await runStatement('eraseExpiredBatch', [new Date(), ERASE_BATCH_SIZE]);
      } while (batch.rowCount === ERASE_BATCH_SIZE);
    },

    async checkHealth() {
      await runStatement('checkHealth');
    },

    subscribe: (subscriber) => feed.subscribe(subscriber),
    isFeedConnected: () => feed.isConnected,

    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}

function getExpiryDate(now: Date): Date {
  return new Date(now.getTime() + LIVE_RETENTION_MS);
}
