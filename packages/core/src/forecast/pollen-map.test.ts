import { expect, test } from 'vitest';

import { TEST_NOW_MS } from '../testing';
import { groupStatesByValue, selectMapLayer, type PollenMap } from './pollen-map';

const MAP: PollenMap = {
  date: '2027-04-13',
  states: [
    { code: 'AK', upi: null },
    { code: 'ME', upi: 0 },
    { code: 'TX', upi: 4 },
  ],
};
const STATES = [{ code: 'AK' }, { code: 'ME' }, { code: 'TX' }];

test.each([
  ['2027-04-13T15:00Z', 'America/Chicago', 'current'],
  ['2027-04-13T02:00Z', 'America/Chicago', 'current'],
  ['2027-04-14T03:00Z', 'America/Chicago', 'current'],
  ['2027-04-13T22:00Z', 'Asia/Tokyo', 'current'],
  ['2027-04-14T05:00Z', 'America/Chicago', 'stale'],
  ['2027-04-15T15:00Z', 'America/Chicago', 'stale'],
  ['2027-04-16T15:00Z', 'America/Chicago', 'typical'],
])('at %s in %s the map of April 13 is %s', (timestamp, timezone, kind) => {
  expect(selectMapLayer(MAP, 'grass', Date.parse(timestamp), timezone).kind).toBe(kind);
});

test('a map without any value gives typical seasons', () => {
  const map = { ...MAP, states: [{ code: 'TX', upi: null }] };

  expect(selectMapLayer(map, 'grass', TEST_NOW_MS, 'UTC').kind).toBe('typical');
});

test('groupStatesByValue keeps 0 apart from a missing value', () => {
  const layer = selectMapLayer(MAP, 'grass', TEST_NOW_MS, 'UTC');

  expect(groupStatesByValue(layer, STATES)).toEqual([
    { value: 4, states: [{ code: 'TX' }] },
    { value: 0, states: [{ code: 'ME' }] },
    { value: null, states: [{ code: 'AK' }] },
  ]);
});

test('typical seasons in January include one that began in December', () => {
  const layer = selectMapLayer(undefined, 'tree', Date.parse('2027-01-10T12:00Z'), 'UTC');

  expect(groupStatesByValue(layer, STATES)).toEqual([
    { value: 'inSeason', states: [{ code: 'TX' }] },
    { value: 'outOfSeason', states: [{ code: 'ME' }] },
    { value: null, states: [{ code: 'AK' }] },
  ]);
});
