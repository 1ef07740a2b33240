import type { LocalDate } from '../dates';
import { SYMPTOMS, type Feeling, type Symptom } from '../journal';
import { getSelectedUpi, MAX_UPI } from '../pollen';
import type { ReportDay } from './build-report';

export type FeelingCounts = Record<Feeling | 'total', number>;

export interface RoutineTotal {
  name: string;
  dayCount: number;
  doseCount: number;
}

export function countFeelings(days: ReportDay[]): FeelingCounts {
  const counts = { good: 0, okay: 0, rough: 0, total: 0 };
  for (const { checkIn } of days) {
    if (!checkIn) continue;
    counts[checkIn.feeling] += 1;
    counts.total += 1;
  }
  return counts;
}

/** The highest UPI of the allergens that were selected on that day. Null when missing or estimated. */
export function getReportedUpi({ snapshot }: ReportDay): number | null {
  return snapshot && !snapshot.estimated ? getSelectedUpi(snapshot, snapshot.allergens) : null;
}

/** Indexed by `getReportedUpi`. */
export function countFeelingsByUpi(days: ReportDay[]): FeelingCounts[] {
  return Array.from({ length: MAX_UPI + 1 }, (_, upi) =>
    countFeelings(days.filter((day) => getReportedUpi(day) === upi)),
  );
}

/** Most frequent first. */
export function countSymptoms(days: ReportDay[]): { symptom: Symptom; dayCount: number }[] {
  return SYMPTOMS.map((symptom) => ({
    symptom,
    dayCount: days.filter((day) => day.checkIn?.symptoms.includes(symptom)).length,
  })).sort((a, b) => b.dayCount - a.dayCount);
}

/** One total per item that has a dose, most doses first. */
export function computeRoutineTotals(days: ReportDay[]): RoutineTotal[] {
  const totalsByItemId = new Map<string, { name: string; dates: LocalDate[] }>();
  for (const { itemId, name, localDate } of days.flatMap((day) => day.doses)) {
    const total = totalsByItemId.get(itemId) ?? { name, dates: [] };
    total.dates.push(localDate);
    totalsByItemId.set(itemId, total);
  }
  return [...totalsByItemId.values()]
    .map(({ name, dates }) => ({ name, dayCount: new Set(dates).size, doseCount: dates.length }))
    .sort((a, b) => b.doseCount - a.doseCount);
}
