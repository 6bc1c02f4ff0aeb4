import {
  getCourseHole,
  isInRange,
  LIMITS,
  mapFourBall,
  type FourBall,
  type PlayerIndex,
  type Round,
} from '@backmarker/core';
import type { RoundRecord } from './roundRepository';

/** What the steppers of `hole` show: its `draft`, else its saved scores, else par. */
export function getStepperScores(
  round: Round,
  hole: number,
  draft: FourBall<number> | undefined,
): FourBall<number> {
  const { par } = getCourseHole(round.course, hole);
  return draft ?? round.gross[hole - 1] ?? [par, par, par, par];
}

/** Adds `step` to one player's draft score, unless that would leave the allowed range. */
export function stepDraft(
  { round, drafts }: RoundRecord,
  hole: number,
  playerIndex: PlayerIndex,
  step: number,
): RoundRecord {
  const draft = mapFourBall(getStepperScores(round, hole, drafts[hole]), (score, index) =>
    index === playerIndex && isInRange(score + step, LIMITS.gross) ? score + step : score,
  );
  return pruneDrafts({ round, drafts: { ...drafts, [hole]: draft } });
}

export function discardDraft({ round, drafts }: RoundRecord, hole: number): RoundRecord {
  return pruneDrafts({ round, drafts: { ...drafts, [hole]: undefined } });
}

/** Drops each draft that equals its hole's saved scores, or whose hole can no longer be played. */
export function pruneDrafts({ round, drafts }: RoundRecord): RoundRecord {
  const unsavedDrafts = Object.entries(drafts).filter(([hole, draft]) => {
    if (!draft) return false;
    const savedGross = round.gross[Number(hole) - 1];
    if (!savedGross) return round.status === 'inProgress';
    return draft.some((score, index) => score !== savedGross[index]);
  });
  return { round, drafts: Object.fromEntries(unsavedDrafts) };
}
