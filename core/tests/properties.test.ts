import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSampleGross } from '../../dev/sampleData';
import {
  answerPressOffer,
  buildLedger,
  buildLiveSnapshot,
  COMPETITIONS,
  correctHole,
  endRound,
  getOpponent,
  LIMITS,
  liveSnapshotSchema,
  PLAYER_INDEXES,
  previewHole,
  saveHole,
  scoreRound,
  simulateFinalPress,
  type FourBall,
  type Round,
} from '../index';
import {
  createRoundArbitrary,
  grossArbitrary,
  playCard,
  roundArbitrary,
  SAVED_AT,
} from './support/arbitraries';

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

function swapTeams(round: Round): Round {
  const swapPairs = <T>([a1, a2, b1, b2]: FourBall<T>): FourBall<T> => [b1, b2, a1, a2];
  const { players, gross, finalPress } = round;
  return {
    ...round,
    players: swapPairs(players),
    gross: gross.map(swapPairs),
    finalPress: finalPress && { ...finalPress, team: getOpponent(finalPress.team) },
  };
}

function assertForEveryRound(assertion: (round: Round) => void, arbitrary = roundArbitrary) {
  fc.assert(fc.property(arbitrary, assertion));
}

test('swapping the teams negates every amount', () => {
  assertForEveryRound((round) => {
    const { A, B } = scoreRound(round).settlement;
    expect(scoreRound(swapTeams(round)).settlement).toEqual({ A: 0 - A, B: 0 - B });
  });
});

test('swapping the teams keeps the same bets and negates each lead', () => {
  assertForEveryRound((round) => {
    const expected = scoreRound(round).bets.map(({ kind, startHole, holesUpA }) => ({
      kind,
      startHole,
      holesUpA: 0 - holesUpA,
    }));
    expect(scoreRound(swapTeams(round)).bets).toMatchObject(expected);
  });
});

test('a player’s dots add up to the allowance', () => {
  assertForEveryRound((round) => {
    const { allowances, holes } = scoreRound(round);
    const dotCounts = PLAYER_INDEXES.map((index) =>
      sumValues(holes.map((hole) => hole.strokes[index])),
    );
    expect(dotCounts).toEqual(allowances);
  }, createRoundArbitrary(18));
});

test('no two auto-presses of a competition start on one hole', () => {
  assertForEveryRound((round) => {
    const starts = scoreRound(round)
      .bets.filter((bet) => bet.kind === 'autoPress')
      .map((bet) => `${bet.competition} ${bet.startHole}`);
    expect(starts).toEqual([...new Set(starts)]);
  });
});

test('the newest open bet of a chain is never at the trigger', () => {
  assertForEveryRound((round) => {
    const openBets = scoreRound(round).bets.filter((bet) => bet.result === 'open');
    for (const competition of COMPETITIONS) {
      const newest = openBets.findLast((bet) => bet.competition === competition);
      expect(Math.abs(newest?.holesUpA ?? 0)).toBeLessThan(round.pressTrigger);
    }
  });
});

test('each cell of the simulation equals the settlement of playing that result', () => {
  fc.assert(
    fc.property(
      createRoundArbitrary(17, 17),
      fc.integer(LIMITS.finalPressCount),
      (round, count) => {
        const team = scoreRound(round).pressOffer;
        fc.pre(team !== null);
        const playLastHole = (pressCount: number, result: string) =>
          scoreRound(
            saveHole(
              answerPressOffer(round, pressCount),
              18,
              createSampleGross(round, 18, result),
              SAVED_AT,
            ),
          );

        expect(simulateFinalPress(round, { team, count })).toEqual(
          ['A', 'H', 'B'].map((result) => ({
            lastHoleWinner: playLastHole(0, result).holes[17].winner,
            withoutPress: playLastHole(0, result).settlement,
            withPress: playLastHole(count, result).settlement,
          })),
        );
      },
    ),
  );
});

test('the preview of a hole equals the score after saving it', () => {
  fc.assert(
    fc.property(createRoundArbitrary(0, 17), grossArbitrary, (unansweredRound, gross) => {
      const round = answerPressOffer(unansweredRound, 2);
      const hole = round.gross.length + 1;
      expect(previewHole(round, hole, gross).score).toEqual(
        scoreRound(saveHole(round, hole, gross, SAVED_AT)),
      );
    }),
  );
});

test('any run of corrections equals entering the final scores with the same press answer', () => {
  const correctionsArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 18 }), grossArbitrary));
  fc.assert(
    fc.property(createRoundArbitrary(18), correctionsArbitrary, (round, corrections) => {
      const finalCard = [...round.gross];
      let corrected = round;
      for (const [hole, gross] of corrections) {
        corrected = correctHole(corrected, hole, gross);
        finalCard[hole - 1] = gross;
      }
      const reentered = playCard({ ...round, gross: [], status: 'inProgress' }, finalCard, 0);
      expect(scoreRound(corrected)).toEqual(scoreRound(reentered));
    }),
  );
});

test('the ledger’s lines add up to the settlement', () => {
  assertForEveryRound((round) => {
    const score = scoreRound(round);
    const { lines, total } = buildLedger(round, score);
    expect(sumValues(lines.map((line) => line.amount))).toBe(total);
    expect(total).toBe(Math.abs(score.settlement.A));
  });
});

test('finishing early pays exactly the bets that were already decided', () => {
  assertForEveryRound((round) => {
    expect(scoreRound(endRound(round, 'finished', SAVED_AT)).settlement).toEqual(
      scoreRound(round).settlement,
    );
  });
});

test('every round’s live snapshot passes the server’s schema unchanged', () => {
  assertForEveryRound((round) => {
    const snapshot = buildLiveSnapshot(round, {
      groupCode: 'SUNDAY',
      ownerDeviceId: round.id,
      ownerName: 'Ann',
      updatedAt: SAVED_AT,
    });
    expect(liveSnapshotSchema.parse(snapshot)).toEqual(snapshot);
  });
});
