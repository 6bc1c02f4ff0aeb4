import { countHolesUpA } from './holes';
import { getTrailingTeam } from './teams';
import { HOLE_COUNT, type HoleWinner, type RoundInput, type Team } from './types';

/** The hole after which the final press is offered. */
export const PRESS_OFFER_HOLE = HOLE_COUNT - 1;

/** The team that trails in the main Match bet after 17 holes. */
function getEligibleTeam(winners: readonly HoleWinner[]): Team | null {
  return getTrailingTeam(countHolesUpA(winners, 1, PRESS_OFFER_HOLE));
}

/** The offer is open between holes 17 and 18, until it is answered. */
export function getPressOffer(round: RoundInput, winners: readonly HoleWinner[]): Team | null {
  const isBeforeLastHole = round.status === 'inProgress' && winners.length === PRESS_OFFER_HOLE;
  return isBeforeLastHole && round.finalPress === null ? getEligibleTeam(winners) : null;
}

/** True when a correction has left an accepted press with a team that was not eligible for it. */
export function isFinalPressFlagged(
  { finalPress }: RoundInput,
  winners: readonly HoleWinner[],
): boolean {
  return (
    finalPress !== null && finalPress.count > 0 && finalPress.team !== getEligibleTeam(winners)
  );
}
