import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from '../fixtures/app-driver';
import type { ScreenStates } from './screen-state';

function openToday(options: LaunchOptions, testId = 'grade-hero') {
  return async (app: AppDriver, page: Page) => {
    await app.launch(options);
    await page.getByTestId(testId).waitFor();
  };
}

function openGradeSheet(options: LaunchOptions) {
  return async (app: AppDriver, page: Page) => {
    await app.launch(options);
    await page.getByTestId('grade-explain').click();
    await page.getByTestId('grade-sheet').waitFor();
  };
}

export const TODAY_STATES: ScreenStates = {
  'today-high-pollen': openToday({ settings: { allergens: ['grass', 'oak'] } }),
  'today-clear': openToday({ city: 'seattle' }),
  'today-storm': openToday({ city: 'atlanta', settings: { allergens: ['oak', 'mugwort'] } }),
  'today-unhealthy-air': openToday({ city: 'sacramento' }),
  'today-no-coverage': openToday({ city: 'reykjavik' }),
  'today-source-missing': openToday({ city: 'denver' }),
  'today-loading': openToday({ fakes: { network: { apiMode: 'slow' } } }, 'grade-loading'),
  'today-first-launch-offline': openToday(
    { fakes: { network: { isOnline: false } } },
    'conditions-error',
  ),
  'today-stale': async (app, page) => {
    await app.launch();
    await app.waitForStoredConditions();
    await app.relaunch({ isOffline: true, time: '2027-04-14T17:10:00Z' });
    await page.getByTestId('conditions-banner').waitFor();
  },
  'today-grade-sheet': openGradeSheet({ city: 'atlanta', settings: { allergens: ['oak'] } }),
  'today-grade-sheet-incomplete': openGradeSheet({ city: 'denver' }),
  allergens: openToday({ path: '/allergens' }, 'allergen-oak'),
  location: openToday({ path: '/location' }, 'recent-city'),
  'location-no-match': async (app, page) => {
    await app.launch({ path: '/location' });
    await page.getByTestId('city-search').fill('Qqqq');
  },
};
