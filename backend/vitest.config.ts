import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'backend',
    include: ['tests/**/*.test.ts'],
    globalSetup: ['tests/support/globalSetup.ts'],
    // No test asserts on speed, so these only need to end a hung test on a loaded machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
