import { expect, test } from 'vitest';
import { createSampleRound } from '../../../dev/sampleData';
import {
  advanceTime,
  createTestServices,
  getNewestRound,
  listTaps,
  startApp,
} from './support/testApp';

const FULL_ROUND = createSampleRound('AHBHHAHHHBAAHBHHHA', {
  mode: 'halvesMatch',
  finalPress: { team: 'B', count: 2 },
});

const getNewestRecord = (app) => app.rounds.store.getState().entries[getNewestRound(app)?.id];

/**
 * Plays FULL_ROUND with live sharing on. Write number `faultIndex` runs `injectFault` instead.
 * `lastSafeRecord` is the round as the scorer saw it after the last tap before that write.
 */
async function playWithFault(faultIndex: number, injectFault?: () => Promise<void>) {
  const services = createTestServices();
  const { setItem } = services.storage;
  let writeCount = 0;
  services.storage.setItem = (key, value) =>
    writeCount++ === faultIndex ? injectFault() : setItem(key, value);
  const app = await startApp(undefined, services);
  app.settings.setState({ displayName: 'Ann', groupCode: 'SUNDAY', liveSharing: true });

  const records = [];
  let safeTapCount = 0;
  for (const tap of listTaps(app, FULL_ROUND)) {
    tap();
    await advanceTime();
    records.push(getNewestRecord(app));
    if (writeCount <= faultIndex) safeTapCount += 1;
  }
  await advanceTime(2000);
  return {
    app,
    writeCount,
    lastSafeRecord: records[safeTapCount - 1],
    interruptedRecord: records[safeTapCount],
  };
}

async function listWriteIndexes() {
  const { writeCount } = await playWithFault(Infinity);
  expect(writeCount).toBeGreaterThan(100);
  return Array.from({ length: writeCount }, (_, index) => index);
}

test('a kill at any write of a full round loses at most the tap being written', async () => {
  for (const faultIndex of await listWriteIndexes()) {
    const { app, lastSafeRecord, interruptedRecord } = await playWithFault(
      faultIndex,
      () => new Promise(() => {}),
    );
    const restarted = await startApp(app.entries);
    expect([lastSafeRecord, interruptedRecord]).toContainEqual(getNewestRecord(restarted));
  }
});

test('a failure at any write of a full round loses nothing', async () => {
  for (const faultIndex of await listWriteIndexes()) {
    const { app } = await playWithFault(faultIndex, () => Promise.reject(new Error('disk full')));
    const { gross, finalPress, status } = FULL_ROUND;
    expect(getNewestRound(await startApp(app.entries))).toMatchObject({
      gross,
      finalPress,
      status,
    });
  }
});
