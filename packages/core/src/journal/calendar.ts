import {
  addDays,
  addMonths,
  getMonthStartDate,
  getWeekdayIndex,
  listDates,
  type LocalDate,
} from '../dates';

const DAYS_PER_WEEK = 7;

/** The first and last date of the month that contains `localDate`. */
export function getMonthRange(localDate: LocalDate) {
  const startDate = getMonthStartDate(localDate);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** The month of `localDate` as rows from Sunday to Saturday, padded with null. */
export function listMonthWeeks(localDate: LocalDate): (LocalDate | null)[][] {
  const { startDate, endDate } = getMonthRange(localDate);
  const dates = listDates(startDate, endDate);
  const offset = getWeekdayIndex(startDate);
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}
