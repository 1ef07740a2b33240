import { createTestApp } from '../../../test/create-test-app';
import { toggleSelectedAllergen } from './allergens';
import { updateSettings } from './update-settings';

test('concurrent changes are both stored', async () => {
  const { app, restartApp } = await createTestApp();

  await Promise.all([
    updateSettings(app, { units: 'metric' }),
    updateSettings(app, { appearance: 'dark' }),
  ]);

  expect((await restartApp()).stores.settings.getState()).toMatchObject({
    units: 'metric',
    appearance: 'dark',
  });
});

test('a failed write is shown and changes nothing', async () => {
  const { app } = await createTestApp();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await updateSettings(app, { units: 'metric' });

  expect(app.stores.snackbar.getState().message?.text).toMatch(/Couldn't save/);
  expect(app.stores.settings.getState().units).toBe('system');
});

test('the last allergen cannot be deselected', async () => {
  const { app } = await createTestApp();

  await toggleSelectedAllergen(app, 'grass');

  expect(app.stores.settings.getState().allergens).toEqual(['grass']);
});
