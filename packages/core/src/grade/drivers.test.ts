import { expect, test } from 'vitest';

import { buildTestSnapshot, type ConditionsOptions } from '../testing';
import { findDrivers } from './drivers';

function listDriverKinds(options: ConditionsOptions) {
  const { topAllergen, aqi, weather } = buildTestSnapshot(options);
  return findDrivers(topAllergen, aqi.overall, weather).map(({ kind }) => kind);
}

test('drivers are ordered by the points they cost', () => {
  expect(listDriverKinds({ upi: { grass: 1 }, aqi: 180, weather: { humidity: 85 } })).toEqual([
    'air',
    'pollen',
    'humidity',
  ]);
});

test('equal costs keep the order pollen, air, weather', () => {
  expect(listDriverKinds({ upi: { grass: 1 }, aqi: 100 }).slice(0, 2)).toEqual(['pollen', 'air']);
  expect(listDriverKinds({ upi: { grass: 1 }, aqi: 30, weather: { windKph: 30 } })).toEqual([
    'pollen',
    'air',
    'wind',
  ]);
});

test('neutral facts fill the remaining drivers', () => {
  expect(listDriverKinds({ upi: {}, aqi: 20 })).toEqual(['air', 'pollen', 'wind']);
});

test('a missing value is never a driver', () => {
  expect(listDriverKinds({ upi: null, aqi: null })).toEqual(['wind', 'humidity', 'storm']);
});
