import type { KnipConfig } from 'knip';

export default {
  ignoreBinaries: ['expo', 'golangci-lint'],
  // The preview compiles the app's source and uses the app's dependencies.
  ignoreIssues: { 'dev/{baseline,preview}/**': ['unlisted'] },
  workspaces: {
    '.': {
      entry: ['scripts/bench/*.bench.ts'],
      project: ['*.{js,ts}', 'scripts/**', 'e2e/**'],
    },
    'apps/mobile': {
      entry: [
        'app/**/*.tsx',
        'plugins/**/*.{js,ts}',
        'test/native/**/*.test.ts',
        '**/*.{ios,android}.{ts,tsx}',
      ],
      ignore: ['src/api/generated/**'],
      // react-native-markdown-display imports it without declaring it.
      ignoreDependencies: ['punycode'],
    },
    'dev/fake-server': { entry: ['src/main.ts', '**/*.test.ts'] },
    'dev/baseline': { entry: ['app/*.tsx'] },
    'dev/preview': {},
    'packages/core': { entry: ['**/*.test.ts'], includeEntryExports: true },
  },
} satisfies KnipConfig;
