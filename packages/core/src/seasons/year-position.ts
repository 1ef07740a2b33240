import { addMonths, countDaysBetween, getMonthStartDate, type LocalDate } from '../dates';
import { getMonth, type Season } from './typical-seasons';

export const MONTH_COUNT = 12;

/** Positions are in [0, 1], on a calendar year whose months all have the same length. */
interface YearSpan {
  start: number;
  end: number;
}

/** The position of `localDate` in its year, in [0, 1). */
export function getYearPosition(localDate: LocalDate): number {
  const startDate = getMonthStartDate(localDate);
  const monthDayCount = countDaysBetween(startDate, addMonths(startDate, 1));
  const monthFraction = countDaysBetween(startDate, localDate) / monthDayCount;
  return (getMonth(localDate) - 1 + monthFraction) / MONTH_COUNT;
}

/** One span, or two when the season crosses New Year. */
export function listSeasonSpans([startMonth, endMonth]: Season): YearSpan[] {
  const start = (startMonth - 1) / MONTH_COUNT;
  const end = endMonth / MONTH_COUNT;
  if (startMonth <= endMonth) return [{ start, end }];
  return [
    { start: 0, end },
    { start, end: 1 },
  ];
}
