import { HEARTBEAT_INTERVAL_MS, LIVE_RETENTION_MS } from '@backmarker/core';
import { describe, expect, test, vi } from 'vitest';
import { createSampleId } from '../../../dev/sampleData';
import { findFeed } from '../../lib/live/feedCache';
import { LiveRefusalError } from '../../lib/live/service';
import { watchFeed } from '../../lib/live/watchFeed';
import { createSnapshot } from './support/snapshots';
import { advanceTime, createDeferred, startApp } from './support/testApp';

const GROUP = { groupCode: 'SUNDAY' };
const ROUND = { ...GROUP, roundId: createSnapshot(0).roundId };
const ENDED_EVENT = { type: 'ended', roundId: ROUND.roundId };

/** A viewer with an open socket, showing a round after 1 hole. The request mocks are cleared. */
async function startViewer(target) {
  const app = await startApp();
  app.settings.setState(GROUP);
  app.live.listSnapshots.mockResolvedValue([createSnapshot(1)]);
  app.live.getSnapshot.mockResolvedValue(createSnapshot(1));
  const onStatusChange = vi.fn();
  const stopWatching = watchFeed({
    services: app,
    cache: app.feeds,
    target,
    deviceId: createSampleId(201),
    onStatusChange,
  });
  const [socket] = app.listOpenSockets();
  socket.onOpen();
  await advanceTime();
  vi.clearAllMocks();
  return {
    app,
    socket,
    onStatusChange,
    stopWatching,
    getFeed: () => findFeed(app.feeds.store.getState(), target),
    pushSnapshot: (snapshot) => socket.onEvent({ type: 'snapshot', snapshot }),
  };
}

describe.each([
  ['the list', GROUP],
  ['one round', ROUND],
])('watching %s', (_name, target) => {
  test('shows a pushed snapshot', async () => {
    const { pushSnapshot, getFeed } = await startViewer(target);
    pushSnapshot(createSnapshot(2));
    expect(getFeed().snapshots).toEqual([createSnapshot(2)]);
  });

  test('ignores a pushed snapshot that is older than the one shown', async () => {
    const { pushSnapshot, getFeed } = await startViewer(target);
    pushSnapshot(createSnapshot(0));
    expect(getFeed().snapshots).toEqual([createSnapshot(1)]);
  });

  test('ignores a fetched snapshot that is older than the one shown', async () => {
    const { app, pushSnapshot, getFeed } = await startViewer(target);
    pushSnapshot(createSnapshot(2));
    app.emitConnectivityChange();
    await advanceTime();
    expect(getFeed().snapshots).toEqual([createSnapshot(2)]);
  });

  test('removes a deleted round', async () => {
    const { socket, getFeed } = await startViewer(target);
    socket.onEvent(ENDED_EVENT);
    expect(getFeed().snapshots).toEqual([]);
  });
});

describe('the list', () => {
  test('puts a second round first', async () => {
    const { pushSnapshot, getFeed } = await startViewer(GROUP);
    const secondRound = createSnapshot(0, { id: createSampleId(101) });
    pushSnapshot(secondRound);
    expect(getFeed().snapshots).toEqual([secondRound, createSnapshot(1)]);
  });

  test('drops a finished round', async () => {
    const { pushSnapshot, getFeed } = await startViewer(GROUP);
    pushSnapshot(createSnapshot(18));
    expect(getFeed().snapshots).toEqual([]);
  });

  test('does not restore a round that ended while a fetch was in flight', async () => {
    const { app, socket, getFeed } = await startViewer(GROUP);
    const slowResponse = createDeferred();
    app.live.listSnapshots.mockReturnValueOnce(slowResponse.promise);
    socket.onOpen();
    socket.onEvent(ENDED_EVENT);
    slowResponse.resolve([createSnapshot(1)]);
    await advanceTime();
    expect(getFeed().snapshots).toEqual([]);
  });
});

