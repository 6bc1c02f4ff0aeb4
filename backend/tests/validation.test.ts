import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getRoundPath } from './support/client';
import { createSnapshot } from './support/snapshots';
import { startTestServer } from './support/testServer';

const round = createSnapshot();

function matchRefusal(status: number, cause: string) {
  return { status, body: { error: expect.stringContaining(cause) } };
}

test.each([
  ['/live/ABCDE', 'group code is malformed'],
  ['/live/ABCDEFGHJKLMN', 'group code is malformed'],
  ['/live/ABC%00DEF', 'group code is malformed'],
  ['/live/ABCDEF/17', 'round ID is malformed'],
  ['/live/ABCDEF/%E0%A4%A', 'percent-encoding'],
])('GET %s is refused with 400', async (path, cause) => {
  const api = await startTestServer();
  expect(await api.sendRequest(path)).toMatchObject(matchRefusal(400, cause));
});

test.each([
  ['a stake', { stake: 5 }, 'stake'],
  ['a gross score', { holes: [{ hole: 1, winner: 'A', gross: 4 }] }, 'gross'],
  ['no teams', { teams: undefined }, 'teams'],
  ['hole 19', { currentHole: 19 }, 'currentHole'],
  ['a blank name', { ownerName: ' ' }, 'ownerName'],
  ['an overlong updatedAt', { updatedAt: `2026-06-01T10:00:00.${'0'.repeat(9000)}Z` }, 'updatedAt'],
  ['another group code', { groupCode: 'ANOTHER1' }, 'groupCode disagree'],
  ['another round ID', { roundId: randomUUID() }, 'roundId disagree'],
  ['another device ID', { ownerDeviceId: randomUUID() }, 'ownerDeviceId disagree'],
])('a body with %s is refused with 400', async (_label, overrides, cause) => {
  const api = await startTestServer();
  const body = JSON.stringify({ ...round, ...overrides });
  expect(await api.putRound(round, { body })).toMatchObject(matchRefusal(400, cause));
  expect((await api.listRounds()).body).toEqual([]);
});

test.each(['{"roundId":', 'null', '[]', ''])('the body %j is refused with 400', async (body) => {
  const api = await startTestServer();
  expect(await api.putRound(round, { body })).toMatchObject(matchRefusal(400, 'body'));
});

test.each([
  [{ 'X-Group-Code': 'ANOTHER1' }, 'X-Group-Code header disagree'],
  [{ 'X-Group-Code': '?' }, 'X-Group-Code header is malformed'],
  [{ 'X-Device-Id': 'phone' }, 'X-Device-Id header is malformed'],
  [{ 'Content-Type': 'text/plain' }, 'JSON body is missing'],
  [{ 'Content-Encoding': 'gzip' }, 'not a valid JSON object'],
])('an upload with the header %j is refused with 400', async (headers, cause) => {
  const api = await startTestServer();
  expect(await api.putRound(round, { headers })).toMatchObject(matchRefusal(400, cause));
});

test('a read whose X-Group-Code disagrees with the path is refused with 400', async () => {
  const api = await startTestServer();
  const reply = await api.sendRequest('/live/ABCDEF', { headers: { 'X-Group-Code': 'ANOTHER1' } });
  expect(reply).toMatchObject(matchRefusal(400, 'disagree'));
});

test.each(['PUT', 'DELETE'])('%s without X-Device-Id is refused with 400', async (method) => {
  const api = await startTestServer();
  const reply = await api.sendRequest(getRoundPath(round), { method });
  expect(reply).toMatchObject(matchRefusal(400, 'X-Device-Id header is missing'));
});

test('a DELETE with a malformed X-Updated-At is refused with 400', async () => {
  const api = await startTestServer();
  const reply = await api.deleteRound(round, { 'X-Updated-At': 'today' });
  expect(reply).toMatchObject(matchRefusal(400, 'X-Updated-At'));
});

test('the body limit is 32 KB', async () => {
  const api = await startTestServer();
  const body = JSON.stringify(round).padEnd(32 * 1024);
  expect((await api.putRound(round, { body })).status).toBe(204);
  expect(await api.putRound(round, { body: `${body} ` })).toMatchObject(matchRefusal(413, '32 KB'));
});

test.each([
  ['/ws', 400, 'group code is missing'],
  ['/ws?group=%E0%A4%A', 400, 'group code is malformed'],
  ['/other?group=ABCDEF', 404, 'No resource'],
  ['//', 404, 'No resource'],
])('a handshake on %s is refused with %i', async (path, status, cause) => {
  const api = await startTestServer();
  expect(await api.sendHandshake(path)).toMatchObject(matchRefusal(status, cause));
});
