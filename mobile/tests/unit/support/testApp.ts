import { randomBytes } from 'node:crypto';
import { PLAYER_INDEXES, type Round } from '@backmarker/core';
import { afterEach, beforeEach, vi } from 'vitest';
import { createMemoryStorage } from '../../../../dev/memoryStorage';
import { createSampleRound } from '../../../../dev/sampleData';
import type { SocketListener } from '../../../lib/live/service';
import { openStores, type Stores } from '../../../lib/stores/openStores';
import { selectNewestRound } from '../../../lib/stores/rounds';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs every pending promise, and the timers that fall due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export function createDeferred<T = void>() {
  let resolve: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function createTestServices(entries = new Map<string, string>()) {
  const connectivityListeners = new Set<() => void>();
  const openSockets = new Set<SocketListener>();
  return {
    entries,
    storage: createMemoryStorage(entries),
    live: {
      putSnapshot: vi.fn().mockResolvedValue(undefined),
      deleteSnapshot: vi.fn().mockResolvedValue(undefined),
      getSnapshot: vi.fn().mockResolvedValue(null),
      listSnapshots: vi.fn().mockResolvedValue([]),
      subscribeToGroup: vi.fn((_groupCode: string, listener: SocketListener) => {
        openSockets.add(listener);
        return () => openSockets.delete(listener);
      }),
    },
    getRandomBytes: randomBytes,
    subscribeToConnectivity(listener: () => void) {
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
    emitConnectivityChange: () => connectivityListeners.forEach((listener) => listener()),
    listOpenSockets: () => [...openSockets],
  };
}

/** Starts the app's stores. Passing the `entries` of an earlier app simulates a restart. */
export async function startApp(
  entries?: Map<string, string>,
  services = createTestServices(entries),
) {
  const stores = await openStores(services);
  stores.startLiveSync();
  return { ...stores, ...services };
}

export function getNewestRound({ rounds }: Stores) {
  return selectNewestRound(rounds.store.getState());
}

/** Starts a round with the set-up of `model`, and returns its ID. */
export function startSampleRound(stores: Stores, model = createSampleRound('')) {
  stores.rounds.startRound(model);
  return getNewestRound(stores).id;
}

/** The taps that enter `model` on a new device, one function per tap. */
export function listTaps(stores: Stores, model: Round) {
  const { rounds } = stores;
  const getRoundId = () => getNewestRound(stores).id;
  const taps = [() => rounds.startRound(model)];
  for (const [index, gross] of model.gross.entries()) {
    if (index === 17)
      taps.push(() => rounds.answerPressOffer(getRoundId(), model.finalPress?.count ?? 0));
    for (const playerIndex of PLAYER_INDEXES) {
      const toPar = gross[playerIndex] - model.course.holes[index].par;
      const tapStepper = () =>
        rounds.stepScore(getRoundId(), index + 1, playerIndex, Math.sign(toPar));
      taps.push(...Array(Math.abs(toPar)).fill(tapStepper));
    }
    taps.push(() => rounds.saveHole(getRoundId(), index + 1));
  }
  return taps;
}
