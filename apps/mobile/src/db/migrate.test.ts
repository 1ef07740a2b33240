import { openNodeSqlite } from '../../test/node-sqlite';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';

const LIST_TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table'";

test('a new database reaches the current format version', async () => {
  const sql = openNodeSqlite();

  await migrateDatabase(sql);

  expect(await sql.getAll('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test('migrating a current database keeps its rows', async () => {
  const sql = openNodeSqlite();
  await migrateDatabase(sql);
  await sql.run("INSERT INTO snapshots VALUES ('2027-04-13', '{}', '{}')");

  await migrateDatabase(sql);

  expect(await sql.getAll('SELECT * FROM snapshots')).toHaveLength(1);
});

test('a migration that fails midway leaves the tables and the version unchanged', async () => {
  const sql = openNodeSqlite();
  await sql.execute('CREATE TABLE routine_entries (id TEXT)');

  await expect(migrateDatabase(sql)).rejects.toThrow('routine_entries already exists');

  expect(await sql.getAll(LIST_TABLES)).toEqual([{ name: 'routine_entries' }]);
  expect(await sql.getAll('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('a newer format is refused and kept', async () => {
  const sql = openNodeSqlite();
  const version = MIGRATIONS.length + 1;
  await sql.execute(`CREATE TABLE future (note TEXT); INSERT INTO future VALUES ('kept');
    PRAGMA user_version = ${version}`);

  await expect(migrateDatabase(sql)).rejects.toThrow(`journal format version is ${version}`);

  expect(await sql.getAll('SELECT note FROM future')).toEqual([{ note: 'kept' }]);
  expect(await sql.getAll('PRAGMA user_version')).toEqual([{ user_version: version }]);
});
