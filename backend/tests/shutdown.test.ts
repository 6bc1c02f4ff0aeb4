import { expect, test, vi } from 'vitest';
import { createMemoryStore } from '../../dev/memoryStore';
import { matchPublished, matchSnapshotEvent } from './support/client';
import { createNextSnapshot, createSnapshot } from './support/snapshots';
import { describeOnBothStores } from './support/stores';
import { startTestServer } from './support/testServer';
import { waitUntil } from './support/time';

const GOING_AWAY = 1001;

test('close resolves although a viewer never acknowledges the close frame', async () => {
  const api = await startTestServer();
  const viewer = await api.openViewer();
  viewer.socket.pause();
  await api.close();
  viewer.socket.resume();
  expect(await viewer.closeCode).toBe(GOING_AWAY);
});

test('close lets a request in flight finish', async () => {
  const store = createMemoryStore();
  const api = await startTestServer({ store });
  vi.spyOn(store, 'put').mockImplementation(async () => {
    void api.close();
    return 'accepted';
  });
  expect((await api.putRound(createSnapshot())).status).toBe(204);
});

describeOnBothStores('server restart', (openStore) => {
  test('a round continues on the same port', async () => {
    const store = await openStore();
    const round = createSnapshot();
    const first = await startTestServer({ store });
    await first.putRound(round);
    await first.close();

    const second = await startTestServer({ store, port: first.port });
    // The first attempt may reuse a pooled connection to the closed server.
    expect((await waitUntil(() => second.getRound(round))).body).toEqual(matchPublished(round));
    const viewer = await second.openViewer();
    const newer = createNextSnapshot(round);
    await second.putRound(newer);
    expect(await viewer.collectEvents()).toEqual([matchSnapshotEvent(newer)]);
  });
});
