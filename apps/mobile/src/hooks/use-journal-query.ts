import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SqliteConnection } from '../platform/storage';
import { useApp } from './use-app';

type QueryResult<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined }
  | { status: 'ready'; data: T };

/**
 * Runs `query` on mount, when its identity changes and after each `writeJournal`. The previous data
 * stays until the new data arrives. Pass a module-level function or one from `useCallback`.
 */
export function useJournalQuery<T>(
  query: (sql: SqliteConnection) => Promise<T>,
): QueryResult<T> & { retry: () => void } {
  const { database, stores } = useApp();
  const revision = useStore(stores.journal, (state) => state.revision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<QueryResult<T>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    database.read(query).then(
      (data) => {
        if (isCurrent) setResult({ status: 'ready', data });
      },
      (error: unknown) => {
        console.warn('journal query failed', error);
        if (isCurrent) setResult({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, database, query, revision]);

  return { ...result, retry: () => setAttemptCount((count) => count + 1) };
}
