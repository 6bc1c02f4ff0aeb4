import { COMPETITIONS, type BetStatus, type Competition, type Team } from '../scoring/types';
import { formatBetStatus, formatBetTally, getBetLeader, nameBets, type Named } from './bets';
import { formatRange } from './numbers';

/** A condensed line lists up to this many auto-presses singly, and tallies a longer chain. */
const MAX_LISTED_PRESS_COUNT = 4;
const NEWEST_PRESS_COUNT = 2;

/** Shown as `${name}: ${status}`, such as "Press 1: all square". */
export interface StatusItem {
  readonly name: string;
  readonly status: string;
  readonly leader: Team | null;
}

export interface StatusLine {
  readonly competition: Competition;
  readonly isOpen: boolean;
  readonly items: readonly StatusItem[];
  /** `items` with the older presses of a long chain replaced by one tally. */
  readonly condensedItems: readonly StatusItem[];
}

function buildItem(bet: Named<BetStatus>): StatusItem {
  return { name: bet.name, status: formatBetStatus(bet), leader: getBetLeader(bet) };
}

function buildLine(competition: Competition, bets: readonly Named<BetStatus>[]): StatusLine {
  const items = bets.map(buildItem);
  const condensedItems = [...items];
  const presses = bets.filter((bet) => bet.kind === 'autoPress');
  if (presses.length > MAX_LISTED_PRESS_COUNT) {
    const olderPresses = presses.slice(0, -NEWEST_PRESS_COUNT);
    condensedItems.splice(1, olderPresses.length, {
      name: `Presses ${formatRange(1, olderPresses.length)}`,
      status: formatBetTally(olderPresses),
      leader: null,
    });
  }
  return { competition, isOpen: bets.some((bet) => bet.result === 'open'), items, condensedItems };
}

/** One line per competition that has started by `currentHole`, the open ones first. */
export function buildStatusLines(bets: readonly BetStatus[], currentHole: number): StatusLine[] {
  const lines = COMPETITIONS.flatMap((competition) => {
    const namedBets = nameBets(bets, competition);
    const hasStarted = namedBets.some((bet) => bet.startHole <= currentHole);
    return hasStarted ? buildLine(competition, namedBets) : [];
  });
  return [...lines.filter((line) => line.isOpen), ...lines.filter((line) => !line.isOpen)];
}
