import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection } from '../src/platform/storage';

/** A real SQLite database behind the app's interface, in memory unless `path` is given. */
export function openNodeSqlite(path = ':memory:'): SqliteConnection {
  let database = new DatabaseSync(path);
  return {
    execute: async (script) => database.exec(script),
    run: async (statement, parameters = []) => void database.prepare(statement).run(...parameters),
    getAll: async (query, parameters = []) => database.prepare(query).all(...parameters),
    // Tests reuse one connection across restarts, so it opens again at once.
    async deleteFile() {
      database.close();
      if (path !== ':memory:') rmSync(path);
      database = new DatabaseSync(path);
    },
  };
}
