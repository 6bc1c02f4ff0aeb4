import { getFourBallStrokes } from './strokes';
import { getLeadingTeam, mapFourBall } from './teams';
import type { CourseHole, FourBall, HoleScore, HoleWinner, RoundInput } from './types';

export function getCourseHole(course: RoundInput['course'], hole: number): CourseHole {
  const courseHole = course.holes[hole - 1];
  if (!courseHole) throw new RangeError(`hole must be 1–${course.holes.length}, got ${hole}`);
  return courseHole;
}

/** Best ball: each team counts its lower net score, and the lower of those wins the hole. */
export function scoreHole(
  course: RoundInput['course'],
  allowances: FourBall<number>,
  hole: number,
  gross: FourBall<number>,
): HoleScore {
  const { strokeIndex } = getCourseHole(course, hole);
  const strokes = getFourBallStrokes(allowances, strokeIndex);
  const net = mapFourBall(gross, (score, playerIndex) => score - strokes[playerIndex]);
  const teamBest = { A: Math.min(net[0], net[1]), B: Math.min(net[2], net[3]) };
  const winner = getLeadingTeam(teamBest.B - teamBest.A) ?? 'halved';
  return { hole, gross, strokes, net, teamBest, winner };
}

/** Team A's lead over `startHole`–`endHole`, inclusive. Unsaved holes count for neither team. */
export function countHolesUpA(
  winners: readonly HoleWinner[],
  startHole: number,
  endHole: number,
): number {
  let holesUpA = 0;
  for (let hole = startHole; hole <= endHole; hole++) {
    if (winners[hole - 1] === 'A') holesUpA++;
    if (winners[hole - 1] === 'B') holesUpA--;
  }
  return holesUpA;
}
