import type { KnipConfig } from 'knip';

export default {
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
    },
    'dev/fake-server': { entry: ['src/main.ts', '**/*.test.ts'] },
    'dev/preview': {},
    'packages/core': { entry: ['**/*.test.ts'], includeEntryExports: true },
  },
} satisfies KnipConfig;
