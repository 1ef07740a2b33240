import { expect, test } from './fixtures/test';

const DARK_PAGE_COLOR = 'rgb(15, 22, 19)';

test('the appearance applies at once and persists', async ({ app, page }) => {
  await app.launch({ path: '/settings' });

  await page.getByTestId('settings-appearance-dark').click();
  await expect(page.getByTestId('settings-screen')).toHaveCSS('background-color', DARK_PAGE_COLOR);
  await app.relaunch();

  await expect(page.getByTestId('today')).toHaveCSS('background-color', DARK_PAGE_COLOR);
});

test('metric units apply to Today and persist', async ({ app, page }) => {
  await app.launch({ city: 'seattle' });
  await expect(page.getByTestId('today')).toContainText('mph');

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-units-metric').click();
  await expect(page.getByText('Wind in km/h')).toBeVisible();
  await app.relaunch();

  await expect(page.getByTestId('today')).toContainText('km/h');
});

test('the 24-hour format applies to Today and persists', async ({ app, page }) => {
  await app.launch({ path: '/settings' });

  await page.getByTestId('settings-time-format-24h').click();
  await expect(page.getByTestId('settings-alerts')).toContainText('07:00');
  await app.relaunch();

  await expect(page.getByTestId('best-time')).toContainText('10:00–12:00');
});

test('alert switches persist and are counted in Settings', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await page.getByTestId('settings-alerts').click();

  await page.getByTestId('alert-switch-reminder').click();
  await expect(page.getByRole('switch', { name: 'Check-in reminder' })).toBeChecked();
  await app.relaunch({ path: '/settings' });

  await expect(page.getByTestId('settings-alerts')).toContainText('7 on');
});

test('About this data opens offline and credits every source', async ({ app, page }) => {
  await app.launch({ path: '/settings', fakes: { network: { isOnline: false } } });

  await page.getByTestId('settings-about-data').click();

  await expect(page.getByTestId('about-data-screen').getByRole('link')).toContainText([
    'Pollen API',
    'Open-Meteo',
    'Copernicus',
    'GeoNames',
    'US Census',
  ]);
});
