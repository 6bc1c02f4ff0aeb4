import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { matchEndedEvent, matchSnapshotEvent } from './support/client';
import { createLargestSnapshot, createNextSnapshot, createSnapshot } from './support/snapshots';
import { describeOnBothStores } from './support/stores';
import { startTestServer } from './support/testServer';

describeOnBothStores('events', (openStore) => {
  const round = createSnapshot();

  async function startApiWithViewer(groupCode = round.groupCode) {
    const api = await startTestServer({ store: await openStore() });
    return { api, viewer: await api.openViewer(groupCode) };
  }

  test('a viewer receives each live round of its group', async () => {
    const { api, viewer } = await startApiWithViewer(round.groupCode.toLowerCase());
    const rounds = [round, createSnapshot()];
    for (const snapshot of rounds) await api.putRound(snapshot);
    expect(await viewer.collectEvents()).toEqual(rounds.map(matchSnapshotEvent));
  });

  test('a viewer receives nothing from another group', async () => {
    const { api, viewer } = await startApiWithViewer('ANOTHER1');
    await api.putRound(round);
    await api.deleteRound(round);
    expect(await viewer.collectEvents()).toEqual([]);
  });

  test.each(['finished', 'abandoned'] as const)(
    'a round that is %s sends snapshot, then ended',
    async (status) => {
      const { api, viewer } = await startApiWithViewer();
      const last = { ...round, status };
      await api.putRound(last);
      expect(await viewer.collectEvents()).toEqual([
        matchSnapshotEvent(last),
        matchEndedEvent(last),
      ]);
    },
  );

  test('a deleted round sends ended once', async () => {
    const { api, viewer } = await startApiWithViewer();
    await api.putRound(round);
    await api.deleteRound(round);
    await api.deleteRound(round);
    expect(await viewer.collectEvents()).toEqual([
      matchSnapshotEvent(round),
      matchEndedEvent(round),
    ]);
  });

  test('calls that change no round send nothing', async () => {
    const { api, viewer } = await startApiWithViewer();
    await api.putRound(round);
    await api.putRound(round);
    await api.putRound(createNextSnapshot(round, { ownerDeviceId: randomUUID() }));
    await api.deleteRound(createSnapshot());
    expect(await viewer.collectEvents()).toEqual([matchSnapshotEvent(round)]);
  });

  test('concurrent uploads of one round are delivered in updatedAt order', async () => {
    const { api, viewer } = await startApiWithViewer();
    const timestamps = [1, 0, 3, 2, 5, 4, 7, 9, 6, 8].map(
      (second) => `2026-06-01T10:00:0${second}Z`,
    );
    await Promise.all(timestamps.map((updatedAt) => api.putRound({ ...round, updatedAt })));
    const delivered = (await viewer.collectEvents()).map(
      (event) => event.type === 'snapshot' && event.snapshot.updatedAt,
    );
    expect(delivered).toEqual(delivered.toSorted());
    expect(delivered.at(-1)).toBe('2026-06-01T10:00:09Z');
  });

  test('the largest valid snapshot is delivered', async () => {
    const largest = createLargestSnapshot();
    const { api, viewer } = await startApiWithViewer(largest.groupCode);
    await api.putRound(largest);
    expect(await viewer.collectEvents()).toEqual([matchSnapshotEvent(largest)]);
  });
});
