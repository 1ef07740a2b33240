import type { AirQuality } from '@catkin/mobile/src/api/generated/schemas';

import type { AirSample } from '../model/types';

/** The concentration in µg/m³ at which each gas reaches a sub-index of 50. */
const GAS_LIMITS = { o3: 106, no2: 100, so2: 92, co: 5040 };

const EMPTY_VALUES = { pm25: null, o3: null, no2: null, so2: null, co: null };

/** Approximates the server's AQI over the range of the fake data, without time averaging. */
export function buildAirQuality(sample: AirSample | undefined): AirQuality {
  if (sample === undefined) return { overall: null, ...EMPTY_VALUES, subAqi: EMPTY_VALUES };

  const computeGasIndex = (gas: keyof typeof GAS_LIMITS) =>
    Math.round((50 * sample[gas]) / GAS_LIMITS[gas]);
  const subAqi = {
    pm25: Math.round(computePm25Index(sample.pm25)),
    o3: computeGasIndex('o3'),
    no2: computeGasIndex('no2'),
    so2: computeGasIndex('so2'),
    co: computeGasIndex('co'),
  };
  return { overall: Math.max(...Object.values(subAqi)), ...sample, subAqi };
}

function computePm25Index(pm25: number): number {
  if (pm25 <= 9) return (50 * pm25) / 9;
  if (pm25 <= 35.4) return 51 + (49 * (pm25 - 9.1)) / 26.3;
  if (pm25 <= 55.4) return 101 + (49 * (pm25 - 35.5)) / 19.9;
  return 151 + (49 * (pm25 - 55.5)) / 69.9;
}
