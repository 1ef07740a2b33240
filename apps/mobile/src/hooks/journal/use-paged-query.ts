import { useCallback, useState } from 'react';

import { FIRST_PAGE_SIZE } from '../../db/journal/history';
import type { SqliteConnection } from '../../platform/storage';
import { useJournalQuery } from '../use-journal-query';

/**
 * `useJournalQuery` with a row limit, which resets when `query` changes. Each page doubles the
 * limit, so reading from the first row again keeps the total work linear in the rows shown.
 */
export function usePagedQuery<T>(query: (sql: SqliteConnection, limit: number) => Promise<T>) {
  const [page, setPage] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = page.query === query ? page.limit : FIRST_PAGE_SIZE;
  const result = useJournalQuery(
    useCallback((sql: SqliteConnection) => query(sql, limit), [limit, query]),
  );

  /** Does nothing while a page loads or after the last one, when `loadedCount < limit`. */
  function loadNextPage(loadedCount: number) {
    if (loadedCount >= limit) setPage({ query, limit: 2 * limit });
  }

  return { ...result, loadNextPage };
}
