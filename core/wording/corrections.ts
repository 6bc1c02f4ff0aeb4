import type { Round } from '../round/schema';
import { sumPar } from '../scoring/scorecard';
import { scoreRound } from '../scoring/scoreRound';
import { PLAYER_INDEXES } from '../scoring/teams';
import {
  COMPETITIONS,
  type Bet,
  type Competition,
  type Mode,
  type RoundScore,
} from '../scoring/types';
import { formatBetStatus, nameAllBets, qualifyPressName } from './bets';
import { formatHoleList, formatRange, formatSigned } from './numbers';
import { getPlayerLabels } from './players';

/** What a correction changed: "Press 2 is gone; Team A +20 → +10". */
export function describeCorrection(roundBefore: Round, roundAfter: Round): string {
  const before = scoreRound(roundBefore);
  const after = scoreRound(roundAfter);
  const changes = [
    ...describeTermChanges(roundBefore, roundAfter),
    ...describeAllowanceChanges(roundAfter, before, after),
    ...describeHoleChanges(before, after),
    ...describeMainBetChanges(before, after),
    ...COMPETITIONS.flatMap((competition) =>
      describePressChanges(roundAfter.mode, competition, before, after),
    ),
  ];
  if (before.finalPressFlagged !== after.finalPressFlagged) {
    changes.push(`Final press is ${after.finalPressFlagged ? 'now' : 'no longer'} flagged`);
  }
  if (before.settlement.A !== after.settlement.A) {
    const amounts = `${formatSigned(before.settlement.A)} → ${formatSigned(after.settlement.A)}`;
    changes.push(`Team A ${amounts}${roundAfter.status === 'inProgress' ? ' so far' : ''}`);
  } else if (changes.length > 0 && roundAfter.status === 'finished') {
    changes.push('the money is unchanged');
  }
  return changes.length > 0 ? changes.join('; ') : 'No hole or bet changes hands';
}

function describeTermChanges(before: Round, after: Round): string[] {
  return [
    { name: 'Stake', oldValue: before.stake, newValue: after.stake },
    { name: 'Press trigger', oldValue: before.pressTrigger, newValue: after.pressTrigger },
    { name: 'Par', oldValue: sumPar(before.course.holes), newValue: sumPar(after.course.holes) },
  ]
    .filter(({ oldValue, newValue }) => oldValue !== newValue)
    .map(({ name, oldValue, newValue }) => `${name} ${oldValue} → ${newValue}`);
}

function describeAllowanceChanges(round: Round, before: RoundScore, after: RoundScore): string[] {
  const labels = getPlayerLabels(round.players);
  return PLAYER_INDEXES.filter((index) => before.allowances[index] !== after.allowances[index]).map(
    (index) =>
      `${labels[index]}’s strokes ${before.allowances[index]} → ${after.allowances[index]}`,
  );
}

function describeHoleChanges(before: RoundScore, after: RoundScore): string[] {
  const changed = after.holes.filter(({ winner }, index) => winner !== before.holes[index]?.winner);
  if (changed.length > 1) {
    return [`New results on ${formatHoleList(changed.map(({ hole }) => hole))}`];
  }
  return changed.map(({ hole, winner }) =>
    winner === 'halved' ? `Hole ${hole} is now halved` : `Team ${winner} now wins hole ${hole}`,
  );
}

function describeMainBetChanges(before: RoundScore, after: RoundScore): string[] {
  const isMainBet = (bet: Bet): boolean => bet.kind === 'main';
  const oldStatuses = before.bets.filter(isMainBet).map(formatBetStatus);
  return nameAllBets(after.bets.filter(isMainBet)).flatMap((bet, index) => {
    const [oldStatus, newStatus] = [oldStatuses[index], formatBetStatus(bet)];
    return oldStatus && oldStatus !== newStatus ? `${bet.name}: ${oldStatus} → ${newStatus}` : [];
  });
}

/** Presses are compared by number, which is how the players refer to them. */
function describePressChanges(
  mode: Mode,
  competition: Competition,
  before: RoundScore,
  after: RoundScore,
): string[] {
  const listStartHoles = ({ bets }: RoundScore): number[] =>
    bets
      .filter((bet) => bet.competition === competition && bet.kind === 'autoPress')
      .map((bet) => bet.startHole);
  const oldStartHoles = listStartHoles(before);
  const newStartHoles = listStartHoles(after);
  return [
    ...describeMovedPresses(oldStartHoles, newStartHoles),
    ...describePressCountChange(oldStartHoles.length, newStartHoles.length),
  ].map((change) => qualifyPressName(mode, competition, change));
}

function describeMovedPresses(oldStartHoles: number[], newStartHoles: number[]): string[] {
  const moved = newStartHoles
    .slice(0, oldStartHoles.length)
    .map((startHole, index) => ({ pressNumber: index + 1, startHole }))
    .filter(({ startHole }, index) => startHole !== oldStartHoles[index]);
  if (moved.length > 1) {
    return [
      `Presses ${moved.map(({ pressNumber }) => pressNumber).join(', ')} start on other holes`,
    ];
  }
  return moved.map(
    ({ pressNumber, startHole }) => `Press ${pressNumber} now starts on ${startHole}`,
  );
}

function describePressCountChange(oldCount: number, newCount: number): string[] {
  if (oldCount === newCount) return [];
  const first = Math.min(oldCount, newCount) + 1;
  const last = Math.max(oldCount, newCount);
  const subject = first === last ? `Press ${first} is` : `Presses ${formatRange(first, last)} are`;
  return [`${subject} ${newCount > oldCount ? 'new' : 'gone'}`];
}
