import type { Round } from '../round/schema';
import { getBetAmount } from '../scoring/settlement';
import { getLeadingTeam, getOpponent, getTeamValues, mapFourBall } from '../scoring/teams';
import {
  HOLE_COUNT,
  type Bet,
  type RoundInput,
  type RoundScore,
  type RoundStatus,
  type Team,
} from '../scoring/types';
import {
  describeFinalPressFlag,
  formatBetStatus,
  formatLead,
  getFullBetName,
  MODE_NAMES,
  nameAllBets,
} from './bets';
import { formatCount, formatHoleRange } from './numbers';
import { getTeamLabels } from './players';

export interface LedgerLine {
  /** Unique within a round: "Match · Press 1". */
  readonly name: string;
  /** Why the bet opened, its holes and its result. */
  readonly detail: string;
  /** The amount for each player of the ledger's team. */
  readonly amount: number;
  /** The reason for the flag, on a flagged final press. */
  readonly flag: string | null;
}

/** Every bet from one team's side. The amounts of `lines` add up to `total`. */
export interface Ledger {
  readonly title: string;
  readonly lines: readonly LedgerLine[];
  readonly totalLabel: string;
  readonly total: number;
}

export interface ResultSummary {
  /** The team that receives money, with its label; `null` when nothing is owed. */
  readonly winner: { readonly team: Team; readonly label: string } | null;
  /** Follows `winner.label` ("win 50 each"), or stands alone ("Even on money", "Abandoned"). */
  readonly outcome: string;
  /** "Cal pays Ann 50" for each pair of opponents, or "Nothing is owed". */
  readonly payments: readonly string[];
  /** Explains a round with fewer than 18 holes. */
  readonly note: string | null;
}

const LEVEL_OUTCOMES: Record<RoundStatus, string> = {
  inProgress: 'In progress',
  finished: 'Even on money',
  abandoned: 'Abandoned',
};

function describeBet(round: RoundInput, bet: Bet): string {
  const holes = formatHoleRange(bet.startHole, bet.endHole);
  const isUnfinished = bet.result === 'halved' && round.gross.length < bet.endHole;
  const result = isUnfinished
    ? `halved, unfinished at ${formatLead(bet.holesUpA)}`
    : formatBetStatus(bet);
  if (bet.pressedBy === null) return `Main bet · ${holes} · ${result}`;
  const cause =
    bet.kind === 'finalPress'
      ? `Taken by ${bet.pressedBy}`
      : `${bet.pressedBy} went ${round.pressTrigger} down on ${bet.startHole - 1}`;
  return `${cause} · ${holes} · ${result}`;
}

/** The ledger is written for the winning team, so its total is the amount in the headline. */
export function buildLedger(round: Round, score: RoundScore): Ledger {
  const team = getLeadingTeam(score.settlement.A) ?? 'A';
  const lines = nameAllBets(score.bets).map((bet) => ({
    name: getFullBetName(bet),
    detail: describeBet(round, bet),
    amount: getBetAmount(round, bet, team),
    flag: bet.kind === 'finalPress' ? describeFinalPressFlag(round, score) : null,
  }));
  return {
    title: `Every bet, for each of Team ${team}`,
    lines,
    totalLabel: `Total for each of ${getTeamLabels(round.players)[team]}`,
    total: score.settlement[team],
  };
}

function describeIncompleteRound({ status, gross }: RoundInput): string | null {
  const holes = formatCount(gross.length, 'hole');
  if (status === 'inProgress') return `In progress after ${holes}: only decided bets are counted.`;
  if (status === 'abandoned') return `Abandoned after ${holes}: no bet pays.`;
  return gross.length < HOLE_COUNT ? `Finished after ${holes}: unfinished bets are halved.` : null;
}

export function summarizeResult(round: Round, score: RoundScore): ResultSummary {
  const team = getLeadingTeam(score.settlement.A);
  const note = describeIncompleteRound(round);
  if (team === null) {
    const outcome = LEVEL_OUTCOMES[round.status];
    return { winner: null, outcome, payments: ['Nothing is owed'], note };
  }
  const amount = score.settlement[team];
  const names = mapFourBall(round.players, (player) => player.name);
  const payees = getTeamValues(names, team);
  const payers = getTeamValues(names, getOpponent(team));
  return {
    winner: { team, label: getTeamLabels(round.players)[team] },
    outcome: `win ${amount} each${round.status === 'inProgress' ? ' so far' : ''}`,
    payments: [
      `${payers[0]} pays ${payees[0]} ${amount}`,
      `${payers[1]} pays ${payees[1]} ${amount}`,
    ],
    note,
  };
}

/** "Ann & Bob win 50 each", "Even on money" or "Abandoned". */
export function formatHeadline({ winner, outcome }: ResultSummary): string {
  return winner ? `${winner.label} ${outcome}` : outcome;
}

/** "Halves + Match · 10 a match · press at 2 down". */
export function describeTerms(terms: Pick<RoundInput, 'mode' | 'stake' | 'pressTrigger'>): string {
  const { mode, stake, pressTrigger } = terms;
  return `${MODE_NAMES[mode]} · ${stake} a match · press at ${pressTrigger} down`;
}

/** The open bets that a team leads, which finishing now would halve: "Match: A 4 up". */
export function listOpenLeads(score: RoundScore): string[] {
  return nameAllBets(score.bets)
    .filter((bet) => bet.result === 'open' && bet.holesUpA !== 0)
    .map((bet) => `${getFullBetName(bet)}: ${formatBetStatus(bet)}`);
}
