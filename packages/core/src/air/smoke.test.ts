import { expect, test } from 'vitest';

import { estimateSmokeLevel } from './smoke';

test.each([
  [0, 'low'],
  [35.4, 'low'],
  [35.49, 'low'],
  [35.5, 'moderate'],
  [55.4, 'moderate'],
  [55.5, 'high'],
  [null, null],
])('estimateSmokeLevel maps PM2.5 %s to %s', (pm25, expected) => {
  expect(estimateSmokeLevel(pm25)).toBe(expected);
});
