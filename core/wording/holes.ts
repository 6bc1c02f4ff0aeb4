import { splitHalves, sumPar } from '../scoring/scorecard';
import type { CourseHole, HoleWinner } from '../scoring/types';

export const SCORECARD_LEGEND = 'Dot: a stroke · circle: under par · square: over par';

/** `eagle` and `doubleBogey` include every score beyond them. */
export type GrossClass = 'eagle' | 'birdie' | 'par' | 'bogey' | 'doubleBogey';

export function classifyGross(gross: number, par: number): GrossClass {
  if (gross === par) return 'par';
  if (gross < par) return gross === par - 1 ? 'birdie' : 'eagle';
  return gross === par + 1 ? 'bogey' : 'doubleBogey';
}

export function formatWinnerMark(winner: HoleWinner): string {
  return winner === 'halved' ? '–' : winner;
}

export function describeHoleWinner(winner: HoleWinner): string {
  return winner === 'halved' ? 'Hole halved' : `Team ${winner} wins hole`;
}

export function describeCourseHole({ par, strokeIndex }: CourseHole): string {
  return `Par ${par} · Stroke index ${strokeIndex}`;
}

/** "Out 36 · In 36 · Par 72". */
export function describeCoursePar(holes: readonly Pick<CourseHole, 'par'>[]): string {
  const [frontNine, backNine] = splitHalves(holes);
  return `Out ${sumPar(frontNine)} · In ${sumPar(backNine)} · Par ${sumPar(holes)}`;
}
