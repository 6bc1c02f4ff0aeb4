import { z } from 'zod';
import { isInRange, LIMITS } from './limits';

const { min, max } = LIMITS.groupCodeLength;

export const groupCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]*$/, 'A group code has only the letters A–Z and digits.')
  .refine(
    (code) => isInRange(code.length, LIMITS.groupCodeLength),
    `A group code has ${min} to ${max} characters.`,
  )
  .toUpperCase();
