import { countHolesUpA } from './holes';
import { getLeadingTeam, getTrailingTeam } from './teams';
import {
  HOLE_COUNT,
  HOLES_PER_HALF,
  type Bet,
  type BetResult,
  type BetStatus,
  type Competition,
  type HoleWinner,
  type Mode,
  type RoundInput,
} from './types';

/** The fields of a bet that are fixed when it opens. */
type BetTerms = Pick<Bet, 'kind' | 'startHole' | 'multiplier' | 'pressedBy'>;
type HoleSpan = Pick<Bet, 'startHole' | 'endHole'>;

const MODE_COMPETITIONS: Record<Mode, readonly Competition[]> = {
  match: ['match'],
  halvesMatch: ['match', 'firstHalf', 'secondHalf'],
};

const COMPETITION_SPANS: Record<Competition, HoleSpan> = {
  match: { startHole: 1, endHole: HOLE_COUNT },
  firstHalf: { startHole: 1, endHole: HOLES_PER_HALF },
  secondHalf: { startHole: HOLES_PER_HALF + 1, endHole: HOLE_COUNT },
};

/** Every bet of `round`, given the `winners` of its saved holes. */
export function scoreBets(round: RoundInput, winners: readonly HoleWinner[]): Bet[] {
  const bets: Bet[] = [];
  for (const competition of MODE_COMPETITIONS[round.mode]) {
    for (const terms of listBetTerms(round, winners, competition)) {
      bets.push(scoreBet(round, winners, competition, terms));
    }
  }
  return bets;
}

/** The main bet of the Match competition. */
export function findMatchBet(bets: readonly BetStatus[]): BetStatus | undefined {
  return bets.find((bet) => bet.competition === 'match' && bet.kind === 'main');
}

function listBetTerms(
  { pressTrigger, finalPress }: RoundInput,
  winners: readonly HoleWinner[],
  competition: Competition,
): BetTerms[] {
  const span = COMPETITION_SPANS[competition];
  const terms: BetTerms[] = [
    { kind: 'main', startHole: span.startHole, multiplier: 1, pressedBy: null },
    ...findAutoPresses(winners, span, pressTrigger),
  ];
  if (competition === 'match' && finalPress && finalPress.count > 0) {
    const { team, count } = finalPress;
    terms.push({ kind: 'finalPress', startHole: HOLE_COUNT, multiplier: count, pressedBy: team });
  }
  return terms;
}

/** When a team falls `pressTrigger` down in the newest bet, a press starts on the next hole. */
function findAutoPresses(
  winners: readonly HoleWinner[],
  span: HoleSpan,
  pressTrigger: number,
): BetTerms[] {
  const presses: BetTerms[] = [];
  let newestStartHole = span.startHole;
  // `endHole` is excluded: a press triggered there would have no hole to be played on.
  for (let hole = span.startHole; hole < span.endHole; hole++) {
    const holesUpA = countHolesUpA(winners, newestStartHole, hole);
    if (Math.abs(holesUpA) === pressTrigger) {
      newestStartHole = hole + 1;
      const pressedBy = getTrailingTeam(holesUpA);
      presses.push({ kind: 'autoPress', startHole: newestStartHole, multiplier: 1, pressedBy });
    }
  }
  return presses;
}

/** A bet is decided only on its end hole. If the round ends before that hole, the bet is halved. */
function scoreBet(
  { status }: RoundInput,
  winners: readonly HoleWinner[],
  competition: Competition,
  { kind, startHole, multiplier, pressedBy }: BetTerms,
): Bet {
  const { endHole } = COMPETITION_SPANS[competition];
  const holesUpA = countHolesUpA(winners, startHole, endHole);
  const unfinishedResult: BetResult = status === 'inProgress' ? 'open' : 'halved';
  const isDecided = winners.length >= endHole;
  const result = isDecided ? (getLeadingTeam(holesUpA) ?? 'halved') : unfinishedResult;
  return { competition, kind, startHole, endHole, multiplier, pressedBy, holesUpA, result };
}
