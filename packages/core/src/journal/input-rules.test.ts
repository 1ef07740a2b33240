import { expect, test } from 'vitest';

import { countCharacters, parseAmount } from './input-rules';

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  [' 10 ', 10],
  ['2.', 2],
  ['1,000', 1000],
  ['1,000.5', 1000.5],
  ['-1', -1],
])('parseAmount reads "%s" as %d', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', 'two', '1.2.3', '1e3', '0x10', 'Infinity', ',', '10 mg'])(
  'parseAmount returns null for "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('countCharacters counts a surrogate pair as one character', () => {
  expect(countCharacters('a🤧')).toBe(2);
});
