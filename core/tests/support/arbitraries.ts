import fc from 'fast-check';
import { createSamplePlayers, createSampleRound, SAMPLE_COURSE } from '../../../dev/sampleData';
import {
  answerPressOffer,
  LIMITS,
  listIntegers,
  MODES,
  saveHole,
  type FourBall,
  type Round,
} from '../../index';

export const SAVED_AT = '2027-01-02T14:00:00.000Z';

function createFourBallArbitrary<T>(item: fc.Arbitrary<T>) {
  return fc.tuple(item, item, item, item);
}

// Mostly close values: uniform ones would make nearly every round a blow-out.
const handicapsArbitrary = fc.oneof(
  { weight: 3, arbitrary: createFourBallArbitrary(fc.integer({ min: 8, max: 14 })) },
  createFourBallArbitrary(fc.integer(LIMITS.courseHandicap)),
);

export const grossArbitrary = fc.oneof(
  { weight: 5, arbitrary: createFourBallArbitrary(fc.integer({ min: 4, max: 6 })) },
  createFourBallArbitrary(fc.integer(LIMITS.gross)),
);

const emptyRoundArbitrary = fc
  .record({
    mode: fc.constantFrom(...MODES),
    stake: fc.integer(LIMITS.stake),
    pressTrigger: fc.integer(LIMITS.pressTrigger),
    players: handicapsArbitrary.map((handicaps) => createSamplePlayers(handicaps)),
    course: fc
      .shuffledSubarray(listIntegers(LIMITS.strokeIndex), { minLength: 18 })
      .map((indexes) => ({
        ...SAMPLE_COURSE,
        holes: indexes.map((strokeIndex) => ({ par: 4, strokeIndex })),
      })),
  })
  .map((setup) => createSampleRound('', setup));

/** Saves each hole of `card` in turn, answering any press offer with `pressCount`. */
export function playCard(emptyRound: Round, card: readonly FourBall<number>[], pressCount: number) {
  return card.reduce(
    (round, gross, index) =>
      saveHole(answerPressOffer(round, pressCount), index + 1, gross, SAVED_AT),
    emptyRound,
  );
}

export function createRoundArbitrary(minHoleCount = 0, maxHoleCount = 18) {
  const card = fc.array(grossArbitrary, {
    minLength: minHoleCount,
    maxLength: maxHoleCount,
    size: 'max',
  });
  return fc
    .tuple(emptyRoundArbitrary, card, fc.integer(LIMITS.finalPressCount))
    .map((args) => playCard(...args));
}

/** Half are complete, since only those can hold a final press and decided Match bets. */
export const roundArbitrary = fc.oneof(createRoundArbitrary(), createRoundArbitrary(18));
