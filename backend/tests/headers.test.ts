import { expect, test } from 'vitest';
import { getRoundPath } from './support/client';
import { createSnapshot } from './support/snapshots';
import { startTestServer } from './support/testServer';

const round = createSnapshot();
const EXPO_ORIGIN = 'http://localhost:8081';

test('every API reply is no-store and no-referrer', async () => {
  const api = await startTestServer();
  const replies = await Promise.all([
    api.putRound(round),
    api.listRounds(),
    api.deleteRound(round),
    api.listRounds('BAD'),
    api.sendRequest('/health'),
    api.sendHandshake('/ws'),
  ]);
  for (const { headers } of replies) {
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  }
});

test('a page on another origin may write', async () => {
  const api = await startTestServer();
  const requestHeaders = 'content-type,x-device-id,x-group-code,x-updated-at';
  const { headers } = await api.sendRequest(getRoundPath(round), {
    method: 'OPTIONS',
    headers: { Origin: EXPO_ORIGIN, 'Access-Control-Request-Headers': requestHeaders },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET,PUT,DELETE',
    'access-control-allow-headers': requestHeaders,
  });
});

test('a page on another origin may read the Retry-After of a refusal', async () => {
  const api = await startTestServer();
  const { headers } = await api.sendRequest('/live/BAD', { headers: { Origin: EXPO_ORIGIN } });
  expect(headers['access-control-expose-headers']).toBe('Retry-After');
});
