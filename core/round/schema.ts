import { z } from 'zod';
import { courseFormSchema } from '../input/courseForm';
import { LIMITS } from '../input/limits';
import { playerNameSchema } from '../input/names';
import { createIntegerSchema } from '../input/numbers';
import { HOLE_COUNT, MODES, ROUND_STATUSES, TEAMS } from '../scoring/types';

export function createFourBallSchema<T extends z.ZodType>(
  item: T,
): z.ZodReadonly<z.ZodTuple<[T, T, T, T], null>> {
  return z.tuple([item, item, item, item]).readonly();
}

export const grossSchema = createFourBallSchema(createIntegerSchema(LIMITS.gross));

const roundPlayerSchema = z.object({
  id: z.guid(),
  name: playerNameSchema,
  courseHandicap: createIntegerSchema(LIMITS.courseHandicap),
});

export const playerSchema = roundPlayerSchema.extend({ createdAt: z.iso.datetime() });

export const courseSchema = courseFormSchema.extend({ id: z.guid() });

/** `course` and `players` are copies, so editing or deleting the originals cannot change a round. */
export const roundSchema = z.object({
  id: z.guid(),
  course: courseSchema,
  players: createFourBallSchema(roundPlayerSchema),
  mode: z.enum(MODES),
  stake: createIntegerSchema(LIMITS.stake),
  pressTrigger: createIntegerSchema(LIMITS.pressTrigger),
  gross: z.array(grossSchema).max(HOLE_COUNT).readonly(),
  finalPress: z
    .object({ team: z.enum(TEAMS), count: createIntegerSchema(LIMITS.finalPressCount) })
    .nullable(),
  status: z.enum(ROUND_STATUSES),
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});

export type Player = z.output<typeof playerSchema>;
export type Course = z.output<typeof courseSchema>;
export type Round = Readonly<z.output<typeof roundSchema>>;

/** What is agreed on the first tee. */
export type RoundSetup = Pick<Round, 'course' | 'players' | 'mode' | 'stake' | 'pressTrigger'>;
