import { MIN_PATTERN_UPI, type CheckInDay } from '@catkin/core/insights';
import { FEELINGS } from '@catkin/core/journal';
import { pollenLevelsSchema, type Allergen } from '@catkin/core/pollen';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { jsonColumnSchema, selectRows } from '../journal/rows';

const rowSchema = z.object({
  feeling: z.enum(FEELINGS),
  levels: jsonColumnSchema.pipe(pollenLevelsSchema).nullable(),
});

const SELECT_CHECK_IN_DAYS = `
  SELECT feeling, CASE WHEN snapshot_json IS NOT NULL THEN json_object(
    'estimated', snapshot_json -> 'estimated',
    'byType', snapshot_json -> 'byType',
    'pollen', json((
      SELECT json_group_array(json(pollen.value)) FROM json_each(snapshot_json, '$.pollen') AS pollen
      WHERE pollen.value ->> 'plant' IN (SELECT value FROM json_each(?))
        OR (pollen.value ->> 'upi' >= ? AND pollen.value ->> 'plant' IS NOT NULL)
    ))
  ) END AS levels
  FROM check_ins LEFT JOIN snapshots USING (local_date)
  WHERE deleted_at IS NULL`;

/**
 * Every check-in with the pollen that `computeInsights` reads for `allergens`: the types, the selected
 * plants and the elevated plants. SQLite drops the rest of each snapshot off the JavaScript thread.
 */
export function listCheckInDays(
  sql: SqliteConnection,
  allergens: readonly Allergen[],
): Promise<CheckInDay[]> {
  return selectRows(sql, rowSchema, SELECT_CHECK_IN_DAYS, [
    JSON.stringify(allergens),
    MIN_PATTERN_UPI,
  ]);
}
