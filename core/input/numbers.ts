import { z } from 'zod';
import type { IntegerRange } from './limits';

const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;

export function createIntegerSchema({ min, max }: IntegerRange): z.ZodInt {
  return z.int().min(min).max(max);
}

/** Folds full-width digits, dash variants and spacing into the form `[+-]digits`. */
function normalizeNumberText(text: string): string {
  return text
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .trim()
    .replace(/^[\u2010-\u2015\u2212]/, '-')
    .replace(/^([+-])\s+/, '$1');
}

/** Accepts the text of a whole number and outputs it normalized, with its typed sign. */
export function createIntegerTextSchema(messages: {
  blank: string;
  notInteger: string;
}): z.ZodString {
  return z
    .string()
    .overwrite(normalizeNumberText)
    .min(1, { error: messages.blank, abort: true })
    .regex(/^[+-]?\d+$/, { error: messages.notInteger, abort: true });
}

export function getTypedSign(text: string): '+' | '-' | null {
  const firstCharacter = normalizeNumberText(text).charAt(0);
  return firstCharacter === '+' || firstCharacter === '-' ? firstCharacter : null;
}
