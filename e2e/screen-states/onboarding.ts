import type { Page } from '@playwright/test';

import type { AppDriver } from '../fixtures/app-driver';
import type { ScreenStates } from './screen-state';

const TO_LOCATION_STEP = ['onboarding-next', 'allergen-grass', 'onboarding-next'];

function openStep(testIdsToPress: string[], expectedText: string, locationMode = 'precise') {
  return async (app: AppDriver, page: Page) => {
    await app.launch({ settings: null, fakes: { location: { mode: locationMode } } });
    for (const testId of testIdsToPress) await page.getByTestId(testId).click();
    await page.getByText(expectedText).waitFor();
  };
}

export const ONBOARDING_STATES: ScreenStates = {
  'onboarding-welcome': openStep([], 'Welcome to Catkin'),
  'onboarding-allergens': openStep(
    ['onboarding-next', 'allergen-grass', 'allergen-oak'],
    'What sets you off?',
  ),
  'onboarding-location': openStep(TO_LOCATION_STEP, 'Where are you?'),
  'onboarding-location-denied': async (app, page) => {
    await openStep([...TO_LOCATION_STEP, 'location-gps'], 'Find your city', 'denied')(app, page);
    await page.getByTestId('city-search').fill('Portland');
  },
  'onboarding-alerts': openStep([...TO_LOCATION_STEP, 'location-gps'], 'Want a heads-up?'),
  'settings-unreadable': async (app, page) => {
    await app.launch();
    await page.evaluate(() => localStorage.setItem('settings', '{"version":'));
    await app.relaunch();
    await page.getByText("Your settings can't be read").waitFor();
  },
};
