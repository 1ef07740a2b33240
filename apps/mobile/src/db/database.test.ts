import { openNodeSqlite } from '../../test/node-sqlite';
import type { SqliteConnection } from '../platform/storage';
import { createDatabase } from './database';

const insertRow = (sql: SqliteConnection) =>
  sql.run("INSERT INTO snapshots VALUES ('a', '{}', '{}')");
const selectDates = (sql: SqliteConnection) => sql.getAll('SELECT local_date FROM snapshots');

function createTestDatabase() {
  const openSqlite = jest.fn(() => Promise.resolve(openNodeSqlite()));
  return { database: createDatabase(openSqlite), openSqlite };
}

test('the database opens on first use, once', async () => {
  const { database, openSqlite } = createTestDatabase();
  expect(openSqlite).not.toHaveBeenCalled();

  await Promise.all([database.read(selectDates), database.read(selectDates)]);

  expect(openSqlite).toHaveBeenCalledTimes(1);
});

test('a failed open is repeated on the next use', async () => {
  const { database, openSqlite } = createTestDatabase();
  openSqlite.mockRejectedValueOnce(new Error('file is locked'));

  await expect(database.read(selectDates)).rejects.toThrow('file is locked');

  expect(await database.read(selectDates)).toEqual([]);
});

test('a write that rejects is rolled back, and a concurrent read never sees its rows', async () => {
  const { database } = createTestDatabase();

  const write = database.write(async (sql) => {
    await insertRow(sql);
    throw new Error('task failed');
  });
  const read = database.read(selectDates);

  await expect(write).rejects.toThrow('task failed');
  expect(await read).toEqual([]);
});

test('a write reports its own error when SQLite has already rolled back', async () => {
  const { database } = createTestDatabase();
  await database.write(insertRow);

  const write = database.write((sql) =>
    sql.run("INSERT OR ROLLBACK INTO snapshots VALUES ('a', '{}', '{}')"),
  );

  await expect(write).rejects.toThrow('UNIQUE constraint failed');
  expect(await database.read(selectDates)).toEqual([{ local_date: 'a' }]);
});
