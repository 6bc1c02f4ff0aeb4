import { expect, test } from 'vitest';
import { generateGroupCode } from '../../lib/live/groupCode';

test('a generated code has 10 letters and digits, none of them a look-alike', () => {
  let nextByte = 0;
  const getSequentialBytes = (byteCount: number) =>
    Uint8Array.from({ length: byteCount }, () => nextByte++);
  while (nextByte < 256) {
    const code = generateGroupCode(getSequentialBytes);
    expect(code).toMatch(/^[A-Z0-9]{10}$/);
    expect(code).not.toMatch(/[0O1IL5S8B2Z]/);
  }
});
