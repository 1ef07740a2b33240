import { seedJournal } from '../../../../../dev/preview/src/sample-journal/seed-journal';
import { createTestApp } from '../../../test/create-test-app';
import type { SqliteConnection } from '../../platform/storage';
import { listCheckIns } from './check-ins';
import { listRoutineEntries } from './routine-entries';
import { listRoutineItems } from './routine-items';
import { listSnapshots } from './snapshots';

test.each<[string, (sql: SqliteConnection) => Promise<unknown>]>([
  ["UPDATE check_ins SET feeling = 'great'", listCheckIns],
  ["UPDATE check_ins SET symptoms = '['", listCheckIns],
  ["UPDATE snapshots SET snapshot_json = '{}'", listSnapshots],
  ['UPDATE routine_items SET archived = 2', listRoutineItems],
  ['UPDATE routine_entries SET amount = -1', listRoutineEntries],
])('a read rejects after %s', async (statement, query) => {
  const { app } = await createTestApp();
  await seedJournal(app, 10);

  await app.database.write((sql) => sql.run(statement));

  await expect(app.database.read(query)).rejects.toThrow();
});

test('an upsert of more rows than one statement holds stores them all', async () => {
  const { app } = await createTestApp();

  await seedJournal(app, 201);

  expect(await app.database.read(listCheckIns)).toHaveLength(201);
});
