import type { CheckInDay } from '@catkin/core/insights';
import { FEELINGS } from '@catkin/core/journal';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { pollenLevelsColumnSchema } from '../journal/pollen-levels-column';
import { selectRows } from '../journal/rows';

const rowSchema = z.object({
  feeling: z.enum(FEELINGS),
  levels: pollenLevelsColumnSchema.nullable(),
});

export function listCheckInDays(sql: SqliteConnection): Promise<CheckInDay[]> {
  return selectRows(
    sql,
    rowSchema,
    `SELECT feeling, levels_json AS levels
     FROM check_ins LEFT JOIN snapshots INDEXED BY snapshot_levels USING (local_date)
     WHERE deleted_at IS NULL`,
  );
}
