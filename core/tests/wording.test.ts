import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSamplePlayers, createSampleRound, SAMPLE_COURSE } from '../../dev/sampleData';
import {
  buildLedger,
  buildStatusLines,
  describeCorrection,
  describeNewPress,
  describeStrokeHoles,
  formatHeadline,
  getCurrentHole,
  getPlayerLabels,
  getScorecardLabels,
  listOpenLeads,
  scoreRound,
  summarizeResult,
  type Round,
} from '../index';

const HALVES = { mode: 'halvesMatch' } as const;
const fillWithHalves = (results: string) => results.padEnd(18, 'H');

describe('player labels', () => {
  test.each([
    [
      ['Ann Lee', 'Bob'],
      ['Ann', 'Bob'],
    ],
    [
      ['John Smith', 'John Lee'],
      ['John S', 'John L'],
    ],
    [
      ['John Smith', 'john Sands'],
      ['Smith', 'Sands'],
    ],
    [
      ['John', 'John Lee'],
      ['John', 'John L'],
    ],
    [
      ['John', 'John'],
      ['John 1', 'John 2'],
    ],
  ])('%j become %j', (names, expectedLabels) => {
    const players = [...names, 'Cal', 'Dee'].map((name) => ({ name }));
    expect(getPlayerLabels(players)).toEqual([...expectedLabels, 'Cal', 'Dee']);
  });

  test('on a scorecard, keep the ends of names that differ only there', () => {
    const players = ['Christian', 'Christina', 'Cal', 'Dee'].map((name) => ({ name }));
    expect(getScorecardLabels(players)).toEqual(['Chr…ian', 'Chr…ina', 'Cal', 'Dee']);
  });

  test('mark a truncated name with an ellipsis', () => {
    const players = ['Alexandra', 'Bob', 'Cal', 'Dee'].map((name) => ({ name }));
    expect(getScorecardLabels(players)[0]).toBe('Alexan…');
  });

  test('are always distinct', () => {
    const name = fc.constantFrom(
      'Tom',
      'tom',
      'Tom 1',
      'Tom 2',
      'Tom 3',
      'Tom Lee',
      'Tom Lees',
      'Christopher',
      'Christophe',
    );
    fc.assert(
      fc.property(fc.array(fc.record({ name }), { minLength: 4, maxLength: 4 }), (players) => {
        expect(new Set(getPlayerLabels(players)).size).toBe(4);
        expect(new Set(getScorecardLabels(players)).size).toBe(4);
      }),
    );
  });
});

test.each([
  [0, []],
  [5, ['1 stroke on holes 1, 4, 6, 12, 15']],
  [19, ['2 strokes on hole 6', '1 stroke on holes 1–5, 7–18']],
])('an allowance of %i is described as %j', (allowance, expectedLines) => {
  expect(describeStrokeHoles(allowance, SAMPLE_COURSE)).toEqual(expectedLines);
});

describe('status lines', () => {
  const formatLines = (round: Round) =>
    buildStatusLines(scoreRound(round).bets, getCurrentHole(round)).map((line) =>
      line.condensedItems.map(({ name, status }) => `${name}: ${status}`).join('; '),
    );

  test('list a competition’s presses after its main bet', () => {
    expect(formatLines(createSampleRound('AA'))).toEqual(['Match: A 2 up; Press 1: all square']);
  });

  test('omit Second Half before hole 10', () => {
    expect(formatLines(createSampleRound('B', HALVES))).toEqual([
      'Match: B 1 up',
      'First Half: B 1 up',
    ]);
  });

  test('put a decided competition last', () => {
    expect(formatLines(createSampleRound('AHHHHHHHH', HALVES))).toEqual([
      'Match: A 1 up',
      'Second Half: all square',
      'First Half: A won 1 up',
    ]);
  });

  test('tally all but the two newest presses of a long chain', () => {
    expect(formatLines(createSampleRound('AAAAAB', { pressTrigger: 1 }))).toEqual([
      'Match: A 4 up; Presses 1–4: A leads 3 bets, 1 all square; Press 5: B 1 up; Press 6: all square',
    ]);
  });
});

