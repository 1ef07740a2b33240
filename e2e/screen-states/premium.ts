import type { Page } from '@playwright/test';

import type { AppDriver, FakeStates } from '../fixtures/app-driver';
import { AI_FAKES, PREMIUM_FAKES, requestAllExplanations } from '../fixtures/premium';
import type { ScreenStates } from './screen-state';

async function openUpgradeSheet(app: AppDriver, page: Page, fakes?: FakeStates): Promise<void> {
  await app.launch({ path: '/settings', fakes });
  await page.getByTestId('subscription-upgrade').click();
}

export const PREMIUM_STATES: ScreenStates = {
  upgrade: async (app, page) => {
    await openUpgradeSheet(app, page);
    await page.getByTestId('plan-year').waitFor();
  },
  'upgrade-store-unreachable': async (app, page) => {
    await openUpgradeSheet(app, page, { billing: { isReachable: false } });
    await page.getByTestId('plans-failure').waitFor();
  },
  'upgrade-pending': async (app, page) => {
    await openUpgradeSheet(app, page, { billing: { purchaseMode: 'pend' } });
    await page.getByTestId('upgrade-purchase').click();
    await page.getByTestId('billing-notice').waitFor();
  },
  'upgrade-purchased': async (app, page) => {
    await openUpgradeSheet(app, page);
    await page.getByTestId('upgrade-purchase').click();
    await page.getByTestId('upgrade-done').waitFor();
  },
  'ai-consent': async (app, page) => {
    await app.launch({ fakes: PREMIUM_FAKES });
    await page.getByTestId('morning-reading-consent').click();
    await page.getByTestId('ai-summary-toggle').waitFor();
  },
  'ai-consent-health': async (app, page) => {
    await app.launch({ fakes: AI_FAKES, settings: { healthConnected: true } });
    await page.getByTestId('ai-summary').getByText('Resting heart rate').waitFor();
  },
  'today-ai-storm-surge': async (app, page) => {
    await app.launch({ city: 'atlanta', settings: { allergens: ['oak'] }, fakes: AI_FAKES });
    await page.getByTestId('ai-label').waitFor();
  },
  'today-ai-failed': async (app, page) => {
    await page.route('**/v1/ai/reading', (route) => route.abort());
    await app.launch({ fakes: AI_FAKES });
    await page.getByTestId('ai-failure').waitFor();
  },
  'air-ai-limit-reached': async (app, page) => {
    await app.launch({ path: '/air', fakes: AI_FAKES });
    await requestAllExplanations(page);
    await page.getByTestId('explain-air').click();
    await page.getByTestId('explain-air-limit').waitFor();
  },
  'settings-subscriber-offline': async (app, page) => {
    await app.launch({
      path: '/settings',
      fakes: { ...AI_FAKES, billing: { isReachable: false } },
    });
    await page.getByTestId('subscription-check-failure').waitFor();
  },
};
