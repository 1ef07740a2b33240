import { TEST_FILES } from './import-boundaries.js';

const HERMES_MESSAGE = 'Hermes lacks this API or implements it on one platform only.';

/** Node and Chromium have all of these, so no test here would show the failure. */
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(\d)/i`;
const COLOR_MESSAGE = 'Use a color token from src/constants.';
const FONT_SIZE_MESSAGE = 'Use a typography token from src/constants.';

const LITERAL_STYLE_SELECTORS = [
  { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
  {
    selector: 'Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black)$/]',
    message: COLOR_MESSAGE,
  },
  { selector: 'Property[key.name="fontSize"] > Literal', message: FONT_SIZE_MESSAGE },
  {
    selector: 'JSXAttribute[name.name="fontSize"] > JSXExpressionContainer > Literal',
    message: FONT_SIZE_MESSAGE,
  },
];

const TIMEZONE_PLUGIN_PATTERN = {
  group: ['dayjs/**/timezone*'],
  message: 'This plugin gives wrong results on Hermes. Use @catkin/core/dates.',
};

const DEV_PACKAGE_PATTERN = {
  group: ['@catkin/preview', '@catkin/fake-server'],
  message: 'Production code must not import dev code.',
};

export const restrictionConfigs = [
  {
    rules: { 'no-restricted-imports': ['error', { patterns: [TIMEZONE_PLUGIN_PATTERN] }] },
  },
  {
    files: ['apps/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TIMEZONE_PLUGIN_PATTERN, DEV_PACKAGE_PATTERN] },
      ],
    },
  },
  {
    files: ['packages/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            TIMEZONE_PLUGIN_PATTERN,
            DEV_PACKAGE_PATTERN,
            { group: ['react*', 'expo*', 'node:*'], message: 'packages/core has no React or I/O.' },
          ],
        },
      ],
    },
    ignores: TEST_FILES,
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/core/**', 'dev/preview/**'],
    ignores: [...TEST_FILES, 'apps/mobile/plugins/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behavior belongs in dev/preview.' },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/constants/**'],
    rules: { 'no-restricted-syntax': ['error', ...LITERAL_STYLE_SELECTORS] },
  },
];
