import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createMemoryStore } from '../../dev/memoryStore';
import { createLogger } from '../src/logger';
import { getRoundPath } from './support/client';
import { queryDatabase } from './support/scratchDatabase';
import { createSnapshot } from './support/snapshots';
import { createTestDatabase, describeWithPostgres, openTestStore } from './support/stores';
import { startTestServer } from './support/testServer';

const round = createSnapshot();
const { groupCode, roundId, ownerDeviceId, courseName, teams } = round;
const PRIVATE_VALUES = new RegExp(
  [groupCode, roundId, ownerDeviceId, courseName, ...teams.A, ...teams.B].join('|'),
  'i',
);

function captureLogs() {
  const lines: string[] = [];
  return { lines, logger: createLogger({ write: (line) => lines.push(line) }) };
}

test('refusals are logged without a code, ID or name', async () => {
  const { lines, logger } = captureLogs();
  const api = await startTestServer({ logger });
  await api.openViewer();
  await api.putRound(round);
  await api.putRound({ ...round, ownerDeviceId: randomUUID() });
  await api.putRound(round, { body: `{"ownerName":${round.ownerName}}` });
  await api.putRound({ ...round, [courseName]: 1 });
  await api.sendRequest(`${getRoundPath(round)}%`);
  await api.sendHandshake(`/ws/${roundId}?group=${groupCode}`);

  expect(lines.map((line) => JSON.parse(line).status)).toEqual([403, 400, 400, 400, 404]);
  expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
});

test('an unexpected error is logged by type and stack frames, without its message', async () => {
  const { lines, logger } = captureLogs();
  const store = createMemoryStore();
  vi.spyOn(store, 'put').mockRejectedValue(new TypeError(JSON.stringify(round, null, 4)));
  const api = await startTestServer({ store, logger });

  expect((await api.putRound(round)).body).toEqual({ error: 'The server failed unexpectedly.' });
  expect(lines.join('')).toMatch(/"type":"TypeError".*logs\.test\.ts/);
  expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
});

describeWithPostgres('on PostgreSQL', () => {
  test('an error that quotes a row is logged by its SQLSTATE', async () => {
    const { lines, logger } = captureLogs();
    const databaseUrl = await createTestDatabase();
    const api = await startTestServer({ store: await openTestStore(databaseUrl, logger), logger });
    await queryDatabase(databaseUrl, 'ALTER TABLE live_rounds ADD CHECK (group_code::int > 0)');
    await api.putRound(round);

    expect(lines.join('')).toContain('"code":"22P02"');
    expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
  });
});
