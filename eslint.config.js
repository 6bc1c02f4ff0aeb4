import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', 'e2e/**'];

/** Forbids the source files of `workspace` to import any module that matches `regex`. */
function restrictImports(workspace, regex, message) {
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  { files: ['mobile/**', 'dev/{app,demo}/**'], extends: [expoConfig] },
  typescript.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNullish: false }],
    },
  },

  // Imports run one way: dev → mobile, backend → core.
  restrictImports('mobile', '(^|/)(dev|backend)(/|$)', 'mobile/ may import only core/.'),
  restrictImports('backend', '(^|/)(dev|mobile)(/|$)', 'backend/ may import only core/.'),
  restrictImports('core', '^(?!\\.|zod$)|/(dev|mobile|backend)/', 'core/ may import only zod.'),
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Date', 'performance', 'crypto', 'fetch', 'process', 'console', 'setTimeout'].map(
          (name) => ({ name, message: 'core/ is pure: pass the value in as a parameter.' }),
        ),
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
);
