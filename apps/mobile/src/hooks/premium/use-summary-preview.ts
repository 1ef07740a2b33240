import { buildAiSummary } from '@catkin/core/ai';
import { useCallback } from 'react';

import type { SqliteConnection } from '../../platform/storage';
import { readHealthComparison } from '../../services/health/health-comparison';
import { useSnapshot } from '../use-conditions';
import { useJournalQuery } from '../use-journal-query';
import { useToday } from '../use-time';

/** The body that an AI request would have now. `summary` is null without fresh conditions. */
export function useSummaryPreview(includesHealth: boolean) {
  const snapshot = useSnapshot();
  const today = useToday();
  const queryHealth = useCallback(
    (sql: SqliteConnection) =>
      includesHealth ? readHealthComparison(sql, today) : Promise.resolve(null),
    [includesHealth, today],
  );
  const { data: health = null, status } = useJournalQuery(queryHealth);
  return {
    summary: snapshot && buildAiSummary(snapshot, health),
    isLoading: includesHealth && status === 'loading',
  };
}
