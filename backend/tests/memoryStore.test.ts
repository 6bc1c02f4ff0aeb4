import { expect, test } from 'vitest';
import { createMemoryStore } from '../../dev/memoryStore';
import { createSnapshot } from './support/snapshots';
import { startTestServer } from './support/testServer';

const round = createSnapshot();

async function startApiWithViewer() {
  const store = createMemoryStore();
  const api = await startTestServer({ store });
  return { store, api, viewer: await api.openViewer() };
}

test('the delay switch lets a later call overtake a delayed one', async () => {
  const store = createMemoryStore();
  store.setDelay(20);
  const delayedPut = store.put(round, 'owner');
  store.setDelay(0);
  expect(await store.get(round)).toBeNull();
  await delayedPut;
  expect(await store.get(round)).toEqual(round);
});

test('the failure switch fails calls with 500 and leaves sockets open', async () => {
  const { store, api, viewer } = await startApiWithViewer();
  store.setFailing(true);
  expect((await api.putRound(round)).status).toBe(500);
  store.setFailing(false);
  expect(await viewer.collectEvents()).toEqual([]);
});

test('the offline switch fails calls with 503 and closes sockets', async () => {
  const { store, api, viewer } = await startApiWithViewer();
  store.setOffline(true);
  expect(await viewer.closeCode).toBe(1013);
  expect((await api.putRound(round)).status).toBe(503);
  expect((await api.sendHandshake()).status).toBe(503);
  store.setOffline(false);
  expect((await api.putRound(round)).status).toBe(204);
});
