import type { AppContext } from '../src/services/app-context';

/** Makes SQLite refuse every write, as a full disk does. Reads still succeed. */
export function setJournalReadOnly(app: AppContext, isReadOnly: boolean): Promise<void> {
  return app.database.read((sql) => sql.execute(`PRAGMA query_only = ${Number(isReadOnly)}`));
}

/** The first step of deleting all data, which work in flight watches for. */
export function signalDeletion(app: AppContext): void {
  app.stores.runtime.setState(({ deletionCount }) => ({ deletionCount: deletionCount + 1 }));
}
