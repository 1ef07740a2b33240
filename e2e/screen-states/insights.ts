import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from '../fixtures/app-driver';
import { PREMIUM_FAKES } from '../fixtures/premium';
import { openState, type ScreenStates } from './screen-state';

async function openInsights(app: AppDriver, page: Page, dayCount: number, options: LaunchOptions) {
  await app.launch({ path: '/insights', ...options });
  await app.pressDevControls(`dev-seed-${dayCount}`);
  await page.getByText(`From ${dayCount} check-ins`).waitFor();
}

export const INSIGHTS_STATES: ScreenStates = {
  'insights-unreadable': openState(
    { path: '/insights', fakes: { disk: { mode: 'unreadable' } } },
    'insights-error',
  ),
  'insights-locked': (app, page) => openInsights(app, page, 10, {}),
  async 'insights-health-denied'(app, page) {
    await openInsights(app, page, 10, { fakes: { ...PREMIUM_FAKES, health: { mode: 'denied' } } });
    await page.getByTestId('health-connect').click();
    await page.getByTestId('health-problem').waitFor();
  },
  async 'insights-limit'(app, page) {
    await openInsights(app, page, 90, {
      fakes: PREMIUM_FAKES,
      settings: { healthConnected: true },
    });
    await page.getByTestId('health-comparison').waitFor();
  },
  async 'insights-year-partial-health'(app, page) {
    await openInsights(app, page, 365, {
      fakes: { ...PREMIUM_FAKES, health: { mode: 'partial' } },
      settings: { healthConnected: true, allergens: ['mugwort'] },
    });
    await page.getByTestId('health-comparison').waitFor();
  },
  async 'forecast-week-limit'(app, page) {
    await app.launch({ path: '/forecast', fakes: PREMIUM_FAKES });
    await app.pressDevControls('dev-seed-90');
    await page.getByTestId('outlook-limit-line').waitFor({ state: 'attached' });
  },
  async 'forecast-week-no-limit'(app, page) {
    await app.launch({ path: '/forecast', city: 'seattle', fakes: PREMIUM_FAKES });
    await page.getByText('0 of 14 check-ins').waitFor();
  },
};
