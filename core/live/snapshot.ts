import type { Round } from '../round/schema';
import { getCurrentHole } from '../round/transitions';
import { scoreRound } from '../scoring/scoreRound';
import { getTeamValues, mapFourBall } from '../scoring/teams';
import type { LiveSnapshot } from './schema';

export type SnapshotMetadata = Pick<
  LiveSnapshot,
  'groupCode' | 'ownerDeviceId' | 'ownerName' | 'updatedAt'
>;

/** Fields are copied one by one: this function defines everything that leaves the phone. */
export function buildLiveSnapshot(round: Round, metadata: SnapshotMetadata): LiveSnapshot {
  const { holes, bets } = scoreRound(round);
  const names = mapFourBall(round.players, (player) => player.name);
  return {
    roundId: round.id,
    groupCode: metadata.groupCode,
    ownerDeviceId: metadata.ownerDeviceId,
    ownerName: metadata.ownerName,
    courseName: round.course.name,
    teams: { A: getTeamValues(names, 'A'), B: getTeamValues(names, 'B') },
    currentHole: getCurrentHole(round),
    holes: holes.map(({ hole, winner }) => ({ hole, winner })),
    bets: bets.map(({ competition, kind, startHole, holesUpA, result }) => ({
      competition,
      kind,
      startHole,
      holesUpA,
      result,
    })),
    status: round.status,
    updatedAt: metadata.updatedAt,
  };
}
