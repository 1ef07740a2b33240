import { VIEWPORTS } from './fixtures/page-layout';
import { expect, test } from './fixtures/test';

const THREE_HOURS_LATER = '2027-04-13T18:05:00Z';

test('acceptance 2: grass 4, AQI 40 and calm weather score 56, a D', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByTestId('grade-letter')).toHaveText('D');
  await expect(page.getByRole('img', { name: 'Grade D, 56 out of 100' })).toBeVisible();
});

test('acceptance 9: offline, cached data appears with its age', async ({ app, page }) => {
  await app.launch();
  await app.waitForStoredConditions();
  await page.route(/\/v1\//, (route) => route.abort());

  await app.relaunch({ isOffline: true, time: THREE_HOURS_LATER });

  await expect(page.getByTestId('grade-letter')).toHaveText('D');
  await expect(page.getByTestId('snapshot-age')).toHaveText('Updated 3 h ago');
});

test('acceptance 11: at 00:30 local time Today is the new day', async ({ app, page }) => {
  await app.launch();
  await app.waitForStoredConditions();

  await app.relaunch({ isOffline: true, time: '2027-04-14T00:30:00-05:00' });

  await expect(page.getByTestId('today-date')).toHaveText('Wednesday, April 14');
  await expect(page.getByTestId('driver-pollen')).toContainText('5');
});

test('the date changes at midnight without a restart', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ time: '2027-04-13T23:50:00-05:00' });
  await expect(page.getByTestId('today-date')).toHaveText('Tuesday, April 13');

  await page.clock.fastForward('15:00');

  await expect(page.getByTestId('today-date')).toHaveText('Wednesday, April 14');
});

test('a launch within 30 minutes of the last refresh sends no request', async ({ app, page }) => {
  await app.launch();
  await app.waitForStoredConditions();
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));

  await app.relaunch({ time: '2027-04-13T15:25:00Z' });
  await page.getByTestId('check-in-good').click();
  await expect(
    page
      .getByTestId('snackbar')
      .or(page.getByText(/Checked in/))
      .first(),
  ).toBeVisible();

  expect(urls.filter((url) => url.includes('/v1/'))).toEqual([]);
});

for (const [apiMode, expectedCause] of Object.entries({
  failing: 'service is having trouble',
  invalid: "couldn't be read",
  slow: 'took too long',
})) {
  test(`a ${apiMode} server leaves the cached grade and names the cause`, async ({ app, page }) => {
    await app.launch();
    await app.waitForStoredConditions();

    await app.relaunch({ time: THREE_HOURS_LATER, fakes: { network: { apiMode } } });

    await expect(page.getByTestId('conditions-banner')).toContainText(expectedCause, {
      timeout: 30_000,
    });
    await expect(page.getByTestId('grade-letter')).toHaveText('D');
  });
}

test('sources that the server marks stale make the reading out of date', async ({ app, page }) => {
  await app.launch({ fakes: { network: { apiMode: 'stale' } } });

  await expect(page.getByTestId('conditions-banner')).toContainText('out of date');
  await expect(page.getByTestId('windows-verdict')).toContainText("Can't tell");
});

test('a first launch offline loads by itself when the network returns', async ({ app, page }) => {
  await app.launch({ fakes: { network: { isOnline: false } } });
  await expect(page.getByTestId('conditions-error')).toContainText("You're offline");

  await app.pressDevControls('dev-network-online');

  await expect(page.getByTestId('grade-letter')).toHaveText('D');
});

test('a place without pollen coverage gets no grade and keeps its air reading', async ({
  app,
  page,
}) => {
  await app.launch({ city: 'reykjavik' });

  await expect(page.getByTestId('missing-data-banner')).toContainText(
    "Pollen data doesn't cover Reykjavík",
  );
  await expect(page.getByTestId('grade-letter')).toHaveCount(0);
  await expect(page.getByTestId('driver-air')).toBeVisible();
});

test('the city switcher regrades Today for another city', async ({ app, page }) => {
  await app.launch();

  await page.getByTestId('place-switcher').click();
  await page.getByTestId('city-search').fill('seattle');
  await page.getByTestId('city-result').first().click();

  await expect(page.getByTestId('grade-letter')).toHaveText('A+');
});

test('the second column keeps its topic while the phone is folded', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.unfolded);
  await app.launch();
  await page.getByTestId('details-air').click();

  await page.setViewportSize(VIEWPORTS.phone);
  await expect(page.getByTestId('details-column')).toHaveCount(0);
  await page.setViewportSize(VIEWPORTS.unfolded);

  await expect(page.getByTestId('details-air')).toBeChecked();
});

test('a cover screen shows the grade and the check-in without scrolling', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.cover);

  await app.launch();

  await expect(page.getByTestId('grade-letter')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('check-in-rough')).toBeInViewport({ ratio: 1 });
});
