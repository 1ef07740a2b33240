import { defaultDatabaseDirectory } from 'expo-sqlite';

import { backupExclusion } from '../../../../modules/backup-exclusion';
import type { SqliteConnection } from '../../storage';
import { openSqlite } from '../sqlite';

export async function openJournalDatabase(): Promise<SqliteConnection> {
  // Opening creates the directory, which must exist before it can be excluded.
  const connection = await openSqlite();
  await backupExclusion.excludeDirectory(String(defaultDatabaseDirectory));
  return connection;
}
