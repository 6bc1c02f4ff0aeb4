import { createRequire } from 'node:module';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.tsx'],
    moduleNameMapper: {
      // Under the `browser` export condition, uuid resolves to an ES module that Jest cannot load.
      '^uuid$': createRequire(import.meta.url).resolve('uuid'),
      // Metro uses the sources too. The worklets plugin misses gestures in the CommonJS build.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a cold run also waits for Babel to transform every route.
  testTimeout: 240_000,
};
