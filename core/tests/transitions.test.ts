import { describe, expect, test } from 'vitest';
import { createSampleRound } from '../../dev/sampleData';
import {
  answerPressOffer,
  correctHole,
  endRound,
  getCurrentHole,
  previewHole,
  saveHole,
  scoreRound,
  startRound,
} from '../index';
import { SAVED_AT } from './support/arbitraries';

const A_WINS = [2, 9, 9, 9] as const;
const B_WINS = [9, 9, 2, 9] as const;
const A_ONE_UP_AFTER_17 = `A${'H'.repeat(16)}`;

test('a round starts in progress, with no scores and no press answer', () => {
  const round = startRound(createSampleRound('A'.repeat(18)), 'id', SAVED_AT);
  expect(round).toMatchObject({
    status: 'inProgress',
    gross: [],
    finalPress: null,
    finishedAt: null,
  });
});

test('previewing past the first unsaved hole throws', () => {
  expect(() => previewHole(createSampleRound('AH'), 4, A_WINS)).toThrow('hole must be 1–3, got 4');
});

test('scoring a 19th hole throws', () => {
  const round = createSampleRound('', { gross: Array(19).fill(A_WINS) });
  expect(() => scoreRound(round)).toThrow('hole must be 1–18, got 19');
});

describe('saveHole', () => {
  test.each([
    ['repeated', 2],
    ['skipped to', 4],
  ])('ignores a hole that is %s', (_name, hole) => {
    const round = createSampleRound('AH');
    expect(saveHole(round, hole, A_WINS, SAVED_AT)).toBe(round);
  });

  test('ignores hole 18 while the press offer waits', () => {
    const round = createSampleRound(A_ONE_UP_AFTER_17);
    expect(saveHole(round, 18, A_WINS, SAVED_AT)).toBe(round);
  });

  test('ignores a hole of an ended round', () => {
    const round = createSampleRound('AH', { status: 'finished' });
    expect(saveHole(round, 3, A_WINS, SAVED_AT)).toBe(round);
  });

  test('finishes the round on hole 18', () => {
    const round = saveHole(createSampleRound('H'.repeat(17)), 18, A_WINS, SAVED_AT);
    expect(round).toMatchObject({ status: 'finished', finishedAt: SAVED_AT });
  });
});

test.each([
  [0, 1],
  [17, 18],
  [18, 18],
])('with %i saved holes the current hole is %i', (holeCount, expectedHole) => {
  expect(getCurrentHole(createSampleRound('H'.repeat(holeCount)))).toBe(expectedHole);
});

describe('the press offer', () => {
  test('stores a decline as a count of 0', () => {
    const round = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 0);
    expect(round.finalPress).toEqual({ team: 'B', count: 0 });
  });

  test('cannot be answered twice', () => {
    const round = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 1);
    expect(answerPressOffer(round, 3)).toBe(round);
  });

  test('is not made to the other team after a decline and a correction', () => {
    const declined = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 0);
    expect(scoreRound(correctHole(declined, 1, B_WINS)).pressOffer).toBeNull();
  });

  test('opens when a correction makes a team trail while hole 18 is unsaved', () => {
    const round = correctHole(createSampleRound('H'.repeat(17)), 5, B_WINS);
    expect(scoreRound(round).pressOffer).toBe('A');
  });

  test('does not open after a correction once hole 18 is saved', () => {
    const round = correctHole(createSampleRound('H'.repeat(18)), 5, B_WINS);
    expect(scoreRound(round).pressOffer).toBeNull();
  });

  test('does not open in a round that finished after 17', () => {
    const round = endRound(createSampleRound(A_ONE_UP_AFTER_17), 'finished', SAVED_AT);
    expect(scoreRound(round).pressOffer).toBeNull();
  });
});

describe('the final press flag', () => {
  test('is set when the pressing team now leads after 17', () => {
    const accepted = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 2);
    expect(scoreRound(correctHole(accepted, 1, B_WINS)).finalPressFlagged).toBe(true);
  });

  test('is never set on a declined offer', () => {
    const declined = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 0);
    expect(scoreRound(correctHole(declined, 1, B_WINS)).finalPressFlagged).toBe(false);
  });
});

test('an accepted press is halved when the round finishes before 18', () => {
  const accepted = answerPressOffer(createSampleRound(A_ONE_UP_AFTER_17), 2);
  const { bets } = scoreRound(endRound(accepted, 'finished', SAVED_AT));
  expect(bets.at(-1)).toMatchObject({ kind: 'finalPress', result: 'halved' });
});

test.each([
  [16, ['main']],
  [17, ['main', 'finalPress']],
])('the preview of hole %i of a finished round has the bets %j', (hole, expectedKinds) => {
  const round = createSampleRound(`${A_ONE_UP_AFTER_17}H`, { finalPress: { team: 'B', count: 2 } });
  const { bets } = previewHole(round, hole, round.gross[hole - 1]).score;
  expect(bets).toMatchObject(expectedKinds.map((kind) => ({ kind, result: 'open' })));
});

describe('correctHole', () => {
  test('keeps a finished round’s status and dates', () => {
    const round = createSampleRound('H'.repeat(18));
    expect({ ...correctHole(round, 2, A_WINS), gross: round.gross }).toEqual(round);
  });

  test('ignores an unsaved hole', () => {
    const round = createSampleRound('AH');
    expect(correctHole(round, 3, A_WINS)).toBe(round);
  });
});

test('a finished round cannot be abandoned', () => {
  const round = createSampleRound('A'.repeat(18));
  expect(endRound(round, 'abandoned', SAVED_AT)).toBe(round);
});
