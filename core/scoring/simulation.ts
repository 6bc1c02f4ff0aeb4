import { scoreBets } from './bets';
import { PRESS_OFFER_HOLE } from './finalPress';
import { scoreRound } from './scoreRound';
import { settleBets } from './settlement';
import {
  HOLE_WINNERS,
  type FourBall,
  type HoleScore,
  type HoleWinner,
  type PressAnswer,
  type RoundInput,
  type RoundScore,
} from './types';

export interface PressOutcome {
  readonly lastHoleWinner: HoleWinner;
  readonly withoutPress: RoundScore['settlement'];
  readonly withPress: RoundScore['settlement'];
}

/** The whole round's settlement for each result of hole 18. `round` has 17 saved holes. */
export function simulateFinalPress(round: RoundInput, answer: PressAnswer): PressOutcome[] {
  const savedWinners = scoreRound(round).holes.map((hole) => hole.winner);
  return HOLE_WINNERS.map((lastHoleWinner) => {
    const settleAnswer = (finalPress: PressAnswer | null): RoundScore['settlement'] =>
      settleBets(round, scoreBets({ ...round, finalPress }, [...savedWinners, lastHoleWinner]));
    return { lastHoleWinner, withoutPress: settleAnswer(null), withPress: settleAnswer(answer) };
  });
}

export interface HolePreview {
  readonly holeScore: HoleScore;
  /** The round as it stands after the previewed hole; later holes are excluded. */
  readonly score: RoundScore;
}

/** Scores `round` up to and including `hole`, with `gross` as that hole's scores. */
export function previewHole(round: RoundInput, hole: number, gross: FourBall<number>): HolePreview {
  const score = scoreRound({
    ...round,
    status: 'inProgress',
    gross: [...round.gross.slice(0, hole - 1), gross],
    finalPress: hole >= PRESS_OFFER_HOLE ? round.finalPress : null,
  });
  const holeScore = score.holes[hole - 1];
  if (!holeScore) throw new RangeError(`hole must be 1–${round.gross.length + 1}, got ${hole}`);
  return { holeScore, score };
}
