import { scoreBets } from './bets';
import { getPressOffer, isFinalPressFlagged } from './finalPress';
import { scoreHole } from './holes';
import { settleBets } from './settlement';
import { getAllowances } from './strokes';
import type { RoundInput, RoundScore } from './types';

/** Derives strokes, hole results, bets and money from the entered values, always from hole 1. */
export function scoreRound(round: RoundInput): RoundScore {
  const allowances = getAllowances(round.players);
  const holes = round.gross.map((gross, index) =>
    scoreHole(round.course, allowances, index + 1, gross),
  );
  const winners = holes.map((hole) => hole.winner);
  const bets = scoreBets(round, winners);
  return {
    allowances,
    holes,
    bets,
    pressOffer: getPressOffer(round, winners),
    finalPressFlagged: isFinalPressFlagged(round, winners),
    settlement: settleBets(round, bets),
  };
}
