import { PRESS_OFFER_HOLE } from '../scoring/finalPress';
import { getLeadingTeam } from '../scoring/teams';
import {
  COMPETITIONS,
  TEAMS,
  type BetStatus,
  type Competition,
  type Mode,
  type RoundInput,
  type RoundScore,
  type Team,
} from '../scoring/types';
import { formatCount } from './numbers';

export const MODE_NAMES: Record<Mode, string> = { match: 'Match', halvesMatch: 'Halves + Match' };

const COMPETITION_NAMES: Record<Competition, string> = {
  match: 'Match',
  firstHalf: 'First Half',
  secondHalf: 'Second Half',
};

/** `name` identifies the bet within its competition: "Match", "Press 2", "Final press ×2". */
export type Named<T extends BetStatus> = T & { readonly name: string };

/** The bets of `competition`, named. Live snapshots carry no `multiplier`, so it is optional. */
export function nameBets<T extends BetStatus & { readonly multiplier?: number }>(
  bets: readonly T[],
  competition: Competition,
): Named<T>[] {
  return bets
    .filter((bet) => bet.competition === competition)
    .map((bet, index) => {
      const names = {
        main: COMPETITION_NAMES[competition],
        autoPress: `Press ${index}`,
        finalPress: bet.multiplier ? `Final press ×${bet.multiplier}` : 'Final press',
      };
      return { ...bet, name: names[bet.kind] };
    });
}

export function nameAllBets<T extends BetStatus>(bets: readonly T[]): Named<T>[] {
  return COMPETITIONS.flatMap((competition) => nameBets(bets, competition));
}

/** The name that identifies a bet across competitions: "Match", "First Half · Press 1". */
export function getFullBetName({ competition, kind, name }: Named<BetStatus>): string {
  return kind === 'main' ? name : `${COMPETITION_NAMES[competition]} · ${name}`;
}

/** Prefixes `pressName` with its competition when `mode` has more than one. */
export function qualifyPressName(mode: Mode, competition: Competition, pressName: string): string {
  return mode === 'match' ? pressName : `${COMPETITION_NAMES[competition]} ${pressName}`;
}

/** The team that leads or won `bet`; `null` when it is all square or halved. */
export function getBetLeader({ holesUpA, result }: BetStatus): Team | null {
  return result === 'halved' ? null : getLeadingTeam(holesUpA);
}

/** "A 2 up" or "all square". */
export function formatLead(holesUpA: number): string {
  const leader = getLeadingTeam(holesUpA);
  return leader ? `${leader} ${Math.abs(holesUpA)} up` : 'all square';
}

/** "A 2 up" or "all square" while open; then "A won 2 up" or "halved". */
export function formatBetStatus({ holesUpA, result }: BetStatus): string {
  if (result === 'open') return formatLead(holesUpA);
  return result === 'halved' ? 'halved' : `${result} won ${Math.abs(holesUpA)} up`;
}

/** Several bets of one competition in one phrase: "A leads 12 bets, B leads 1 bet, 2 all square". */
export function formatBetTally(bets: readonly BetStatus[]): string {
  const isOpen = bets.some((bet) => bet.result === 'open');
  const [verb, levelText] = isOpen ? ['leads', 'all square'] : ['won', 'halved'];
  return [...TEAMS, null]
    .map((team) => ({ team, count: bets.filter((bet) => getBetLeader(bet) === team).length }))
    .filter(({ count }) => count > 0)
    .map(({ team, count }) =>
      team ? `${team} ${verb} ${formatCount(count, 'bet')}` : `${count} ${levelText}`,
    )
    .join(', ');
}

/** Why `competition`'s newest press opened, if it starts on `currentHole` or later. */
export function describeNewPress(
  round: RoundInput,
  score: RoundScore,
  competition: Competition,
  currentHole: number,
): string | null {
  const chain = nameBets(score.bets, competition).filter((bet) => bet.kind !== 'finalPress');
  const [parentBet, press] = chain.slice(-2);
  if (!parentBet || !press?.pressedBy || press.startHole < currentHole) return null;
  const parentName = parentBet.kind === 'main' ? '' : ` in ${parentBet.name}`;
  return `${press.pressedBy} went ${round.pressTrigger} down${parentName}: ${press.name} starts on ${press.startHole}`;
}

export function describeFinalPressFlag(round: RoundInput, score: RoundScore): string | null {
  if (!round.finalPress || !score.finalPressFlagged) return null;
  return (
    `Final press flagged: since a correction, Team ${round.finalPress.team} no longer trails ` +
    `after ${PRESS_OFFER_HOLE} holes. The press still stands.`
  );
}
