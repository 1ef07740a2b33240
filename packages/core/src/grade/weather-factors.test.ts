import { expect, test } from 'vitest';

import { CALM_WEATHER } from '../testing';
import { computeWeatherPenalty } from './weather-factors';

test.each([
  [{ humidity: 80 }, 0],
  [{ humidity: 81 }, 15],
  [{ windKph: 25 }, 0],
  [{ windKph: 26 }, 15],
  [{ stormProb: 39 }, 0],
  [{ stormProb: 40 }, 20],
  [{ pressureChange24hHpa: 1024.4 - 1018.4 }, 0],
  [{ pressureChange24hHpa: 7 }, 10],
  [{ pressureChange24hHpa: -6.1 }, 10],
  [{ humidity: 90, windKph: 40, stormProb: 60, pressureChange24hHpa: -8 }, 60],
  [{ stormProb: null, pressureChange24hHpa: null }, 0],
  [{ humidity: null }, null],
  [{ windKph: null }, null],
])('the penalty of %o is %s', (weather, expected) => {
  expect(computeWeatherPenalty({ ...CALM_WEATHER, ...weather })).toBe(expected);
});