test.each([
  ['AA', 'match', 'B went 2 down: Press 1 starts on 3'],
  ['AABB', 'match', 'A went 2 down in Press 1: Press 2 starts on 5'],
  ['BB', 'firstHalf', 'A went 2 down: Press 1 starts on 3'],
  ['BB', 'secondHalf', null],
  ['AAH', 'match', null],
])('after %s the press note of %s is %j', (results, competition, expectedNote) => {
  const round = createSampleRound(results, HALVES);
  expect(describeNewPress(round, scoreRound(round), competition, getCurrentHole(round))).toBe(
    expectedNote,
  );
});

describe('the summary', () => {
  const pressedRound = createSampleRound(`${'H'.repeat(15)}AAB`, {
    finalPress: { team: 'B', count: 2 },
  });

  test('lists each bet from the winners’ side, with its cause, holes and result', () => {
    expect(buildLedger(pressedRound, scoreRound(pressedRound))).toMatchObject({
      title: 'Every bet, for each of Team B',
      lines: [
        { name: 'Match', detail: 'Main bet · holes 1–18 · A won 1 up', amount: -10 },
        {
          name: 'Match · Press 1',
          detail: 'B went 2 down on 17 · hole 18 · B won 1 up',
          amount: 10,
        },
        { name: 'Match · Final press ×2', detail: 'Taken by B · hole 18 · B won 1 up', amount: 20 },
      ],
      total: 20,
    });
  });

  test('says who pays whom', () => {
    expect(summarizeResult(pressedRound, scoreRound(pressedRound)).payments).toEqual([
      'Ann pays Cal 20',
      'Bob pays Dee 20',
    ]);
  });

  test.each([
    ['Cal & Dee win 20 each', pressedRound],
    ['Even on money', createSampleRound(fillWithHalves('AAB'))],
    ['Abandoned', createSampleRound('A'.repeat(10), { ...HALVES, status: 'abandoned' })],
    ['Ann & Bob win 10 each so far', createSampleRound('AHHHHHHHH', HALVES)],
  ])('has the headline %j', (expectedHeadline, round) => {
    expect(formatHeadline(summarizeResult(round, scoreRound(round)))).toBe(expectedHeadline);
  });

  test('shows the lead of a bet that was halved unfinished', () => {
    const round = createSampleRound('A', { status: 'finished' });
    expect(buildLedger(round, scoreRound(round)).lines[0].detail).toContain(
      'halved, unfinished at A 1 up',
    );
  });
});

test('the leads lost by finishing exclude decided and level bets', () => {
  const score = scoreRound(createSampleRound('AHHHHHHHHA', HALVES));
  expect(listOpenLeads(score)).toEqual(['Match: A 2 up', 'Second Half: A 1 up']);
});

describe('a correction', () => {
  const describeChange = (before: string, after: string, overrides: Partial<Round> = {}) =>
    describeCorrection(createSampleRound(before, overrides), createSampleRound(after, overrides));

  test('reports the hole, the Match, the presses and the money', () => {
    expect(describeChange(fillWithHalves('AAA'), fillWithHalves('ABA'))).toBe(
      'Team B now wins hole 2; Match: A won 3 up → A won 1 up; Press 1 is gone; Team A +20 → +10',
    );
  });

  test.each([
    ['AH', 'AA', 'Press 1 is new'],
    ['AAA', 'AHA', 'Press 1 now starts on 4'],
    ['AAAA', 'HHHH', 'Presses 1–2 are gone'],
    ['AAAAA', 'HAAAA', 'Presses 1, 2 start on other holes'],
    ['AH', 'AH', 'No hole or bet changes hands'],
    [fillWithHalves('A'), fillWithHalves('AA'), 'the money is unchanged'],
  ])('from %s to %s reports %j', (before, after, expectedText) => {
    expect(describeChange(before, after)).toContain(expectedText);
  });

  test('reports a newly flagged final press', () => {
    const finalPress = { team: 'B', count: 1 } as const;
    expect(describeChange(fillWithHalves('A'), fillWithHalves(''), { finalPress })).toContain(
      'Final press is now flagged',
    );
  });

  test('reports a changed stake, with the money so far', () => {
    const round = createSampleRound('AHHHHHHHH', HALVES);
    expect(describeCorrection(round, { ...round, stake: 100 })).toBe(
      'Stake 10 → 100; Team A +10 → +100 so far',
    );
  });

  test('reports changed strokes', () => {
    const round = createSampleRound('');
    const players = createSamplePlayers([4, 12, 12, 20]);
    expect(describeCorrection(round, { ...round, players })).toBe('Bob’s strokes 5 → 6');
  });
});
