import { expect, test } from 'vitest';
import { createSampleRound } from '../../dev/sampleData';
import { buildScorecard, classifyGross, getWinningTeam, scoreRound } from '../index';

function buildUniformScorecard(holeCount: number) {
  const round = createSampleRound('', { gross: Array(holeCount).fill([3, 4, 5, 6]) });
  return buildScorecard(round, scoreRound(round));
}

test('Out, In and Total sum the gross scores', () => {
  const { halves, total } = buildUniformScorecard(18);
  expect([...halves, total].map(({ label, par, totals }) => [label, par, totals[2].gross])).toEqual(
    [
      ['Out', 36, 45],
      ['In', 36, 45],
      ['Total', 72, 90],
    ],
  );
});

test('score against par is gross, over saved holes only', () => {
  // Par for holes 1–3 is 4 + 4 + 3 = 11.
  expect(buildUniformScorecard(3).total.totals.map(({ toPar }) => toPar)).toEqual([-2, 1, 4, 7]);
});

test('an unplayed half has no totals', () => {
  expect(buildUniformScorecard(9).halves[1].totals).toBeNull();
});

test('an unplayed hole already shows its strokes', () => {
  expect(buildUniformScorecard(0).total.holes[9]).toEqual({
    hole: 10,
    par: 4,
    strokeIndex: 6,
    strokes: [0, 0, 1, 1],
    score: null,
  });
});

test.each([
  [1, 'eagle'],
  [2, 'eagle'],
  [3, 'birdie'],
  [4, 'par'],
  [5, 'bogey'],
  [9, 'doubleBogey'],
])('%i on a par 4 is marked as %s', (gross, expectedClass) => {
  expect(classifyGross(gross, 4)).toBe(expectedClass);
});

test('a halved hole has no winning team', () => {
  expect(['A', 'halved', 'B'].map(getWinningTeam)).toEqual(['A', null, 'B']);
});
