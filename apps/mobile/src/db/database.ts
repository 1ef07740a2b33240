import { createSerialQueue } from '@catkin/core/async';

import type { SqliteConnection } from '../platform/storage';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

type DatabaseTask<T> = (sql: SqliteConnection) => Promise<T>;

/** Tasks run one at a time. A task that calls `read` or `write` again would wait for itself. */
export interface Database {
  read<T>(task: DatabaseTask<T>): Promise<T>;
  /** Runs `task` in a transaction, which rolls back when `task` rejects. */
  write<T>(task: DatabaseTask<T>): Promise<T>;
  /** Deletes every table without reading or migrating. The next use creates an empty database. */
  deleteFile(): Promise<void>;
}

/** Opens and migrates on first use. After a failure, the next use tries again. */
export function createDatabase(openSqlite: () => Promise<SqliteConnection>): Database {
  const enqueue = createSerialQueue();
  let connection: SqliteConnection | null = null;
  let isMigrated = false;

  function read<T>(task: DatabaseTask<T>): Promise<T> {
    return enqueue(async () => {
      connection ??= await openSqlite();
      if (!isMigrated) await migrateDatabase(connection);
      isMigrated = true;
      return task(connection);
    });
  }

  function deleteFile(): Promise<void> {
    return enqueue(async () => {
      const sql = connection ?? (await openSqlite());
      connection = null;
      isMigrated = false;
      await sql.deleteFile();
    });
  }

  return {
    read,
    write: (task) => read((sql) => runInTransaction(sql, () => task(sql))),
    deleteFile,
  };
}
