import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { matchPublished } from './support/client';
import { createNextSnapshot, createSnapshot } from './support/snapshots';
import { describeOnBothStores } from './support/stores';
import { startTestServer } from './support/testServer';

const FORBIDDEN = { status: 403, body: { error: 'This round belongs to another device.' } };

describeOnBothStores('ownership and deletion', (openStore) => {
  const round = createSnapshot();
  const newer = createNextSnapshot(round, { currentHole: 3 });
  const otherDeviceUpload = { ...newer, ownerDeviceId: randomUUID() };

  async function startApiWithRound() {
    const api = await startTestServer({ store: await openStore() });
    await api.putRound(round);
    return api;
  }

  test.each(['putRound', 'deleteRound'] as const)(
    '%s from another device is refused',
    async (call) => {
      const api = await startApiWithRound();
      expect(await api[call](otherDeviceUpload)).toMatchObject(FORBIDDEN);
      expect((await api.getRound(round)).body).toEqual(matchPublished(round));
    },
  );

  test.each(['putRound', 'deleteRound'] as const)('%s with the alias is refused', async (call) => {
    const api = await startApiWithRound();
    const { body: published } = await api.getRound(round);
    expect(await api[call](createNextSnapshot(published))).toMatchObject(FORBIDDEN);
  });

  test('the alias is a UUID that is the same for all of a device’s rounds in a group', async () => {
    const api = await startApiWithRound();
    await api.putRound({ ...round, roundId: randomUUID() });
    const [first, second] = (await api.listRounds()).body;
    expect(z.uuid().parse(first.ownerDeviceId)).toBe(second.ownerDeviceId);
  });

  test('the alias differs between groups', async () => {
    const api = await startApiWithRound();
    await api.putRound({ ...round, groupCode: 'ANOTHER1' });
    const [first] = (await api.listRounds()).body;
    const [second] = (await api.listRounds('ANOTHER1')).body;
    expect(first.ownerDeviceId).not.toBe(second.ownerDeviceId);
  });

  test('one of several concurrent first uploads wins the round', async () => {
    const api = await startApiWithRound();
    const roundId = randomUUID();
    const uploads = Array.from({ length: 4 }, () => api.putRound(createSnapshot({ roundId })));
    const statuses = (await Promise.all(uploads)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([204, 403, 403, 403]);
  });

  test('simultaneous uploads of different rounds each get their own outcome', async () => {
    const store = await openStore();
    await store.put(round, 'owner');
    const uploads = [newer, createSnapshot()].map((snapshot) => store.put(snapshot, 'other'));
    expect(await Promise.all(uploads)).toEqual(['forbidden', 'accepted']);
  });

  test('the owner can delete a round', async () => {
    const api = await startApiWithRound();
    expect((await api.deleteRound(round)).status).toBe(204);
    expect((await api.getRound(round)).status).toBe(404);
    expect((await api.listRounds()).body).toEqual([]);
  });

  test('a repeated DELETE succeeds', async () => {
    const api = await startApiWithRound();
    await api.deleteRound(round);
    expect((await api.deleteRound(round)).status).toBe(204);
  });

  test('a duplicate of the last upload does not restore a deleted round', async () => {
    const api = await startApiWithRound();
    await api.deleteRound(round);
    expect((await api.putRound(round)).status).toBe(204);
    expect((await api.getRound(round)).status).toBe(404);
  });

  test.each([
    ['later', newer],
    ['first', createSnapshot()],
  ])(
    'a round’s %s upload is ignored after a DELETE with its updatedAt',
    async (_label, delayed) => {
      const api = await startApiWithRound();
      const deletion = await api.deleteRound(delayed, { 'X-Updated-At': delayed.updatedAt });
      expect(deletion.status).toBe(204);
      expect((await api.putRound(delayed)).status).toBe(204);
      expect((await api.getRound(delayed)).status).toBe(404);
    },
  );

  test('a newer upload shares a deleted round again', async () => {
    const api = await startApiWithRound();
    await api.deleteRound(round, { 'X-Updated-At': round.updatedAt });
    await api.putRound(newer);
    expect((await api.listRounds()).body).toEqual([matchPublished(newer)]);
  });

  test('another device cannot claim a deleted round', async () => {
    const api = await startApiWithRound();
    await api.deleteRound(round);
    expect(await api.putRound(otherDeviceUpload)).toMatchObject(FORBIDDEN);
  });
});
