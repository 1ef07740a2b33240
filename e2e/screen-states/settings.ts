import type { ScreenStates } from './screen-state';

export const SETTINGS_STATES: ScreenStates = {
  settings: async (app, page) => {
    await app.launch({ path: '/settings', settings: { allergens: ['grass', 'oak', 'ragweed'] } });
    await page.getByTestId('settings-screen').waitFor();
  },
  'settings-support-address': async (app, page) => {
    await app.launch({ path: '/settings', fakes: { device: { canOpenUrls: false } } });
    await page.getByTestId('settings-support').click();
    await page.getByTestId('support-sheet').waitFor();
  },
  'settings-alerts-denied': async (app, page) => {
    await app.launch({ path: '/alerts', fakes: { alerts: { permission: 'denied' } } });
    await page.getByTestId('alert-permission-banner').waitFor();
  },
  'settings-alerts-time-picker': async (app, page) => {
    await app.launch({ path: '/alerts' });
    await page.getByTestId('time-picker').click();
    await page.getByTestId('time-picker-dialog').waitFor();
  },
  'settings-about-data': async (app, page) => {
    await app.launch({ path: '/about-data' });
    await page.getByTestId('about-data-screen').waitFor();
  },
  'settings-privacy': async (app, page) => {
    await app.launch({ path: '/privacy' });
    await page.getByTestId('privacy-screen').waitFor();
  },
};
