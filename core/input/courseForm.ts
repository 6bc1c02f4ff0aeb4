import { z } from 'zod';
import { HOLE_COUNT } from '../scoring/types';
import { formatHoleList } from '../wording/numbers';
import { LIMITS, listIntegers } from './limits';
import { courseNameSchema } from './names';
import { createIntegerSchema } from './numbers';

const DEFAULT_PAR = 4;

/** A row of the course form; `strokeIndex` is `null` until it is chosen. */
export interface HoleInput {
  readonly par: number;
  readonly strokeIndex: number | null;
}

export interface StrokeIndexError {
  readonly type: 'repeated' | 'blank';
  readonly holes: readonly number[];
  readonly message: string;
}

/** Finds the holes whose stroke index is blank or repeated. */
export function findStrokeIndexErrors(holes: readonly HoleInput[]): StrokeIndexError[] {
  const findHoles = (strokeIndex: number | null): number[] =>
    holes.flatMap((hole, index) => (hole.strokeIndex === strokeIndex ? [index + 1] : []));

  const errors: StrokeIndexError[] = [];
  for (const strokeIndex of listIntegers(LIMITS.strokeIndex)) {
    const sharingHoles = findHoles(strokeIndex);
    if (sharingHoles.length > 1) {
      const message = `Stroke index ${strokeIndex} is repeated on ${formatHoleList(sharingHoles)}.`;
      errors.push({ type: 'repeated', holes: sharingHoles, message });
    }
  }
  const blankHoles = findHoles(null);
  if (blankHoles.length > 0) {
    const message = `Stroke index is missing on ${formatHoleList(blankHoles)}.`;
    errors.push({ type: 'blank', holes: blankHoles, message });
  }
  return errors;
}

const courseHoleSchema = z.object({
  par: createIntegerSchema(LIMITS.par),
  strokeIndex: createIntegerSchema(LIMITS.strokeIndex),
});

export const courseHolesSchema = z
  .array(z.object({ par: z.number(), strokeIndex: z.number().nullable() }))
  .length(HOLE_COUNT)
  .superRefine((holes, context) => {
    const messages = findStrokeIndexErrors(holes).map((error) => error.message);
    if (messages.length > 0) context.addIssue(messages.join(' '));
  })
  .pipe(z.array(courseHoleSchema));

export const courseFormSchema = z.object({ name: courseNameSchema, holes: courseHolesSchema });

export type CourseFormInput = z.input<typeof courseFormSchema>;
export type CourseDetails = z.output<typeof courseFormSchema>;

export function createCourseFormInput(course?: CourseDetails): CourseFormInput {
  if (course) return { name: course.name, holes: course.holes };
  const holes = Array.from({ length: HOLE_COUNT }, () => ({ par: DEFAULT_PAR, strokeIndex: null }));
  return { name: '', holes };
}

/**
 * The hole to fill in after `hole`: the next blank or repeated one, wrapping round. A repeat on an
 * incomplete card is a mistap, so the selection stays; on a complete card it is half of a swap.
 */
export function findNextHoleToFill(holes: readonly HoleInput[], hole: number): number {
  const invalidHoles = findStrokeIndexErrors(holes)
    .flatMap((error) => error.holes)
    .sort((a, b) => a - b);
  const isIncomplete = holes.some(({ strokeIndex }) => strokeIndex === null);
  if (isIncomplete && invalidHoles.includes(hole)) return hole;
  return invalidHoles.find((other) => other > hole) ?? invalidHoles[0] ?? hole;
}
