import { expect, test } from 'vitest';
import { MAX_LISTED_ROUNDS } from '../src/store/liveStore';
import { matchPublished } from './support/client';
import { createNextSnapshot, createSnapshot } from './support/snapshots';
import { describeOnBothStores } from './support/stores';
import { startTestServer } from './support/testServer';

describeOnBothStores('rounds', (openStore) => {
  const startApi = async () => startTestServer({ store: await openStore() });
  const round = createSnapshot();
  const newer = createNextSnapshot(round, { currentHole: 3 });

  test('an uploaded round can be read', async () => {
    const api = await startApi();
    expect(await api.putRound(round)).toMatchObject({ status: 204, body: '' });
    expect(await api.getRound(round)).toMatchObject({ status: 200, body: matchPublished(round) });
  });

  test('a newer upload replaces the stored one', async () => {
    const api = await startApi();
    await api.putRound(round);
    await api.putRound(newer);
    expect((await api.listRounds()).body).toEqual([matchPublished(newer)]);
  });

  test.each([
    ['older', '2026-06-01T09:59:59.999Z'],
    ['equal', round.updatedAt],
    ['older in another time zone', '2026-06-01T11:30:00+02:00'],
    ['outside the range of timestamptz', '0000-01-01T00:00:00+23:59'],
  ])('an upload whose updatedAt is %s is ignored with 204', async (_label, updatedAt) => {
    const api = await startApi();
    await api.putRound(round);
    expect((await api.putRound({ ...round, currentHole: 1, updatedAt })).status).toBe(204);
    expect((await api.getRound(round)).body).toEqual(matchPublished(round));
  });

  test('the list has the newest round first', async () => {
    const api = await startApi();
    const [early, middle, late] = ['08', '09', '10'].map((hour) =>
      createSnapshot({ updatedAt: `2026-06-01T${hour}:00:00.000Z` }),
    );
    for (const snapshot of [middle, late, early]) await api.putRound(snapshot);
    expect((await api.listRounds()).body).toEqual([late, middle, early].map(matchPublished));
  });

  test('the list is capped at MAX_LISTED_ROUNDS', async () => {
    const store = await openStore();
    for (let index = 0; index <= MAX_LISTED_ROUNDS; index++) {
      await store.put(createSnapshot(), 'owner');
    }
    expect(await store.list(round.groupCode)).toHaveLength(MAX_LISTED_ROUNDS);
  });

  test.each(['finished', 'abandoned'] as const)(
    'a round that is %s is readable but not listed',
    async (status) => {
      const api = await startApi();
      await api.putRound(round);
      await api.putRound({ ...newer, status });
      expect((await api.listRounds()).body).toEqual([]);
      expect(await api.getRound(round)).toMatchObject({ status: 200, body: { status } });
    },
  );

  test('an unknown group has an empty list', async () => {
    const api = await startApi();
    await api.putRound(round);
    expect(await api.listRounds('UNKNOWN1')).toMatchObject({ status: 200, body: [] });
  });

  test('a round is not found under another group code', async () => {
    const api = await startApi();
    await api.putRound(round);
    expect(await api.getRound({ ...round, groupCode: 'UNKNOWN1' })).toMatchObject({
      status: 404,
      body: { error: 'Round not found or ended.' },
    });
  });

  test('group codes and round IDs are case-insensitive', async () => {
    const api = await startApi();
    const groupCode = round.groupCode.toLowerCase();
    await api.putRound({ ...round, groupCode, roundId: round.roundId.toUpperCase() });
    expect((await api.getRound(round)).body).toEqual(matchPublished(round));
  });

  test.each([
    [`'); DROP TABLE x; --\\ "<b>`, `'); DROP TABLE x; --\\ "<b>`],
    ['Zoë\u0000李\ud800', 'Zoë 李\ufffd'],
  ])('the name %j is stored as %j', async (ownerName, expected) => {
    const api = await startApi();
    await api.putRound({ ...round, ownerName });
    expect((await api.getRound(round)).body.ownerName).toBe(expected);
  });

  test('the health check passes while the store answers', async () => {
    const api = await startApi();
    expect((await api.sendRequest('/health')).status).toBe(200);
  });
});
