import { expect, test } from 'vitest';

import { findDevelopmentSources } from './development-sources';

test.each([
  '/dev/preview/src/fakes/fake-billing.ts',
  '/apps/mobile/test/fake-health.ts',
  '/packages/core/src/grade/score.test.ts',
])('findDevelopmentSources reports %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test.each(['/apps/mobile/src/platform/device.ts', '/node_modules/library/dev/index.js'])(
  'findDevelopmentSources accepts %s',
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);
