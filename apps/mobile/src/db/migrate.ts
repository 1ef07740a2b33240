import { z } from 'zod';

import type { SqliteConnection } from '../platform/storage';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

const userVersionSchema = z.tuple([z.object({ user_version: z.int() })]);

export async function migrateDatabase(sql: SqliteConnection): Promise<void> {
  // secure_delete overwrites deleted content, so that a deleted note does not stay in the file.
  await sql.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');

  const [{ user_version: version }] = userVersionSchema.parse(
    await sql.getAll('PRAGMA user_version'),
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      `journal format version is ${version}; this release reads up to ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;

  await runInTransaction(sql, async () => {
    for (const script of MIGRATIONS.slice(version)) await sql.execute(script);
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
