import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

import { importBoundaryConfigs, TEST_FILES } from './scripts/eslint/import-boundaries.js';
import { restrictionConfigs } from './scripts/eslint/restrictions.js';

export default defineConfig(
  globalIgnores([
    '**/{.expo,dist}/',
    '{coverage,playwright-report,test-results}/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/src/api/generated/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: [String.raw`\.(json|png|ttf)$`] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // A schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      'max-lines': ['error', 250],
    },
  },
  {
    // tsc reports these faults, and these rules parse every imported package to find them.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{apps/mobile/{app,src},packages/core/src,dev/*/src,scripts,e2e}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      // An async method without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // A jest.mock factory is hoisted above the imports, so it must use require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures call a function named `use` and destructure an empty object.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['apps/mobile/{*,plugins/**/*}.js', 'dev/*/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  importBoundaryConfigs,
  restrictionConfigs,
);
