import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { selectRows } from '../journal/rows';

const rowSchema = z.object({ localDate: z.string() }).transform((row) => row.localDate);

/** The dates that have a check-in or a routine entry, oldest first. */
export function listLoggedDates(sql: SqliteConnection): Promise<string[]> {
  return selectRows(
    sql,
    rowSchema,
    `SELECT local_date AS localDate FROM check_ins WHERE deleted_at IS NULL
     UNION SELECT local_date FROM routine_entries WHERE deleted_at IS NULL
     ORDER BY localDate`,
  );
}
