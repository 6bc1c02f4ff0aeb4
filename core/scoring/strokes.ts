import { mapFourBall } from './teams';
import { HOLE_COUNT, type FourBall, type RoundInput } from './types';

const ALLOWANCE_RATE = 0.75;

/** Each player receives 75% of the difference from the back marker, with .5 rounded up. */
export function getAllowances(players: RoundInput['players']): FourBall<number> {
  const handicaps = mapFourBall(players, (player) => player.courseHandicap);
  const backMarkerHandicap = Math.min(...handicaps);
  return mapFourBall(handicaps, (handicap) =>
    Math.round(ALLOWANCE_RATE * (handicap - backMarkerHandicap)),
  );
}

/** Each full 18 of `allowance` gives a stroke on every hole; the remainder goes by stroke index. */
export function getHoleStrokes(allowance: number, strokeIndex: number): number {
  const strokesOnEveryHole = Math.floor(allowance / HOLE_COUNT);
  return strokesOnEveryHole + (strokeIndex <= allowance % HOLE_COUNT ? 1 : 0);
}

export function getFourBallStrokes(
  allowances: FourBall<number>,
  strokeIndex: number,
): FourBall<number> {
  return mapFourBall(allowances, (allowance) => getHoleStrokes(allowance, strokeIndex));
}
