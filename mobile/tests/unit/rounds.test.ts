import { expect, test, vi } from 'vitest';
import { SAMPLE_COURSE, SAMPLE_PLAYERS } from '../../../dev/sampleData';
import { advanceTime, getNewestRound, startApp, startSampleRound } from './support/testApp';

async function startAppWithRound() {
  const app = await startApp();
  const roundId = startSampleRound(app);
  const getDrafts = () => app.rounds.store.getState().entries[roundId].data.drafts;
  return { app, rounds: app.rounds, roundId, getDrafts };
}

test('a hole saved without a stepper tap is par for everyone', async () => {
  const { app, rounds, roundId } = await startAppWithRound();
  rounds.saveHole(roundId, 1);
  expect(getNewestRound(app).gross).toEqual([[4, 4, 4, 4]]);
});

test('a draft does not change the round', async () => {
  const { app, rounds, roundId } = await startAppWithRound();
  const roundBefore = getNewestRound(app);
  rounds.stepScore(roundId, 1, 0, -1);
  expect(getNewestRound(app)).toBe(roundBefore);
});

test('a draft score stays within 1–15', async () => {
  const { rounds, roundId, getDrafts } = await startAppWithRound();
  for (let tapCount = 0; tapCount < 20; tapCount++) {
    rounds.stepScore(roundId, 1, 0, -1);
    rounds.stepScore(roundId, 1, 1, 1);
  }
  expect(getDrafts()).toEqual({ 1: [1, 15, 4, 4] });
});

test('stepping a saved hole back to its saved score leaves no draft', async () => {
  const { rounds, roundId, getDrafts } = await startAppWithRound();
  rounds.saveHole(roundId, 1);
  rounds.stepScore(roundId, 1, 0, 1);
  rounds.stepScore(roundId, 1, 0, -1);
  expect(getDrafts()).toEqual({});
});

test('a correction keeps the current hole’s draft', async () => {
  const { rounds, roundId, getDrafts } = await startAppWithRound();
  rounds.saveHole(roundId, 1);
  rounds.stepScore(roundId, 2, 3, 1);
  rounds.stepScore(roundId, 1, 0, -1);
  rounds.correctHole(roundId, 1);
  expect(getDrafts()).toEqual({ 2: [4, 4, 4, 5] });
});

test('ending a round drops the unsaved hole’s draft', async () => {
  const { rounds, roundId, getDrafts } = await startAppWithRound();
  rounds.stepScore(roundId, 1, 0, 1);
  rounds.endRound(roundId, 'finished');
  expect(getDrafts()).toEqual({});
});

test('a second round cannot start while one is in progress', async () => {
  const { app, rounds, roundId } = await startAppWithRound();
  startSampleRound(app);
  expect(rounds.store.getState().roundIds).toEqual([roundId]);
});

test('the round in progress resumes although the clock went back before it started', async () => {
  const { app, rounds, roundId } = await startAppWithRound();
  rounds.endRound(roundId, 'abandoned');
  vi.setSystemTime(Date.now() - 86_400_000);
  const secondId = startSampleRound(app);
  await advanceTime();
  expect(getNewestRound(await startApp(app.entries)).id).toBe(secondId);
});

test('editing a player and deleting the course leave a started round unchanged', async () => {
  const app = await startApp();
  SAMPLE_PLAYERS.forEach(app.players.saveItem);
  app.courses.saveItem(SAMPLE_COURSE);
  startSampleRound(app);
  const expectedRound = structuredClone(getNewestRound(app));
  app.players.saveItem({ ...SAMPLE_PLAYERS[0], name: 'Anne', courseHandicap: 30 });
  app.courses.deleteItem(SAMPLE_COURSE.id);
  await advanceTime();
  expect(getNewestRound(await startApp(app.entries))).toEqual(expectedRound);
});
