import type { SqliteConnection } from '../../platform/storage';
import type { AppContext } from '../app-context';

/** Runs `task` in a transaction, then makes every `useJournalQuery` read again. */
export async function writeJournal<T>(
  app: AppContext,
  task: (sql: SqliteConnection) => Promise<T>,
): Promise<T> {
  const result = await app.database.write(task);
  app.stores.journal.setState(({ revision }) => ({ revision: revision + 1 }));
  return result;
}
