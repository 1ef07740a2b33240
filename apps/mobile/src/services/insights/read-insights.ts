import { computeInsights, type Insights } from '@catkin/core/insights';
import type { Allergen } from '@catkin/core/pollen';

import { listCheckInDays } from '../../db/insights/check-in-days';
import type { SqliteConnection } from '../../platform/storage';

export async function readInsights(
  sql: SqliteConnection,
  allergens: readonly Allergen[],
): Promise<Insights> {
  return computeInsights(await listCheckInDays(sql), allergens);
}
