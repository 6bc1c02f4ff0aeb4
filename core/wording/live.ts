import type { LiveSnapshot } from '../live/schema';
import { mapFourBall } from '../scoring/teams';
import type { Team } from '../scoring/types';
import { formatCount } from './numbers';
import { getTeamLabels } from './players';

/** "Hole 12", "Finished after 18 holes" or "Abandoned after 5 holes". */
export function describeLiveProgress({ status, currentHole, holes }: LiveSnapshot): string {
  if (status === 'inProgress') return `Hole ${currentHole}`;
  return `${status === 'finished' ? 'Finished' : 'Abandoned'} after ${formatCount(holes.length, 'hole')}`;
}

export function getLiveTeamLabels({ teams }: LiveSnapshot): Record<Team, string> {
  return getTeamLabels(mapFourBall([...teams.A, ...teams.B], (name) => ({ name })));
}
