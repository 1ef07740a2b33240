import type { DailySnapshot } from '../conditions';
import { listDates, type LocalDate } from '../dates';
import type { CheckIn, RoutineEntry, RoutineItem } from '../journal';
import type { ExportRange } from './report-period';

export interface ReportDose extends RoutineEntry {
  name: string;
}

export interface ReportDay {
  localDate: LocalDate;
  checkIn: CheckIn | null;
  /** Null when the date has no snapshot, or has neither a check-in nor a dose. */
  snapshot: DailySnapshot | null;
  doses: ReportDose[];
}

export interface Report extends ExportRange {
  /** One per date, oldest first. */
  days: ReportDay[];
}

/** Without deleted rows. `routineItems` includes archived items. */
export interface ReportSource {
  checkIns: CheckIn[];
  snapshots: DailySnapshot[];
  routineItems: RoutineItem[];
  routineEntries: RoutineEntry[];
}

function groupDosesByDate({ routineItems, routineEntries }: ReportSource) {
  const namesById = new Map(routineItems.map((item) => [item.id, item.name]));
  const dosesByDate = new Map<LocalDate, ReportDose[]>();
  for (const entry of routineEntries) {
    const name = namesById.get(entry.itemId);
    if (name === undefined) throw new Error(`routine item ${entry.itemId} does not exist`);
    const doses = dosesByDate.get(entry.localDate) ?? [];
    doses.push({ ...entry, name });
    dosesByDate.set(entry.localDate, doses);
  }
  return dosesByDate;
}

export function buildReport(source: ReportSource, range: ExportRange): Report {
  const checkInsByDate = new Map(source.checkIns.map((row) => [row.localDate, row]));
  const snapshotsByDate = new Map(source.snapshots.map((row) => [row.localDate, row]));
  const dosesByDate = groupDosesByDate(source);

  const days = listDates(range.startDate, range.endDate).map((localDate) => {
    const checkIn = checkInsByDate.get(localDate) ?? null;
    const doses = dosesByDate.get(localDate) ?? [];
    const snapshot = isLoggedDay({ checkIn, doses }) ? snapshotsByDate.get(localDate) : null;
    return { localDate, checkIn, snapshot: snapshot ?? null, doses };
  });
  return { ...range, days };
}

export function isLoggedDay({ checkIn, doses }: Pick<ReportDay, 'checkIn' | 'doses'>): boolean {
  return checkIn !== null || doses.length > 0;
}
