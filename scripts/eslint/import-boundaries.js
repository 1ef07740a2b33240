const MOBILE = './apps/mobile';
const SOURCE = `${MOBILE}/src`;

/** The app's layers, highest first. A directory may import its own layer and lower ones. */
const LAYERS = [
  ['../app'],
  ['components', 'hooks'],
  ['store', 'services', 'widgets'],
  ['db', 'api', 'platform'],
  ['format', 'constants', 'data'],
].map((directories) => directories.map((directory) => `${SOURCE}/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  // src/format maps ApiError to display text.
  except: ['./api-error.ts'],
  message:
    'Imports point down: app, components and hooks, store and services, db and api and platform.',
}));

const developmentZone = {
  target: ['./apps', './packages'],
  from: ['./dev', './e2e', './scripts', `${MOBILE}/test`],
  message: 'Production code must not import dev or test code.',
};

const coreZone = {
  target: './packages',
  from: './apps',
  message: 'packages/core must not import an app.',
};

const adapterZone = {
  target: MOBILE,
  from: `${SOURCE}/platform/adapters`,
  message: 'Only the production entry imports real adapters. Use the injected Services.',
};

export const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'apps/mobile/test/**'];

export const importBoundaryConfigs = [
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, developmentZone, coreZone, adapterZone] },
      ],
    },
  },
  {
    // The production wiring is outside the layers: an adapter can render widgets and components.
    files: [
      'apps/mobile/index.ts',
      'apps/mobile/src/create-production-services.ts',
      'apps/mobile/src/platform/adapters/**',
    ],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [developmentZone] }] },
  },
];
