import { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { describe, expect, test } from 'vitest';
import { getClientAddress, parseProxyTrust } from '../src/middleware/clientAddress';
import {
  MAX_REQUESTS_PER_MINUTE,
  MAX_SOCKETS_PER_ADDRESS,
  RateLimiter,
} from '../src/middleware/rateLimiter';
import { createClient } from './support/client';
import { createSnapshot } from './support/snapshots';
import { startTestServer } from './support/testServer';
import { advanceClock, useFakeClock } from './support/time';

const MINUTE_MS = 60_000;

/** Tries 100 different codes, half over REST and half over the socket. */
async function exhaustGroupCodes(client: ReturnType<typeof createClient>) {
  for (let index = 0; index < 50; index++) {
    expect((await client.listRounds(`GUESS${index}`)).status).toBe(200);
    expect((await client.sendHandshake(`/ws?group=SOCKET${index}`)).status).toBe(101);
  }
}

function createRequest(remoteAddress: string, forwardedFor?: string) {
  const socket = Object.assign(new EventEmitter(), { remoteAddress });
  return { socket, headers: { 'x-forwarded-for': forwardedFor } } as unknown as IncomingMessage;
}

function matchLimit(cause: string, retryAfter: string) {
  const body = { error: expect.stringContaining(cause) };
  return { status: 429, headers: { 'retry-after': retryAfter }, body };
}

describe('the group code limit', () => {
  async function startApiAtLimit() {
    useFakeClock();
    const api = await startTestServer();
    await exhaustGroupCodes(api);
    return api;
  }

  test('refuses the 101st code on every call', async () => {
    const api = await startApiAtLimit();
    const round = createSnapshot();
    const expected = matchLimit('too many group codes', '600');
    expect(await api.listRounds()).toMatchObject(expected);
    expect(await api.getRound(round)).toMatchObject(expected);
    expect(await api.putRound(round)).toMatchObject(expected);
    expect(await api.deleteRound(round)).toMatchObject(expected);
    expect(await api.sendHandshake()).toMatchObject(expected);
  });

  test('still allows a code that is already in use', async () => {
    const api = await startApiAtLimit();
    expect((await api.listRounds('guess0')).status).toBe(200);
  });

  test('lasts ten minutes', async () => {
    const api = await startApiAtLimit();
    advanceClock(10 * MINUTE_MS - 1);
    expect(await api.listRounds()).toMatchObject(matchLimit('too many group codes', '1'));
    advanceClock(1);
    expect((await api.listRounds()).status).toBe(200);
  });

  test('ignores X-Forwarded-For when no proxy is configured', async () => {
    const { port } = await startApiAtLimit();
    const client = createClient(port, { 'X-Forwarded-For': '203.0.113.2' });
    expect((await client.listRounds()).status).toBe(429);
    expect((await client.sendHandshake()).status).toBe(429);
  });

  test.each([
    ['allows another client', '203.0.113.2', [200, 101]],
    ['refuses the same client with a forged entry', '203.0.113.2, 203.0.113.1', [429, 429]],
  ])('behind a configured proxy %s', async (_label, forwardedFor, expectedStatuses) => {
    const { port } = await startTestServer({ rateLimiter: new RateLimiter(parseProxyTrust('1')) });
    await exhaustGroupCodes(createClient(port, { 'X-Forwarded-For': '203.0.113.1' }));
    const client = createClient(port, { 'X-Forwarded-For': forwardedFor });
    const replies = [await client.listRounds(), await client.sendHandshake()];
    expect(replies.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});

describe('the request limit', () => {
  test('lets 100 phones at one address poll a list and a round every 5 seconds', async () => {
    useFakeClock();
    const rateLimiter = new RateLimiter();
    const request = createRequest('203.0.113.1');
    for (let elapsedMs = 0; elapsedMs < 11 * MINUTE_MS; elapsedMs += 5000) {
      const polls = Array.from({ length: 200 }, async (_, index) => {
        await rateLimiter.countRequest(request);
        rateLimiter.countGroupCode(request, `GROUP${index % 100}`);
      });
      await expect(Promise.all(polls)).resolves.toHaveLength(200);
      advanceClock(5000);
    }
  });

  test('refuses calls and handshakes over the limit for the rest of the minute', async () => {
    useFakeClock();
    const rateLimiter = new RateLimiter();
    const api = await startTestServer({ rateLimiter });
    for (let index = 1; index < MAX_REQUESTS_PER_MINUTE; index++) {
      await rateLimiter.countRequest(createRequest('127.0.0.1'));
    }
    expect((await api.listRounds()).status).toBe(200);
    expect(await api.listRounds()).toMatchObject(matchLimit('too many requests', '60'));
    expect(await api.sendHandshake()).toMatchObject(matchLimit('too many requests', '60'));
    advanceClock(MINUTE_MS);
    expect((await api.listRounds()).status).toBe(200);
  });
});

describe('the socket limit', () => {
  function createLimiterAtLimit() {
    const rateLimiter = new RateLimiter();
    const requests = Array.from({ length: MAX_SOCKETS_PER_ADDRESS }, () => createRequest('::1'));
    for (const request of requests) rateLimiter.countSocket(request);
    return { rateLimiter, requests };
  }

  test('refuses one more socket', () => {
    const { rateLimiter } = createLimiterAtLimit();
    expect(() => rateLimiter.countSocket(createRequest('::1'))).toThrow('too many open sockets');
  });

  test('does not count a closed socket', () => {
    const { rateLimiter, requests } = createLimiterAtLimit();
    requests[0].socket.emit('close');
    expect(() => rateLimiter.countSocket(createRequest('::1'))).not.toThrow();
  });
});

test.each([
  ['0', '::ffff:203.0.113.1', '203.0.113.9', '203.0.113.1'],
  ['0', '2001:db8:0:1::5', undefined, '2001:db8:0:1::'],
  ['2', '10.0.0.1', '203.0.113.9, 203.0.113.1, 10.0.0.2', '203.0.113.1'],
  ['loopback, 10.0.0.0/8', '::1', '203.0.113.1, 10.0.0.2', '203.0.113.1'],
  ['10.0.0.0/8', '203.0.113.1', '203.0.113.9', '203.0.113.1'],
  ['1', '10.0.0.1', 'unknown', 'unknown'],
])(
  'TRUST_PROXY %j, peer %s and X-Forwarded-For %j identify %s',
  (setting, peer, forwardedFor, expected) => {
    expect(getClientAddress(createRequest(peer, forwardedFor), parseProxyTrust(setting))).toBe(
      expected,
    );
  },
);
