import {
  getAllowances,
  getCourseHole,
  getHoleStrokes,
  HOLE_COUNT,
  mapFourBall,
  startRound,
  type Course,
  type FourBall,
  type Player,
  type Round,
} from '@backmarker/core';

export const DEMO_GROUP_CODE = 'DEMOGROUP1';

const SAMPLE_TIME = '2027-01-02T10:00:00.000Z';
const PARS = [4, 4, 3, 5, 4, 4, 3, 4, 5, 4, 3, 4, 5, 4, 4, 3, 5, 4];
const STROKE_INDEXES = [5, 11, 17, 3, 9, 1, 15, 7, 13, 6, 16, 2, 12, 8, 4, 18, 14, 10];

/** Net scores against par that give each hole result. */
const NET_TO_PAR: Partial<Record<string, FourBall<number>>> = {
  A: [-1, 1, 0, 1],
  B: [1, 1, 2, 0],
  H: [0, 1, 0, 0],
};

export function createSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createSamplePlayers(
  handicaps: FourBall<number>,
  names: FourBall<string> = ['Ann', 'Bob', 'Cal', 'Dee'],
): FourBall<Player> {
  return mapFourBall(handicaps, (courseHandicap, index) => ({
    id: createSampleId(index + 1),
    name: names[index],
    courseHandicap,
    createdAt: SAMPLE_TIME,
  }));
}

export const DEMO_SETTINGS = {
  deviceId: createSampleId(200),
  displayName: 'Ann',
  groupCode: DEMO_GROUP_CODE,
  liveSharing: true,
};

export const SAMPLE_PLAYERS = createSamplePlayers([4, 10, 12, 20]);

export const SAMPLE_COURSE: Course = {
  id: createSampleId(10),
  name: 'Heath Links',
  holes: PARS.map((par, index) => ({ par, strokeIndex: Number(STROKE_INDEXES[index]) })),
};

/** A round with one saved hole per letter of `results`: `A`, `B`, or `H` for halved. */
export function createSampleRound(results: string, overrides: Partial<Round> = {}): Round {
  const setup = {
    course: SAMPLE_COURSE,
    players: SAMPLE_PLAYERS,
    mode: 'match' as const,
    stake: 10,
    pressTrigger: 2,
    ...overrides,
  };
  const round = startRound(setup, createSampleId(100), SAMPLE_TIME);
  const gross = Array.from(results, (result, index) => createSampleGross(round, index + 1, result));
  const ending = results.length === HOLE_COUNT && {
    status: 'finished' as const,
    finishedAt: SAMPLE_TIME,
  };
  return { ...round, gross, ...ending, ...overrides, players: round.players };
}

export function createSampleGross(round: Round, hole: number, result: string): FourBall<number> {
  const netToPar = NET_TO_PAR[result];
  if (!netToPar) throw new Error(`result must be A, B or H, got ${result}`);
  const { par, strokeIndex } = getCourseHole(round.course, hole);
  return mapFourBall(
    getAllowances(round.players),
    (allowance, index) => par + netToPar[index] + getHoleStrokes(allowance, strokeIndex),
  );
}
