import { seedJournal } from '../../../../../dev/preview/src/sample-journal/seed-journal';
import { createTestApp } from '../../../test/create-test-app';
import type { SqliteConnection } from '../../platform/storage';
import { FIRST_PAGE_SIZE, listHistoryEntries } from './history';
import { readRoutineLog } from './routine-log';

async function createSeededDatabase() {
  const { app } = await createTestApp();
  await seedJournal(app, 90);
  return app.database;
}

test('the first page holds the newest check-ins, each with the snapshot of its date', async () => {
  const database = await createSeededDatabase();

  const entries = await database.read(listHistoryEntries);

  expect(entries).toHaveLength(FIRST_PAGE_SIZE);
  expect(entries[0]?.checkIn.localDate).toBe('2027-04-12');
  expect(entries.map(({ snapshot }) => snapshot?.localDate)).toEqual(
    entries.map(({ checkIn }) => checkIn.localDate),
  );
});

test('a page with an endDate starts at that date', async () => {
  const database = await createSeededDatabase();

  const entries = await database.read((sql) => listHistoryEntries(sql, 2, '2027-03-31'));

  expect(entries.map(({ checkIn }) => checkIn.localDate)).toEqual(['2027-03-31', '2027-03-30']);
});

test('no query of either first page scans or sorts a whole dated table', async () => {
  const database = await createSeededDatabase();
  const planSteps: unknown[] = [];

  await database.read(async (sql) => {
    const explainingSql: SqliteConnection = {
      ...sql,
      async getAll(query, parameters) {
        if (!query.includes('FROM routine_items')) {
          planSteps.push(...(await sql.getAll(`EXPLAIN QUERY PLAN ${query}`, parameters)));
        }
        return sql.getAll(query, parameters);
      },
    };
    await listHistoryEntries(explainingSql);
    await readRoutineLog(explainingSql, FIRST_PAGE_SIZE);
  });

  expect(JSON.stringify(planSteps)).toContain('USING INDEX');
  expect(JSON.stringify(planSteps)).not.toMatch(/SCAN \w+"|TEMP B-TREE FOR (ORDER|GROUP) BY/);
});
