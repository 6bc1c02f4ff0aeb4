import { scoreRound } from '@backmarker/core';
import { describe, expect, test, vi } from 'vitest';
import {
  createSampleId,
  createSamplePlayers,
  createSampleRound,
  SAMPLE_COURSE,
  SAMPLE_PLAYERS,
} from '../../../dev/sampleData';
import { createStorageEntries } from '../../../dev/storedRecords';
import formatVersion1 from '../fixtures/storage-format-1.json';
import {
  advanceTime,
  createTestServices,
  getNewestRound,
  startApp,
  startSampleRound,
} from './support/testApp';

const FINISHED_ROUND = createSampleRound('A'.repeat(18));

function createFormatVersion1Entries() {
  return new Map(
    Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

describe('a store in format version 1', () => {
  test('opens with every record readable', async () => {
    const app = await startApp(createFormatVersion1Entries());
    await Promise.all(app.rounds.store.getState().roundIds.map(app.rounds.loadRound));
    expect(app.storageStatus.getState().unreadableRecords).toEqual([]);
    expect(app.players.store.getState().map(({ name }) => name)).toEqual([
      'Ann',
      'Bob',
      'Cal',
      'Dee',
    ]);
    expect(app.courses.store.getState()).toMatchObject([{ name: 'Heath Links' }]);
    expect(app.settings.getState()).toMatchObject({ groupCode: 'SUNDAY', liveSharing: true });
    expect(app.uploads.store.getState().uploads.at(-1).snapshot.currentHole).toBe(3);
  });

  test('settles its finished round for the same money', async () => {
    const { rounds } = await startApp(createFormatVersion1Entries());
    const [, finishedId] = rounds.store.getState().roundIds;
    await rounds.loadRound(finishedId);
    expect(scoreRound(rounds.store.getState().entries[finishedId].data.round).settlement).toEqual({
      A: 50,
      B: -50,
    });
  });

  test('resumes its round in progress with the draft', async () => {
    const app = await startApp(createFormatVersion1Entries());
    expect(app.rounds.store.getState().entries[getNewestRound(app).id].data.drafts).toEqual({
      3: [3, 4, 3, 3],
    });
  });
});

test('the largest finished round takes at most 2.5 KB', async () => {
  const round = createSampleRound('A'.repeat(18), {
    mode: 'halvesMatch',
    stake: 1000,
    course: { ...SAMPLE_COURSE, name: '😀'.repeat(60) },
    players: createSamplePlayers([-10, -10, -10, -10], Array(4).fill('😀'.repeat(30))),
    gross: Array(18).fill([15, 15, 15, 15]),
    finalPress: { team: 'B', count: 3 },
  });
  const [[key, value]] = await createStorageEntries({ rounds: [round] });
  expect(Buffer.byteLength(key + value)).toBeLessThanOrEqual(2500);
});

describe('start-up', () => {
  test('writes nothing to an empty store', async () => {
    const app = await startApp();
    await advanceTime(60_000);
    expect(app.entries.size).toBe(0);
  });

  test('fails when the keys cannot be listed', async () => {
    const services = createTestServices();
    vi.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await expect(startApp(undefined, services)).rejects.toThrow('I/O error');
  });

  test('reads only the newest round', async () => {
    const rounds = Array.from({ length: 12 }, (_, index) => ({
      ...FINISHED_ROUND,
      id: createSampleId(500 - index),
    }));
    const services = createTestServices(await createStorageEntries({ rounds }));
    const getItem = vi.spyOn(services.storage, 'getItem');
    await startApp(undefined, services);
    expect(getItem.mock.calls).toEqual([[expect.stringContaining(rounds[11].id)]]);
  });

  test('reports a record that fails to read', async () => {
    const services = createTestServices(await createStorageEntries({ rounds: [FINISHED_ROUND] }));
    vi.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    const app = await startApp(undefined, services);
    expect(app.storageStatus.getState().unreadableRecords).toMatchObject([
      { type: 'round', reason: 'readFailed' },
    ]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"na', 'damaged'],
  ['an empty value', '', 'damaged'],
  ['invalid fields', '{"version":1,"data":{"name":7}}', 'damaged'],
  ['a newer format', '{"version":2,"payload":[]}', 'newerFormat'],
])('a record with %s', (_name, value, reason) => {
  test('is reported while the others open', async () => {
    const entries = await createStorageEntries({ players: SAMPLE_PLAYERS });
    const app = await startApp(entries.set(`player/${SAMPLE_PLAYERS[0].id}`, value));
    expect(app.storageStatus.getState().unreadableRecords).toMatchObject([
      { type: 'player', reason },
    ]);
    expect(app.players.store.getState()).toEqual(SAMPLE_PLAYERS.slice(1));
  });

  test('is never overwritten, whatever its type', async () => {
    const unreadableEntries = Object.keys(formatVersion1).map((key) => [key, value]);
    const app = await startApp(new Map(unreadableEntries));
    app.settings.setState({ displayName: 'Ann', groupCode: 'MONDAY', liveSharing: true });
    app.wizard.setState({ step: 'mode' });
    startSampleRound(app);
    await advanceTime();
    expect([...app.entries]).toEqual(expect.arrayContaining(unreadableEntries));
  });

  test('does not stop new settings from being stored', async () => {
    const app = await startApp(new Map([['settings/1', value]]));
    app.settings.setState({ groupCode: 'MONDAY' });
    await advanceTime();
    expect((await startApp(app.entries)).settings.getState().groupCode).toBe('MONDAY');
  });
});
