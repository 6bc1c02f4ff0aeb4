import { z } from 'zod';

const CONTROL_CHARACTERS = /\p{Cc}+/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
/** Directional overrides, often pasted from contacts, would reorder the figures after a name. */
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const VISIBLE_CHARACTER = /[^\s\u00AD\u200B-\u200F\u2060]/;

function sanitizeName(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(LONE_SURROGATE, '\uFFFD')
    .replace(BIDI_CONTROLS, '')
    .trim();
}

/** `maxLength` counts code points, so that an emoji is one character rather than two. */
function createNameSchema(maxLength: number, blankMessage: string): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeName)
    .regex(VISIBLE_CHARACTER, blankMessage)
    .refine(
      (name) => Array.from(name).length <= maxLength,
      `That name is too long. Use ${maxLength} characters or fewer.`,
    );
}

export const playerNameSchema = createNameSchema(30, 'Enter the player’s name.');
export const courseNameSchema = createNameSchema(60, 'Enter the course’s name.');
export const displayNameSchema = createNameSchema(30, 'Enter a display name.');
