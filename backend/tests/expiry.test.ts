import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { SWEEP_INTERVAL_MS } from '../src/server';
import { matchEndedEvent, matchPublished } from './support/client';
import { createNextSnapshot, createSnapshot } from './support/snapshots';
import { describeOnBothStores } from './support/stores';
import { startTestServer } from './support/testServer';
import { advanceClock, useFakeClock, waitUntil } from './support/time';

const DAY_MS = 24 * 60 * 60 * 1000;

describeOnBothStores('expiry', (openStore) => {
  // The phone's clock is far ahead, which must not affect expiry.
  const round = createSnapshot({ updatedAt: '2999-01-01T00:00:00.000Z' });

  async function startApiWithRoundAged(ageMs: number) {
    useFakeClock();
    const store = await openStore();
    const api = await startTestServer({ store });
    await api.putRound(round);
    advanceClock(ageMs);
    return { api, store };
  }

  test('a round is kept until 24 hours after its upload', async () => {
    const { api, store } = await startApiWithRoundAged(DAY_MS - 1);
    await store.eraseExpired();
    expect((await api.getRound(round)).status).toBe(200);
  });

  test('an expired round is absent before it is erased', async () => {
    const { api } = await startApiWithRoundAged(DAY_MS);
    expect((await api.getRound(round)).status).toBe(404);
    expect((await api.listRounds()).body).toEqual([]);
  });

  test.each([
    ['a newer upload restarts', createNextSnapshot(round), 200],
    ['an ignored upload does not restart', round, 404],
  ])('%s the 24 hours', async (_label, upload, expectedStatus) => {
    const { api } = await startApiWithRoundAged(DAY_MS - 1);
    await api.putRound(upload);
    advanceClock(DAY_MS - 1);
    expect((await api.getRound(round)).status).toBe(expectedStatus);
  });

  test('an expired round has no owner or updatedAt that could block an upload', async () => {
    const { api } = await startApiWithRoundAged(DAY_MS);
    const replacement = createSnapshot({ roundId: round.roundId });
    await api.putRound(replacement);
    expect((await api.getRound(round)).body).toEqual(matchPublished(replacement));
  });

  test('an expired round has no owner that could block a DELETE', async () => {
    const { api } = await startApiWithRoundAged(DAY_MS);
    expect((await api.deleteRound({ ...round, ownerDeviceId: randomUUID() })).status).toBe(204);
  });

  test('an erased round sends ended once', async () => {
    const { api, store } = await startApiWithRoundAged(DAY_MS);
    const viewer = await api.openViewer();
    await Promise.all([store.eraseExpired(), store.eraseExpired()]);
    expect(await viewer.collectEvents()).toEqual([matchEndedEvent(round)]);
  });

  test('an erased tombstone sends nothing', async () => {
    const { api, store } = await startApiWithRoundAged(0);
    await api.deleteRound(round);
    advanceClock(DAY_MS);
    const viewer = await api.openViewer();
    await store.eraseExpired();
    expect(await viewer.collectEvents()).toEqual([]);
  });

  test('the server erases expired rounds every SWEEP_INTERVAL_MS', async () => {
    const { store } = await startApiWithRoundAged(DAY_MS);
    const onChange = vi.fn();
    store.subscribe({ onChange, onDisconnect: vi.fn() });
    vi.advanceTimersByTime(SWEEP_INTERVAL_MS);
    const removal = { groupCode: round.groupCode, roundId: round.roundId, snapshot: null };
    await waitUntil(() => expect(onChange).toHaveBeenCalledWith(removal));
  });
});
