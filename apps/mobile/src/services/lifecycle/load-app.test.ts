import { createTestApp } from '../../../test/create-test-app';
import { getSnapshot } from '../current-state';

test.each(['{"version":', '{"version":2,"value":{}}'])(
  'the stored settings %s fail the load and are kept',
  async (text) => {
    const { app, restartApp } = await createTestApp();
    jest.spyOn(console, 'warn').mockImplementation();
    await app.keyValueStorage.setItem('settings', text);

    const restarted = await restartApp();

    expect(restarted.stores.runtime.getState().loadStatus).toBe('failed');
    await expect(app.keyValueStorage.getItem('settings')).resolves.toBe(text);
  },
);

test('an unreadable conditions cache loads as empty', async () => {
  const { app, restartApp } = await createTestApp();
  await app.keyValueStorage.setItem('conditions', '[');

  const restarted = await restartApp();

  expect(restarted.stores.runtime.getState().loadStatus).toBe('ready');
  expect(getSnapshot(restarted)).toBeNull();
});
