import { getFourBallStrokes } from './strokes';
import { mapFourBall, PLAYER_INDEXES } from './teams';
import {
  HOLES_PER_HALF,
  type CourseHole,
  type FourBall,
  type HoleScore,
  type RoundInput,
  type RoundScore,
} from './types';

export interface ScorecardHole extends CourseHole {
  readonly hole: number;
  readonly strokes: FourBall<number>;
  /** `null` until the hole is saved. */
  readonly score: HoleScore | null;
}

/** Gross totals over saved holes only. */
export interface PlayerTotal {
  readonly gross: number;
  readonly toPar: number;
}

export interface ScorecardSection {
  readonly label: 'Out' | 'In' | 'Total';
  readonly holes: readonly ScorecardHole[];
  readonly par: number;
  /** `null` when no hole of the section is saved. */
  readonly totals: FourBall<PlayerTotal> | null;
}

export interface Scorecard {
  readonly halves: readonly [ScorecardSection, ScorecardSection];
  readonly total: ScorecardSection;
}

export function sumPar(holes: readonly Pick<CourseHole, 'par'>[]): number {
  return holes.reduce((total, hole) => total + hole.par, 0);
}

export function splitHalves<T>(holes: readonly T[]): [T[], T[]] {
  return [holes.slice(0, HOLES_PER_HALF), holes.slice(HOLES_PER_HALF)];
}

export function buildScorecard(round: RoundInput, score: RoundScore): Scorecard {
  const holes = round.course.holes.map(({ par, strokeIndex }, index) => ({
    hole: index + 1,
    par,
    strokeIndex,
    strokes: getFourBallStrokes(score.allowances, strokeIndex),
    score: score.holes[index] ?? null,
  }));
  const [frontNine, backNine] = splitHalves(holes);
  return {
    halves: [buildSection('Out', frontNine), buildSection('In', backNine)],
    total: buildSection('Total', holes),
  };
}

function buildSection(label: ScorecardSection['label'], holes: ScorecardHole[]): ScorecardSection {
  const savedGross = holes.flatMap(({ score }) => (score ? [score.gross] : []));
  const savedPar = sumPar(holes.filter(({ score }) => score));
  const totals = mapFourBall(PLAYER_INDEXES, (playerIndex) => {
    const gross = savedGross.reduce((total, scores) => total + scores[playerIndex], 0);
    return { gross, toPar: gross - savedPar };
  });
  return { label, holes, par: sumPar(holes), totals: savedGross.length > 0 ? totals : null };
}
