import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createLiveClient } from '../../lib/live/client';
import { LiveRefusalError, LiveThrottledError } from '../../lib/live/service';
import { createSnapshot } from './support/snapshots';

const SNAPSHOT = createSnapshot(1);
const CREDENTIALS = { groupCode: SNAPSHOT.groupCode, deviceId: SNAPSHOT.ownerDeviceId };

/** A client of a loopback server that gives every request the same response. */
async function createClient(status: number, body = '', headers = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers });
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { requests, client: createLiveClient(`http://127.0.0.1:${server.address().port}/`) };
}

async function getUploadError(...response: Parameters<typeof createClient>) {
  const { client } = await createClient(...response);
  return client.putSnapshot(SNAPSHOT).catch((error) => error);
}

test('an upload carries the device ID and the group code', async () => {
  const { client, requests } = await createClient(204);
  await client.putSnapshot(SNAPSHOT);
  expect(requests).toMatchObject([
    {
      method: 'PUT',
      url: `/live/SUNDAY/${SNAPSHOT.roundId}`,
      headers: { 'x-device-id': CREDENTIALS.deviceId, 'x-group-code': 'SUNDAY' },
    },
  ]);
});

test.each([400, 403, 404, 413])(
  'status %i is a refusal with the server’s message',
  async (status) => {
    expect(await getUploadError(status, '{"error":"The cause."}')).toEqual(
      new LiveRefusalError('The cause.'),
    );
  },
);

test.each([408, 429])('status %i is retried after Retry-After', async (status) => {
  expect(await getUploadError(status, '', { 'Retry-After': '7' })).toEqual(
    new LiveThrottledError(7000),
  );
});

test.each([
  ['a server error', 503],
  ['a Wi-Fi login page', 200],
])('%s is a retryable failure', async (_name, status) => {
  expect(await getUploadError(status, '<html></html>')).toEqual(
    new Error(`expected status 204, got ${status}`),
  );
});

test('a deletion carries the last updatedAt', async () => {
  const { client, requests } = await createClient(204);
  await client.deleteSnapshot(SNAPSHOT);
  expect(requests).toMatchObject([
    { method: 'DELETE', headers: { 'x-updated-at': SNAPSHOT.updatedAt } },
  ]);
});

test('an unknown round resolves to null', async () => {
  const { client } = await createClient(404);
  expect(await client.getSnapshot(CREDENTIALS, SNAPSHOT.roundId)).toBeNull();
});

test('a build without a server address refuses every request', async () => {
  await expect(createLiveClient('').listSnapshots(CREDENTIALS)).rejects.toBeInstanceOf(
    LiveRefusalError,
  );
});
