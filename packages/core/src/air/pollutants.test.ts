import { expect, test } from 'vitest';

import { buildTestSnapshot } from '../testing';
import { convertConcentration, findLeadingPollutant } from './pollutants';

test.each([
  ['pm25', 7.2, 7.2, 'microgramsPerCubicMeter'],
  ['o3', 80.4, 41, 'ppb'],
  ['no2', 33.9, 18, 'ppb'],
  ['so2', 5.3, 2, 'ppb'],
  ['co', 350, 0.3, 'ppm'],
] as const)(
  'convertConcentration gives %s at %d µg/m³ as %d %s',
  (pollutant, input, value, unit) => {
    expect(convertConcentration(pollutant, input)).toMatchObject({ value, unit });
  },
);

test('convertConcentration truncates, so a value stays in the band of its sub-index', () => {
  expect(convertConcentration('o3', 54.9 * 1.96).value).toBe(54);
});

test('convertConcentration keeps a value that is exactly on a breakpoint', () => {
  expect(convertConcentration('no2', 101.52).value).toBe(54);
});

test('findLeadingPollutant returns the pollutant with the overall sub-index', () => {
  const { aqi } = buildTestSnapshot({ aqi: 40 });

  expect(findLeadingPollutant({ ...aqi, overall: 67, subAqi: { ...aqi.subAqi, o3: 67 } })).toBe(
    'o3',
  );
});

test.each([null, 0])('findLeadingPollutant returns null when the AQI is %s', (aqi) => {
  expect(findLeadingPollutant(buildTestSnapshot({ aqi }).aqi)).toBeNull();
});
