import { expect, test } from 'vitest';

import { addDays, countDaysBetween, listDates } from './local-date';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('listDates lists each date once across a clock change', () => {
  expect(listDates('2027-03-13', '2027-03-15')).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
});
