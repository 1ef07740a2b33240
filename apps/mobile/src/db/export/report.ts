import type { LocalDate } from '@catkin/core/dates';
import { buildReport, getExportRange, type ExportPeriod, type Report } from '@catkin/core/export';

import type { SqliteConnection } from '../../platform/storage';
import { listCheckIns } from '../journal/check-ins';
import { listRoutineEntries } from '../journal/routine-entries';
import { listRoutineItems } from '../journal/routine-items';
import { listSnapshots } from '../journal/snapshots';
import { listLoggedDates } from './logged-dates';

export async function readReport(
  sql: SqliteConnection,
  period: ExportPeriod,
  today: LocalDate,
): Promise<Report> {
  const range = getExportRange(period, today, await listLoggedDates(sql));
  const source = {
    checkIns: await listCheckIns(sql, range),
    snapshots: await listSnapshots(sql, range),
    routineItems: await listRoutineItems(sql),
    routineEntries: await listRoutineEntries(sql, range),
  };
  return buildReport(source, range);
}
