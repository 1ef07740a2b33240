import { routineItemSchema, type RoutineItem } from '@catkin/core/journal';
import { z } from 'zod';

import type { SqliteConnection } from '../../platform/storage';
import { selectRows, upsertRows } from './rows';

const rowSchema = routineItemSchema.extend({ archived: z.literal([0, 1]).transform(Boolean) });

/** In the user's order. Archived items are included, because their entries still name them. */
export function listRoutineItems(sql: SqliteConnection): Promise<RoutineItem[]> {
  return selectRows(
    sql,
    rowSchema,
    `SELECT id, name, unit, sort_order AS "order", archived, updated_at AS updatedAt
     FROM routine_items ORDER BY sort_order, id`,
  );
}

export async function upsertRoutineItems(
  sql: SqliteConnection,
  items: readonly RoutineItem[],
): Promise<void> {
  const validItems = z.array(routineItemSchema).parse(items);
  return upsertRows(sql, 'routine_items', validItems, (item) => ({
    id: item.id,
    name: item.name,
    unit: item.unit,
    sort_order: item.order,
    archived: Number(item.archived),
    updated_at: item.updatedAt,
  }));
}
