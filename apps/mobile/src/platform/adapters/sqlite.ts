import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../storage';

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('journal.db');
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    getAll: (query, parameters = []) => database.getAllAsync(query, parameters),
  };
}
