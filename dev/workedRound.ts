import {
  courseHolesSchema,
  createFourBallSchema,
  getPlayerTeam,
  mapFourBall,
  PLAYER_INDEXES,
  playerSchema,
  roundSchema,
  scoreRound,
  type Bet,
  type FourBall,
  type RoundInput,
  type Team,
} from '@backmarker/core';
import { z } from 'zod';

const lineSchema = roundSchema
  .pick({
    mode: true,
    stake: true,
    pressTrigger: true,
    status: true,
    gross: true,
    finalPress: true,
  })
  .extend({
    handicaps: createFourBallSchema(playerSchema.shape.courseHandicap),
    par: z.array(z.number()),
    strokeIndex: z.array(z.number()),
  });

export interface ReplayResult {
  strokes: FourBall<number>;
  /** A letter per saved hole: `A`, `B`, or `H` for halved. */
  holes: string;
  bets: Omit<Bet, 'pressedBy'>[];
  pressOffer: Team | null;
  finalPressFlagged: boolean;
  settlement: FourBall<number>;
}

/** Parses one JSON line in the format that docs/development.md describes. */
export function parseWorkedRound(line: string): RoundInput {
  const { handicaps, par, strokeIndex, ...fields } = lineSchema.parse(JSON.parse(line));
  const holes = courseHolesSchema.parse(
    par.map((holePar, index) => ({ par: holePar, strokeIndex: strokeIndex[index] ?? null })),
  );
  const players = mapFourBall(handicaps, (courseHandicap) => ({ courseHandicap }));
  return { ...fields, course: { holes }, players };
}

export function replayRound(round: RoundInput): ReplayResult {
  const { allowances, holes, bets, pressOffer, finalPressFlagged, settlement } = scoreRound(round);
  return {
    strokes: allowances,
    holes: holes.map(({ winner }) => (winner === 'halved' ? 'H' : winner)).join(''),
    bets: bets.map(({ competition, kind, startHole, endHole, multiplier, holesUpA, result }) => ({
      competition,
      kind,
      startHole,
      endHole,
      multiplier,
      holesUpA,
      result,
    })),
    pressOffer,
    finalPressFlagged,
    settlement: mapFourBall(
      PLAYER_INDEXES,
      (playerIndex) => settlement[getPlayerTeam(playerIndex)],
    ),
  };
}
