import type { SqliteConnection } from '../../platform/storage';
import type { AppContext } from '../app-context';
import { watchForDeletion } from '../current-state';

type JournalTask<T> = (sql: SqliteConnection) => Promise<T>;

/** Reverts one write. Does nothing once all data has been deleted. */
export type Undo = () => Promise<void>;

function incrementRevision(app: AppContext): void {
  app.stores.journal.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Runs `task` in a transaction, then makes every `useJournalQuery` read again. */
export async function writeJournal<T>(app: AppContext, task: JournalTask<T>): Promise<T> {
  const result = await app.database.write(task);
  incrementRevision(app);
  return result;
}

/**
 * For background writes: `task` resolves to whether it changed a row, and only then do queries read
 * again. `task` is skipped when all data is deleted while it is queued.
 */
export async function writeJournalIfChanged(
  app: AppContext,
  task: JournalTask<boolean>,
): Promise<boolean> {
  const wasDeleted = watchForDeletion(app);
  const hasChanged = await app.database.write(async (sql) => !wasDeleted() && task(sql));
  if (hasChanged) incrementRevision(app);
  return hasChanged;
}

/**
 * For the user's writes: `task` resolves to the task that reverts it.
 * Neither runs after all data is deleted.
 */
export async function writeJournalWithUndo(
  app: AppContext,
  task: JournalTask<JournalTask<void>>,
): Promise<Undo> {
  const wasDeleted = watchForDeletion(app);
  const revert = await writeJournal(app, async (sql) => (wasDeleted() ? null : task(sql)));
  return () => writeJournal(app, async (sql) => (wasDeleted() ? undefined : revert?.(sql)));
}
