import { expect, test } from 'vitest';

import { getAqiScalePosition } from './aqi-scale';

test.each([
  [0, 0],
  [75, 1.5],
  [250, 4.5],
  [400, 5.5],
  [649, 6],
])('getAqiScalePosition puts AQI %d at band offset %d', (aqi, bandOffset) => {
  expect(getAqiScalePosition(aqi)).toBeCloseTo(bandOffset / 6);
});
