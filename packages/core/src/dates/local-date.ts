import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD` in the location's time zone. Values sort chronologically as strings. */
export type LocalDate = string;

/** Formats `localDate` with a dayjs `pattern`. No time zone is involved. */
export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return dayjs.utc(localDate).format(pattern);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(localDate).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(localDate).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function getMonthStartDate(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 7)}-01`;
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** 0 is Sunday. */
export function getWeekdayIndex(localDate: LocalDate): number {
  return dayjs.utc(localDate).day();
}

/** Every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
