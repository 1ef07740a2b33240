import type { SqliteConnection } from '../platform/storage';

export async function runInTransaction<T>(
  sql: SqliteConnection,
  task: () => Promise<T>,
): Promise<T> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk; ROLLBACK then fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
