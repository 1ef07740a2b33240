import type { ReadingKind } from '@catkin/core/ai';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { listReadings } from '../../db/premium/readings';
import type { SqliteConnection } from '../../platform/storage';
import { requestReading } from '../../services/ai/request-reading';
import { useApp } from '../use-app';
import { useJournalQuery } from '../use-journal-query';
import { useToday } from '../use-time';

/** Today's readings of `kind`, newest first, and the state of its request. */
export function useReadings(kind: ReadingKind) {
  const app = useApp();
  const today = useToday();
  const queryReadings = useCallback(
    (sql: SqliteConnection) => listReadings(sql, kind, today),
    [kind, today],
  );
  // At midnight the query keeps its previous data until the new data arrives.
  const readings = useJournalQuery(queryReadings).data?.filter(
    ({ localDate }) => localDate === today,
  );
  return {
    readings,
    request: useStore(app.stores.ai, ({ requests }) => requests[kind]),
    sendRequest: () => void requestReading(app, kind),
  };
}
