import type { Page } from '@playwright/test';

import { expect, test } from './fixtures/test';

async function advanceToLocationStep(page: Page) {
  await page.getByTestId('onboarding-next').click();
  await page.getByTestId('allergen-grass').click();
  await page.getByTestId('onboarding-next').click();
}

test('acceptance 1: a fresh install with location denied grades a city entered by hand', async ({
  app,
  page,
}) => {
  await app.launch({ settings: null, fakes: { location: { mode: 'denied' } } });
  await advanceToLocationStep(page);

  await page.getByTestId('location-gps').click();
  await page.getByTestId('city-search').fill('austin');
  await page.getByTestId('city-result').first().click();
  await page.getByTestId('onboarding-next').click();

  await expect(page.getByTestId('place-switcher')).toContainText('Austin');
  await expect(page.getByTestId('grade-letter')).toHaveText('D');
});

test('a granted position leaves the phone rounded to two decimals', async ({ app, page }) => {
  await app.launch({ settings: null });
  await advanceToLocationStep(page);
  const request = page.waitForRequest(/\/v1\/conditions/);

  await page.getByTestId('location-gps').click();

  expect(new URL((await request).url()).search).toBe('?lat=30.27&lon=-97.74&tz=America%2FChicago');
});

test('a link opens onboarding until it is finished', async ({ app, page }) => {
  await app.launch({ settings: null, path: '/forecast' });

  await expect(page.getByText('Welcome to Catkin')).toBeVisible();
});
