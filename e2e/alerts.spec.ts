import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from './fixtures/app-driver';
import { expect, test } from './fixtures/test';

/** Oak is 5 in Atlanta today. */
const OAK_IN_ATLANTA = {
  city: 'atlanta',
  settings: { allergens: ['oak'] },
} satisfies LaunchOptions;

/** Leaves the dev panel open, so that its alert lists can be read. */
async function runBackgroundTask(page: Page, runCount = 1): Promise<void> {
  await page.getByTestId('dev-panel-open').click();
  const counter = page.getByTestId('dev-background-count');
  const initialCount = parseInt(await counter.innerText());
  for (let runIndex = 1; runIndex <= runCount; runIndex++) {
    await page.getByTestId('dev-background-run').click();
    await expect(counter).toHaveText(new RegExp(`^${initialCount + runIndex} run`));
  }
}

async function selectCity(app: AppDriver, page: Page, query: string): Promise<void> {
  await app.relaunch({ path: '/settings' });
  await page.getByTestId('settings-location').click();
  await page.getByTestId('city-search').fill(query);
  await page.getByTestId('city-result').first().click();
  await expect(page.getByTestId('settings-location')).toContainText(query);
}

test('acceptance 10: with pollen alerts off, a UPI 5 day raises none', async ({ app, page }) => {
  await app.launch({ city: 'seattle', settings: { allergens: ['oak'] }, path: '/alerts' });
  await page.getByTestId('alert-switch-pollen').click();
  await expect(page.getByRole('switch', { name: 'High pollen' })).not.toBeChecked();

  await selectCity(app, page, 'Atlanta');
  await page.getByTestId('tab-today').click();
  await expect(page.getByText('Oak is very high today')).toBeVisible();
  await runBackgroundTask(page);

  await expect(page.getByTestId('dev-alert-delivered-pressure')).toContainText('Atlanta');
  await expect(page.getByTestId(/^dev-alert-.*-pollen$/)).toHaveCount(0);
});

test('twelve task runs, a restart and a place change give one pollen alert', async ({
  app,
  page,
}) => {
  await app.launch({ city: 'atlanta', settings: { allergens: ['oak', 'grass'] } });
  await runBackgroundTask(page, 12);

  await selectCity(app, page, 'Austin');
  await runBackgroundTask(page);

  await expect(page.getByTestId('dev-alert-scheduled-pollen')).toContainText('Austin');
  await expect(page.getByTestId('dev-alert-delivered-pollen')).toHaveText([
    /Oak pollen is very high today.*Atlanta/,
  ]);
});

test('a tap on an alert opens its screen with the tabs behind it', async ({ app, page }) => {
  await app.launch({ ...OAK_IN_ATLANTA, path: '/privacy' });

  await app.pressDevControls('dev-alert-delivered-pollen');
  await expect(page.getByTestId('pollen-screen')).toBeVisible();
  await page.getByTestId('back').click();

  await expect(page.getByTestId('tab-today')).toBeVisible();
});

for (const [type, testId] of [
  ['air', 'air-screen'],
  ['weekly', 'journal-screen'],
] as const) {
  test(`a tap on the ${type} alert opens its screen on a cold start`, async ({ app, page }) => {
    await app.launch({ fakes: { alerts: { unhandledTap: type } } });

    await expect(page.getByTestId(testId)).toBeVisible();
  });
}

test('a new morning time moves the briefing', async ({ app, page }) => {
  await app.launch({ path: '/alerts' });

  for (const part of ['', '-hour-8', '-minute-30', '-done']) {
    await page.getByTestId(`time-picker${part}`).click();
  }
  await expect(page.getByText('Your grade at 8:30 AM')).toBeVisible();
  await page.getByTestId('dev-panel-open').click();

  await expect(page.getByTestId('dev-alert-scheduled-briefing').first()).toContainText(
    /Austin gets .* today2027-04-14 08:30/,
  );
});

test('the live status starts with its switch on a high-pollen day', async ({ app, page }) => {
  await app.launch({ path: '/alerts' });

  await page.getByTestId('live-status-switch').click();
  await page.getByTestId('dev-panel-open').click();

  await expect(page.getByTestId('dev-live-status')).toContainText('D · Grass 4 High');
});

test('the permission banner shows until the permission is granted', async ({ app, page }) => {
  await app.launch({ path: '/settings', fakes: { alerts: { permission: 'denied' } } });
  await expect(page.getByTestId('alert-permission-banner')).toBeVisible();

  await app.pressDevControls('dev-alert-permission-granted');

  await expect(page.getByTestId('alert-permission-banner')).toBeHidden();
});

test('no alert remains or returns after all data is deleted', async ({ app, page }) => {
  await app.launch({ ...OAK_IN_ATLANTA, path: '/settings' });
  await runBackgroundTask(page);
  await expect(page.getByTestId('dev-alert-delivered-pollen')).toBeVisible();
  await page.getByTestId('dev-panel-close').click();

  await page.getByTestId('delete-data-open').click();
  await page.getByTestId('delete-data-confirm').click();
  await page.getByTestId('onboarding-next').waitFor();
  await runBackgroundTask(page);

  await expect(page.getByTestId(/^dev-alert-(delivered|scheduled)-/)).toHaveCount(0);
});
