import { LIVE_RETENTION_MS, type LiveSnapshot } from '@backmarker/core';
import type { QueryResult } from 'pg';
import { silentLogger } from '../logger';
import { ChangeFeed } from '../store/changeFeed';
import { MAX_LISTED_ROUNDS, StoreUnavailableError, type LiveStore } from '../store/liveStore';
import { startListener } from './listener';
import { runMigrations } from './migrate';
import { createPool } from './pool';
import { STATEMENTS } from './statements';
import { createUploadBatcher, type Upload } from './uploadBatcher';

/** Keeps each DELETE within the statement timeout, however large the backlog. */
export const ERASE_BATCH_SIZE = 500;

interface RoundRow {
  group_code: string;
  round_id: string;
  owner_hash: string;
  updated_at_ms: number;
  is_in_progress: boolean;
  snapshot: LiveSnapshot;
}

function convertToRow({ snapshot, ownerHash }: Upload): RoundRow {
  return {
    group_code: snapshot.groupCode,
    round_id: snapshot.roundId,
    owner_hash: ownerHash,
    updated_at_ms: Date.parse(snapshot.updatedAt),
    is_in_progress: snapshot.status === 'inProgress',
    snapshot,
  };
}

function getExpiryDate(now: Date): Date {
  return new Date(now.getTime() + LIVE_RETENTION_MS);
}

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
  ): Promise<QueryResult<RoundRow>> {
    try {
      return await pool.query({ name, text: STATEMENTS[name], values });
    } catch (cause) {
      throw new StoreUnavailableError({ cause });
    }
  }

  const storeUpload = createUploadBatcher(async (uploads) => {
    const now = new Date();
    const values = [JSON.stringify(uploads.map(convertToRow)), getExpiryDate(now), now];
    const { rows } = await runStatement('upsertSnapshots', values);
    return rows.map((row) => row.round_id);
  });

  return {
    async put(snapshot, ownerHash) {
      if (await storeUpload({ snapshot, ownerHash })) return 'accepted';
      // An upload that was not stored is either stale or from another device.
      const values = [snapshot.groupCode, snapshot.roundId, ownerHash];
      const { rowCount } = await runStatement('selectOtherOwner', values);
      return rowCount === 0 ? 'accepted' : 'forbidden';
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
