import { getInstantAt } from '@catkin/core/dates';
import { AUSTIN, buildCachedConditions } from '@catkin/core/testing';

import { createTestApp } from '../../../test/create-test-app';
import { listCheckIns } from '../../db/journal/check-ins';
import { findSnapshot } from '../../db/journal/snapshots';
import { deleteCheckIn, saveCheckIn } from '../journal/check-ins';
import { importQueuedCheckIns } from './import-queued-check-ins';
import { updateWidgets } from './update-widgets';

async function createQueueApp(options: Parameters<typeof createTestApp>[0] = {}) {
  const { app, fakes } = await createTestApp(options);
  await updateWidgets(app);
  return {
    app,
    fakes,
    setTime: (localDate: string, localTime: string) =>
      fakes.clock.stopAt(getInstantAt(localDate, localTime, AUSTIN.timezone)),
    importAndList: async () => {
      await importQueuedCheckIns(app);
      return app.database.read(listCheckIns);
    },
  };
}

test('drawn 23:50, tapped 00:10 and imported two days later belongs to the date of the tap', async () => {
  const nowMs = getInstantAt('2027-04-13', '23:50', AUSTIN.timezone);
  const cached = buildCachedConditions({ receivedAtMs: nowMs, upi: [{ grass: 4 }, { grass: 2 }] });
  const { app, fakes, setTime, importAndList } = await createQueueApp({ nowMs, cached });
  setTime('2027-04-14', '00:10');
  fakes.widgets.tapFeeling('rough');
  setTime('2027-04-16', '09:00');

  expect(await importAndList()).toMatchObject([{ localDate: '2027-04-14', source: 'widget' }]);
  const snapshot = await app.database.read((sql) => findSnapshot(sql, '2027-04-14'));
  expect(snapshot?.byType.grass).toBe(2);
});

test('widget Rough at 08:00 and app Good at 09:00 leaves Good after an import at 09:01', async () => {
  const { app, fakes, setTime, importAndList } = await createQueueApp();
  setTime('2027-04-14', '08:00');
  fakes.widgets.tapFeeling('rough');
  setTime('2027-04-14', '09:00');
  await saveCheckIn(app, { feeling: 'good' });
  setTime('2027-04-14', '09:01');

  expect(await importAndList()).toMatchObject([{ feeling: 'good', source: 'app' }]);
});

test('the latest instant wins between the two queues', async () => {
  const { fakes, setTime, importAndList } = await createQueueApp();
  fakes.voice.checkIn('good');
  setTime('2027-04-13', '11:00');
  fakes.widgets.tapFeeling('rough');

  expect(await importAndList()).toMatchObject([{ feeling: 'rough', source: 'widget' }]);
});

test('a deleted check-in stays deleted when its tap is delivered again', async () => {
  const { app, fakes, setTime, importAndList } = await createQueueApp();
  fakes.widgets.tapFeeling('rough');
  const { queuedCheckIns } = fakes.widgets.state.getState();
  await importQueuedCheckIns(app);
  setTime('2027-04-13', '11:00');
  await deleteCheckIn(app, '2027-04-13');

  fakes.widgets.state.setState({ queuedCheckIns });

  expect(await importAndList()).toEqual([]);
});

test('a tap keeps the note of the check-in that it replaces', async () => {
  const { app, fakes, setTime, importAndList } = await createQueueApp();
  await saveCheckIn(app, { feeling: 'good', note: 'Mowed the lawn' });
  setTime('2027-04-13', '11:00');
  fakes.widgets.tapFeeling('rough');

  expect(await importAndList()).toMatchObject([{ feeling: 'rough', note: 'Mowed the lawn' }]);
});

test('a tap that cannot be stored stays queued', async () => {
  const openSqlite = () => Promise.reject(new Error('disk is full'));
  const { app, fakes } = await createTestApp({ services: { openSqlite } });
  fakes.widgets.tapFeeling('rough');

  await expect(importQueuedCheckIns(app)).rejects.toThrow('disk is full');

  expect(await app.widgets.listQueuedCheckIns()).toHaveLength(1);
});

test('an import in flight writes nothing after all data is deleted', async () => {
  const { app, fakes, importAndList } = await createQueueApp();
  jest.spyOn(fakes.widgets, 'listQueuedCheckIns').mockImplementation(async () => {
    app.stores.runtime.setState({ deletionCount: 1 });
    return [{ id: 'tap', feeling: 'rough', tappedAtMs: app.clock.getNowMs() }];
  });

  expect(await importAndList()).toEqual([]);
});
