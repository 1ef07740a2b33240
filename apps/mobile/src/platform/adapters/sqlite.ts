import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../storage';

const DATABASE_NAME = 'journal.db';

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    getAll: (query, parameters = []) => database.getAllAsync(query, parameters),
    async deleteFile() {
      await database.closeAsync();
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
