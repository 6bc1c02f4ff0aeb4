import type { AppServices } from '../services';

const CODE_LENGTH = 10;
/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';
/** Bytes from this value up would favour the start of the alphabet. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function generateGroupCode(getRandomBytes: AppServices['getRandomBytes']): string {
  let code = '';
  while (code.length < CODE_LENGTH) {
    for (const byte of getRandomBytes(CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) code += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return code;
}
