import { expect, test } from 'vitest';
import { ERASE_BATCH_SIZE } from '../src/db/postgresStore';
import { matchEndedEvent, matchPublished, matchSnapshotEvent } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import { queryDatabase } from './support/scratchDatabase';
import { createNextSnapshot, createSnapshot } from './support/snapshots';
import { createTestDatabase, describeWithPostgres, openTestStore } from './support/stores';
import { startTestServer } from './support/testServer';
import { waitUntil } from './support/time';

const TRY_AGAIN_LATER = 1013;
const round = createSnapshot();

async function startInstance(databaseUrl: string) {
  return startTestServer({ store: await openTestStore(databaseUrl) });
}

async function dumpRounds(databaseUrl: string) {
  return JSON.stringify(await queryDatabase(databaseUrl, 'SELECT * FROM live_rounds'));
}

describeWithPostgres('stored data', () => {
  test('holds no device ID', async () => {
    const databaseUrl = await createTestDatabase();
    const api = await startInstance(databaseUrl);
    await api.putRound(round);
    expect(await dumpRounds(databaseUrl)).toContain(round.roundId);
    expect(await dumpRounds(databaseUrl)).not.toContain(round.ownerDeviceId);
  });

  test('holds no name after a DELETE', async () => {
    const databaseUrl = await createTestDatabase();
    const api = await startInstance(databaseUrl);
    await api.putRound(round);
    expect(await dumpRounds(databaseUrl)).toContain(round.ownerName);
    await api.deleteRound(round);
    expect(await dumpRounds(databaseUrl)).not.toContain(round.ownerName);
  });

  test('holds no expired row after a sweep of several batches', async () => {
    const databaseUrl = await createTestDatabase();
    const store = await openTestStore(databaseUrl);
    await queryDatabase(
      databaseUrl,
      `INSERT INTO live_rounds (group_code, round_id, owner_hash, updated_at_ms, expires_at)
       SELECT 'ABCDEF', gen_random_uuid(), 'owner', 0, 'epoch'
       FROM generate_series(0, ${2 * ERASE_BATCH_SIZE})`,
    );
    await store.eraseExpired();
    expect(await dumpRounds(databaseUrl)).toBe('[]');
  });
});

describeWithPostgres('instances started at once on an empty database', () => {
  test('pass events to each other', async () => {
    const databaseUrl = await createTestDatabase();
    const [first, second, third] = await Promise.all(
      Array.from({ length: 3 }, () => startInstance(databaseUrl)),
    );
    const viewer = await first.openViewer();
    await second.putRound(round);
    await third.deleteRound(round);
    expect(await viewer.collectEvents()).toEqual([
      matchSnapshotEvent(round),
      matchEndedEvent(round),
    ]);
  });
});

describeWithPostgres.each(['stopped', 'hung'] as const)('a %s database', (fault) => {
  async function startInstanceBehindProxy() {
    const databaseUrl = await createTestDatabase();
    const proxy = await startDatabaseProxy(databaseUrl);
    const api = await startInstance(proxy.url);
    await api.putRound(round);
    return { databaseUrl, proxy, api };
  }

  test('fails every call with 503', async () => {
    const { proxy, api } = await startInstanceBehindProxy();
    proxy.setState(fault);
    const replies = await Promise.all([
      api.putRound(round),
      api.getRound(round),
      api.listRounds(),
      api.deleteRound(round),
      api.sendRequest('/health'),
    ]);
    for (const reply of replies) {
      expect(reply).toMatchObject({ status: 503, body: { error: 'The database is unavailable.' } });
    }
  });

  test('keeps viewers disconnected until they can catch up', async () => {
    const { databaseUrl, proxy, api } = await startInstanceBehindProxy();
    const unaffectedInstance = await startInstance(databaseUrl);
    const missed = createNextSnapshot(round, { currentHole: 3 });
    const latest = createNextSnapshot(missed, { currentHole: 4 });
    const viewer = await api.openViewer();

    proxy.setState(fault);
    await unaffectedInstance.putRound(missed);
    expect(await viewer.closeCode).toBe(TRY_AGAIN_LATER);
    expect((await api.sendHandshake()).status).toBe(503);

    proxy.setState('running');
    const reconnectedViewer = await waitUntil(() => api.openViewer());
    expect((await api.listRounds()).body).toEqual([matchPublished(missed)]);
    await api.putRound(latest);
    expect(await reconnectedViewer.collectEvents()).toEqual([matchSnapshotEvent(latest)]);
  });
});

describeWithPostgres('the LISTEN connection', () => {
  test.each([
    [
      'the shutdown notice of PostgreSQL',
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    ],
    ['a malformed notification', 'NOTIFY round_changes'],
  ])('closes sockets and recovers after %s', async (_label, statement) => {
    const databaseUrl = await createTestDatabase();
    const api = await startInstance(databaseUrl);
    const viewer = await api.openViewer();
    await queryDatabase(databaseUrl, statement);
    expect(await viewer.closeCode).toBe(TRY_AGAIN_LATER);
    await waitUntil(async () => expect((await api.sendHandshake()).status).toBe(101));
  });
});
