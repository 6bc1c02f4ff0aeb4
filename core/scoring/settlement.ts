import { getOpponent } from './teams';
import type { Bet, RoundInput, RoundScore, Team } from './types';

/** The amount that each player of `team` receives from `bet`; negative when they pay. */
export function getBetAmount(round: RoundInput, bet: Bet, team: Team): number {
  if (round.status === 'abandoned') return 0;
  if (bet.result === team) return round.stake * bet.multiplier;
  if (bet.result === getOpponent(team)) return -round.stake * bet.multiplier;
  return 0;
}

export function settleBets(round: RoundInput, bets: readonly Bet[]): RoundScore['settlement'] {
  const sumAmounts = (team: Team): number =>
    bets.reduce((total, bet) => total + getBetAmount(round, bet, team), 0);
  return { A: sumAmounts('A'), B: sumAmounts('B') };
}