describe('one round', () => {
  test('keeps its final result', async () => {
    const { socket, pushSnapshot, getFeed } = await startViewer(ROUND);
    pushSnapshot(createSnapshot(18));
    socket.onEvent(ENDED_EVENT);
    expect(getFeed().snapshots).toEqual([createSnapshot(18)]);
  });

  test('ignores the group’s other rounds', async () => {
    const { pushSnapshot, getFeed } = await startViewer(ROUND);
    pushSnapshot(createSnapshot(5, { id: createSampleId(101) }));
    expect(getFeed().snapshots).toEqual([createSnapshot(1)]);
  });

  test('polls its own round rather than the list', async () => {
    const { app, socket } = await startViewer(ROUND);
    socket.onClose();
    await advanceTime(5000);
    expect(app.live.getSnapshot).toHaveBeenCalledTimes(2);
    expect(app.live.listSnapshots).not.toHaveBeenCalled();
  });
});

describe('the connection', () => {
  test('makes no request while heartbeats arrive', async () => {
    const { app, socket } = await startViewer(GROUP);
    for (let heartbeatCount = 0; heartbeatCount < 6; heartbeatCount++) {
      await advanceTime(HEARTBEAT_INTERVAL_MS);
      socket.onEvent({ type: 'heartbeat' });
    }
    expect(app.live.listSnapshots).not.toHaveBeenCalled();
  });

  test('is replaced after a missed heartbeat', async () => {
    const { app, socket } = await startViewer(GROUP);
    await advanceTime(2 * HEARTBEAT_INTERVAL_MS);
    expect(app.listOpenSockets()).toHaveLength(1);
    expect(app.listOpenSockets()).not.toContain(socket);
  });

  test('polls at once and then every 5 seconds while the socket is down', async () => {
    const { app, socket } = await startViewer(GROUP);
    socket.onClose();
    await advanceTime(15_000);
    expect(app.live.listSnapshots).toHaveBeenCalledTimes(4);
  });

  test('refetches once on reconnect and stops polling', async () => {
    const { app, socket } = await startViewer(GROUP);
    socket.onClose();
    await advanceTime(1000);
    app.live.listSnapshots.mockClear();
    app.listOpenSockets()[0].onOpen();
    await advanceTime(12_000);
    expect(app.live.listSnapshots).toHaveBeenCalledTimes(1);
  });

  test('catches up on a return from the background', async () => {
    const { app, getFeed } = await startViewer(GROUP);
    app.live.listSnapshots.mockResolvedValue([createSnapshot(7)]);
    app.emitConnectivityChange();
    await advanceTime();
    expect(getFeed().snapshots).toEqual([createSnapshot(7)]);
  });

  test('keeps the data and time of the last contact while offline', async () => {
    const { app, socket, getFeed, onStatusChange } = await startViewer(GROUP);
    const expectedFeed = getFeed();
    app.live.listSnapshots.mockRejectedValue(new Error('Network Error'));
    socket.onClose();
    await advanceTime(120_000);
    expect(onStatusChange).toHaveBeenLastCalledWith({ type: 'offline' });
    expect(getFeed()).toEqual(expectedFeed);
  });

  test('does not retry a refusal', async () => {
    const { app, socket, onStatusChange } = await startViewer(GROUP);
    app.live.listSnapshots.mockRejectedValue(new LiveRefusalError('Malformed code.'));
    socket.onClose();
    await advanceTime(120_000);
    expect(onStatusChange.mock.calls).toEqual([[{ type: 'refused', message: 'Malformed code.' }]]);
  });

  test('leaves no socket or timer once stopped', async () => {
    const { app, socket, stopWatching } = await startViewer(GROUP);
    socket.onClose();
    stopWatching();
    await advanceTime();
    expect(app.listOpenSockets()).toEqual([]);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('the cache', () => {
  test('survives a restart', async () => {
    const { app, getFeed } = await startViewer(GROUP);
    expect(findFeed((await startApp(app.entries)).feeds.store.getState(), GROUP)).toEqual(
      getFeed(),
    );
  });

  test('serves a round from its group’s list', async () => {
    const { app } = await startViewer(GROUP);
    expect(findFeed(app.feeds.store.getState(), ROUND).snapshots).toEqual([createSnapshot(1)]);
  });

  test('is cleared by leaving the group', async () => {
    const { app } = await startViewer(GROUP);
    app.settings.setState({ groupCode: null });
    await advanceTime();
    expect([...app.entries.values()].join()).not.toContain('Heath Links');
  });

  test('drops a feed that is older than the server’s retention', async () => {
    const { app } = await startViewer(GROUP);
    vi.setSystemTime(Date.now() + LIVE_RETENTION_MS + 1);
    expect((await startApp(app.entries)).feeds.store.getState().feeds).toEqual([]);
  });
});
