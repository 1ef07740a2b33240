import { expect, test } from 'vitest';

import { createCityIndex, type CityRecord } from './create-city-index';
import { searchCities } from './search-cities';

function buildRecord(name: string, stateCode: string, stateName: string): CityRecord {
  const country = { countryCode: 'US', countryName: 'United States', countryAliases: [] };
  return {
    name,
    nameAliases: [],
    stateCode,
    stateName,
    ...country,
    lat: 0,
    lon: 0,
    timezone: 'UTC',
  };
}

const index = createCityIndex([
  buildRecord('New York', 'NY', 'New York'),
  buildRecord('Yorktown', 'VA', 'Virginia'),
  buildRecord('York', 'MS', 'Mississippi'),
  buildRecord('York', 'MI', 'Michigan'),
  buildRecord('Walla Walla', 'WA', 'Washington'),
]);

function searchStateCodes(query: string, limit = 10): (string | null)[] {
  return searchCities(index, query, limit).map((city) => city.stateCode);
}

test('searchCities ranks exact names, then prefixes, then later words', () => {
  expect(searchStateCodes('york')).toEqual(['MS', 'MI', 'VA', 'NY']);
});

test('searchCities ranks an exact state code above a state name prefix', () => {
  expect(searchStateCodes('york mi')).toEqual(['MI', 'MS']);
});

test('searchCities returns a city once when several of its words match', () => {
  expect(searchStateCodes('walla')).toEqual(['WA']);
});

test('searchCities returns at most limit cities', () => {
  expect(searchStateCodes('york', 2)).toEqual(['MS', 'MI']);
});
