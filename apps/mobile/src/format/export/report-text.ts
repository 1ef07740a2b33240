import { formatLocalDate } from '@catkin/core/dates';
import type { ExportRange, ReportDose, RoutineTotal } from '@catkin/core/export';
import type { Symptom } from '@catkin/core/journal';

import { AIR_AND_WEATHER_CREDIT, POLLEN_CREDIT, SYMPTOM_LABELS, WELLNESS_NOTICE } from '../labels';
import { formatCount } from '../text';

export const REPORT_NOTICE = `${POLLEN_CREDIT}. ${AIR_AND_WEATHER_CREDIT}. ${WELLNESS_NOTICE}`;

/** "Mar 15 – Apr 13, 2027" or "Dec 20, 2026 – Jan 18, 2027". */
export function formatExportRange({ startDate, endDate }: ExportRange): string {
  const endText = formatLocalDate(endDate, 'MMM D, YYYY');
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatLocalDate(startDate, isSameYear ? 'MMM D' : 'MMM D, YYYY')} – ${endText}`;
}

/** "9 of 30 days" */
export function formatDayShare(count: number, dayCount: number): string {
  return `${count} of ${formatCount(dayCount, 'day')}`;
}

/** "9 of 30 days, 12 doses" */
export function formatRoutineTotal(total: RoutineTotal, dayCount: number): string {
  return `${formatDayShare(total.dayCount, dayCount)}, ${formatCount(total.doseCount, 'dose')}`;
}

/** "Antihistamine 10 mg", or the name alone for a dose without an amount. */
export function formatDose({ name, amount, unit }: ReportDose): string {
  return amount === null ? name : `${name} ${amount} ${unit ?? ''}`.trim();
}

/** "Nose, Eyes" */
export function formatSymptoms(symptoms: readonly Symptom[]): string {
  return symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ');
}
