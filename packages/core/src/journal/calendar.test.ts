import { expect, test } from 'vitest';

import { getMonthRange, listMonthWeeks } from './calendar';

test('getMonthRange ends a leap February on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('listMonthWeeks puts each date in its weekday column and pads both ends', () => {
  const weeks = listMonthWeeks('2027-04-13');

  expect(weeks[0]).toEqual([null, null, null, null, '2027-04-01', '2027-04-02', '2027-04-03']);
  expect(weeks.at(-1)?.slice(-2)).toEqual(['2027-04-30', null]);
});

test.each([
  ['2026-02-01', 4],
  ['2027-04-01', 5],
  ['2027-05-01', 6],
])('listMonthWeeks gives the month of %s %d rows', (localDate, expectedCount) => {
  expect(listMonthWeeks(localDate)).toHaveLength(expectedCount);
});
