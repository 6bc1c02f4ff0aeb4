import { z } from 'zod';
import { groupCodeSchema } from '../input/groupCode';
import { courseNameSchema, displayNameSchema, playerNameSchema } from '../input/names';
import { createIntegerSchema } from '../input/numbers';
import {
  BET_KINDS,
  BET_RESULTS,
  COMPETITIONS,
  HOLE_COUNT,
  HOLE_WINNERS,
  ROUND_STATUSES,
} from '../scoring/types';

/** The server erases a round this long after its last upload. */
export const LIVE_RETENTION_MS = 24 * 60 * 60 * 1000;
/** The server sends a `heartbeat` event on every socket at this interval. */
export const HEARTBEAT_INTERVAL_MS = 10_000;

/** Halves + Match at trigger 1: a bet starts on every hole of each competition, plus the final press. */
const MAX_BET_COUNT = 2 * HOLE_COUNT + 1;

/** ISO 8601 allows any number of fractional digits, enough to overflow a NOTIFY payload. */
const MAX_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000000000+00:00'.length;

/** A round ID or device ID: any UUID-shaped string, normalized to lower case. */
export const liveIdSchema = z.guid().toLowerCase();

const holeNumberSchema = createIntegerSchema({ min: 1, max: HOLE_COUNT });
const teamNamesSchema = z.tuple([playerNameSchema, playerNameSchema]);

/** Strict at every level, so that no stake, handicap or gross score can be carried. */
export const liveSnapshotSchema = z.strictObject({
  roundId: liveIdSchema,
  groupCode: groupCodeSchema,
  ownerDeviceId: liveIdSchema,
  ownerName: displayNameSchema,
  courseName: courseNameSchema,
  teams: z.strictObject({ A: teamNamesSchema, B: teamNamesSchema }),
  currentHole: holeNumberSchema,
  holes: z
    .array(z.strictObject({ hole: holeNumberSchema, winner: z.enum(HOLE_WINNERS) }))
    .max(HOLE_COUNT),
  bets: z
    .array(
      z.strictObject({
        competition: z.enum(COMPETITIONS),
        kind: z.enum(BET_KINDS),
        startHole: holeNumberSchema,
        holesUpA: createIntegerSchema({ min: -HOLE_COUNT, max: HOLE_COUNT }),
        result: z.enum(BET_RESULTS),
      }),
    )
    .max(MAX_BET_COUNT),
  status: z.enum(ROUND_STATUSES),
  updatedAt: z.iso.datetime({ offset: true }).max(MAX_TIMESTAMP_LENGTH),
});

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snapshot'), snapshot: liveSnapshotSchema }),
  z.object({ type: z.literal('ended'), roundId: liveIdSchema }),
  z.object({ type: z.literal('heartbeat') }),
]);

export type LiveSnapshot = z.output<typeof liveSnapshotSchema>;
export type LiveEvent = z.output<typeof liveEventSchema>;
