// A transition that the rules do not allow returns the same `round` object, so repeating one is safe.
import { scoreRound } from '../scoring/scoreRound';
import { mapFourBall } from '../scoring/teams';
import { HOLE_COUNT, type FourBall, type RoundInput, type RoundStatus } from '../scoring/types';
import type { Round, RoundSetup } from './schema';

export type EndStatus = Exclude<RoundStatus, 'inProgress'>;

/** The first unsaved hole, at most 18. */
export function getCurrentHole(round: RoundInput): number {
  return Math.min(round.gross.length + 1, HOLE_COUNT);
}

export function startRound(setup: RoundSetup, id: string, startedAt: string): Round {
  return {
    id,
    course: setup.course,
    players: mapFourBall(setup.players, (player) => ({
      id: player.id,
      name: player.name,
      courseHandicap: player.courseHandicap,
    })),
    mode: setup.mode,
    stake: setup.stake,
    pressTrigger: setup.pressTrigger,
    gross: [],
    finalPress: null,
    status: 'inProgress',
    startedAt,
    finishedAt: null,
  };
}

/** Saves `hole` if it is the first unsaved one and no press offer waits. Hole 18 ends the round. */
export function saveHole(
  round: Round,
  hole: number,
  gross: FourBall<number>,
  savedAt: string,
): Round {
  const isNextHole = round.status === 'inProgress' && hole === round.gross.length + 1;
  if (!isNextHole || scoreRound(round).pressOffer) return round;
  const savedRound = { ...round, gross: [...round.gross, gross] };
  return hole === HOLE_COUNT ? endRound(savedRound, 'finished', savedAt) : savedRound;
}

/** Replaces the scores of a saved hole. The status, dates and press answer stay as they are. */
export function correctHole(round: Round, hole: number, gross: FourBall<number>): Round {
  if (!round.gross[hole - 1]) return round;
  return {
    ...round,
    gross: round.gross.map((saved, index) => (index === hole - 1 ? gross : saved)),
  };
}

/** Records `count` extra matches for the team that has the offer; 0 declines it. */
export function answerPressOffer(round: Round, count: number): Round {
  const team = scoreRound(round).pressOffer;
  return team ? { ...round, finalPress: { team, count } } : round;
}

export function endRound(round: Round, status: EndStatus, finishedAt: string): Round {
  return round.status === 'inProgress' ? { ...round, status, finishedAt } : round;
}
