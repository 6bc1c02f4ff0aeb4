import { z } from 'zod';
import { isInRange, LIMITS } from './limits';
import { playerNameSchema } from './names';
import { createIntegerTextSchema, getTypedSign } from './numbers';

/** The handicap field's text, and the switch that stands in for a number pad's missing sign. */
export interface HandicapInput {
  readonly text: string;
  readonly isPlus: boolean;
}

/** Golfers write a handicap of −2 as "+2", so either typed sign means a plus handicap. */
export function isPlusHandicap({ text, isPlus }: HandicapInput): boolean {
  return isPlus || getTypedSign(text) !== null;
}

/** Sets the switch and removes any typed sign, which would override it. */
export function setPlusHandicap({ text }: HandicapInput, isPlus: boolean): HandicapInput {
  return { text: getTypedSign(text) ? text.trim().slice(1) : text, isPlus };
}

function parseHandicap(input: HandicapInput): number {
  const magnitude = Math.abs(Number(input.text));
  return isPlusHandicap(input) && magnitude > 0 ? -magnitude : magnitude;
}

const { min, max } = LIMITS.courseHandicap;

export const playerFormSchema = z.object({
  name: playerNameSchema,
  courseHandicap: z
    .object({
      text: createIntegerTextSchema({
        blank: 'Enter the course handicap. A scratch player’s is 0.',
        notInteger: 'Enter the course handicap as a whole number, such as 12.',
      }),
      isPlus: z.boolean(),
    })
    .transform(parseHandicap)
    .refine((handicap) => isInRange(handicap, LIMITS.courseHandicap), {
      error: `A course handicap runs from plus ${-min} (−${-min}) to ${max}.`,
      path: ['text'],
    }),
});

export type PlayerFormInput = z.input<typeof playerFormSchema>;
export type PlayerDetails = z.output<typeof playerFormSchema>;

export function createPlayerFormInput(player?: PlayerDetails): PlayerFormInput {
  if (!player) return { name: '', courseHandicap: { text: '', isPlus: false } };
  const { name, courseHandicap } = player;
  return {
    name,
    courseHandicap: { text: String(Math.abs(courseHandicap)), isPlus: courseHandicap < 0 },
  };
}
