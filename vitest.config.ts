import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          testTimeout: 30_000,
          include: ['{core,dev}/tests/**/*.test.ts', 'mobile/tests/unit/**/*.test.ts'],
          setupFiles: ['core/tests/support/seed.ts'],
        },
      },
      'backend',
    ],
  },
});
