import { addDays, type LocalDate } from '../dates';

export const EXPORT_PERIODS = ['30', '90', 'all'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

/** Both dates are included. */
export interface ExportRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/**
 * A number of days ends `today`. `all` spans `today` and `loggedDates`, which are in ascending
 * order and can pass `today` when the user has travelled west.
 */
export function getExportRange(
  period: ExportPeriod,
  today: LocalDate,
  loggedDates: readonly LocalDate[],
): ExportRange {
  if (period !== 'all') return { startDate: addDays(today, 1 - Number(period)), endDate: today };
  const startDate = loggedDates[0] ?? today;
  const endDate = loggedDates.at(-1) ?? today;
  return {
    startDate: startDate < today ? startDate : today,
    endDate: endDate > today ? endDate : today,
  };
}
