import { useCallback } from 'react';

import type { SqliteConnection } from '../../platform/storage';
import { readInsights } from '../../services/insights/read-insights';
import { useJournalQuery } from '../use-journal-query';
import { useSetting } from '../use-settings';

/** Computed again after each journal write and each change of allergens. */
export function useInsights() {
  const allergens = useSetting('allergens');
  return useJournalQuery(
    useCallback((sql: SqliteConnection) => readInsights(sql, allergens), [allergens]),
  );
}
