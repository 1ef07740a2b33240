import { expect, test } from 'vitest';

import { AUSTIN } from '../testing';
import { buildLocation, hasMoved, roundCoordinate } from './location';

test.each([
  [30.267153, 30.27],
  [-97.743057, -97.74],
  [-0.004, 0],
])('roundCoordinate rounds %d to %d', (degrees, expected) => {
  expect(roundCoordinate(degrees)).toBe(expected);
});

test.each([
  [{ lat: 30.29 }, false],
  [{ lat: 30.37 }, true],
  [{ timezone: 'America/Denver' }, true],
])('hasMoved from Austin to %o is %s', (change, expected) => {
  expect(hasMoved(buildLocation(AUSTIN), buildLocation({ ...AUSTIN, ...change }))).toBe(expected);
});
