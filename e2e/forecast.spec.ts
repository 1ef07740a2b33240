import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { findClippedTexts, VIEWPORTS } from './fixtures/page-layout';
import { expect, test } from './fixtures/test';

/** Returns a list that receives the URL of each later request to `pathPrefix`. */
function recordRequests(page: Page, pathPrefix: string): string[] {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes(pathPrefix)) urls.push(request.url());
  });
  return urls;
}

test('Pollen lists the selected allergens first, with seasons, tips and foods', async ({
  app,
  page,
}) => {
  await app.launch({ settings: { allergens: ['oak', 'grass'] } });

  await page.getByTestId('open-pollen').click();

  const rows = page.getByTestId(/^pollen-row-/);
  await expect(rows.nth(0)).toHaveText('Grass4 High');
  await expect(rows.nth(1)).toHaveText('Oak2 Low');
  await expect(page.getByTestId('season-tree')).toContainText('In season · ends in about 48 days');
  await expect(page.getByTestId('tips')).toContainText('Keep windows shut');
  await expect(page.getByTestId('foods')).toContainText('Melon');
});

test('Air in Sacramento shows the AQI, five pollutants and high smoke', async ({ app, page }) => {
  await app.launch({ city: 'sacramento' });

  await page.getByTestId('open-air').click();

  await expect(page.getByTestId('aqi-hero')).toContainText('180Unhealthy');
  await expect(page.getByTestId(/^pollutant-/)).toHaveCount(5);
  await expect(page.getByTestId('smoke-estimate')).toContainText('High');
  await expect(page.getByRole('img', { name: /^Hourly AQI/ })).toBeVisible();
});

test('Air in Denver names the missing source and retries', async ({ app, page }) => {
  await app.launch({ city: 'denver', path: '/air' });
  await expect(page.getByTestId('air-missing')).toContainText("isn't answering");
  const requestUrls = recordRequests(page, '/v1/conditions');

  await page.getByTestId('air-missing').getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => requestUrls).toHaveLength(1);
});

test('Pollen and Forecast in Reykjavík say that there is no coverage', async ({ app, page }) => {
  await app.launch({ city: 'reykjavik', path: '/pollen' });
  await expect(page.getByTestId('pollen-missing')).toContainText("doesn't cover Reykjavík");

  await page.getByTestId('back').click();
  await page.getByTestId('tab-forecast').click();

  await expect(page.getByTestId('outlook')).toContainText("doesn't cover Reykjavík");
  await expect(page.getByRole('button', { name: /, No data$/ })).toHaveCount(5);
});

test('Forecast in Seattle stars today when every day is 0', async ({ app, page }) => {
  await app.launch({ city: 'seattle', path: '/forecast' });

  await expect(page.getByRole('button', { name: 'Today, 0, None, best day' })).toBeVisible();
  await expect(page.getByTestId('tomorrow-trend')).toContainText('The same');
});

test('a day in Atlanta opens its types, plants and storm chance', async ({ app, page }) => {
  await app.launch({ city: 'atlanta', path: '/forecast' });

  await page.getByTestId('outlook-day-2027-04-13').click();

  await expect(page.getByTestId('pollen-row-tree')).toHaveText('Tree5 Very high');
  await expect(page.getByTestId('pollen-row-oak')).toHaveText('Oak5 Very high');
  await expect(page.getByTestId('storm-chance')).toContainText('60%');
});

test('a change of allergens regrades Today and moves the best day with no request', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByTestId('grade-letter')).toHaveText('D');
  await page.getByTestId('tab-forecast').click();
  await expect(page.getByTestId('outlook')).toContainText('Friday is your best day');
  await page.getByTestId('map-user-state').waitFor();
  const requestUrls = recordRequests(page, '/v1/');

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-allergens').click();
  await page.getByTestId('allergen-oak').click();
  await page.getByTestId('allergen-grass').click();
  await page.getByTestId('back').click();

  await page.getByTestId('tab-forecast').click();
  await expect(page.getByTestId('outlook')).toContainText('Thursday is your best day');
  await page.getByTestId('tab-today').click();
  await expect(page.getByTestId('grade-letter')).toHaveText('B');
  expect(requestUrls).toEqual([]);
});

test('the map is requested once, when Forecast opens, and lists its states', async ({
  app,
  page,
}) => {
  const requestUrls = recordRequests(page, '/v1/pollen-map');
  await app.launch();
  await app.waitForStoredConditions();
  expect(requestUrls).toEqual([]);

  await page.getByTestId('tab-forecast').click();
  await expect(page.getByTestId('pollen-map')).toContainText('Today, April 13');
  await page.getByTestId('map-type-tree').click();
  await expect(page.getByTestId('us-map')).toHaveAccessibleName(/^Map of tree pollen.*states\./);
  await page.getByTestId('map-list-open').click();

  await expect(page.getByTestId('map-list')).toContainText('Wyoming');
  expect(requestUrls).toHaveLength(3);
});

test('offline a day later, each screen shows its cached values under their own date', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/forecast' });
  await app.waitForStoredConditions();
  await page.waitForFunction(() => localStorage.getItem('pollen-maps'));

  await app.relaunch({ isOffline: true, time: '2027-04-14T17:10:00Z', path: '/forecast' });

  await expect(page.getByTestId('outlook')).toContainText('Forecast from Tuesday');
  await expect(page.getByTestId('pollen-map')).toContainText('Tuesday, April 13 · Out of date');
  await page.getByTestId('tab-today').click();
  for (const [topic, value] of Object.entries({ pollen: 'Grass4 High', air: '40Good' })) {
    await page.getByTestId(`open-${topic}`).click();
    const screen = page.getByTestId(`${topic}-screen`);
    await expect(screen).toContainText('Tuesday, April 13 · Updated 26 h ago');
    await expect(screen).toContainText("You're offline.");
    await expect(screen).toContainText(value);
    await page.getByTestId('back').click();
  }
});

test('a first launch offline shows typical seasons until the network returns', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/forecast', fakes: { network: { isOnline: false } } });
  await expect(page.getByTestId('conditions-error')).toContainText("You're offline.");
  await expect(page.getByTestId('pollen-map')).toContainText('Typical seasons in April');

  await app.pressDevControls('dev-network-online');

  await expect(page.getByTestId('pollen-map')).toContainText('Today, April 13');
  await expect(page.getByTestId('outlook')).toBeVisible();
});

for (const [path, testId] of Object.entries({
  '/': 'check-in-card',
  '/settings': 'settings-privacy',
  '/pollen': 'foods',
  '/air': 'hourly-aqi',
  '/forecast': 'map-user-state',
})) {
  test(`${path} clips no text at any screen size`, async ({ app, page }) => {
    await app.launch({ path });

    for (const viewport of Object.values(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await page.getByTestId(testId).last().scrollIntoViewIfNeeded();
      await expect.poll(() => findClippedTexts(page)).toEqual([]);
    }
  });
}

test('the share card becomes a 1080 by 1350 PNG, also from a scaled preview', async ({
  app,
  page,
}, testInfo) => {
  await page.setViewportSize(VIEWPORTS.small);
  await app.launch();
  await page.getByTestId('share-open').click();
  await expect(page.getByTestId('fixed-size-share-card')).toContainText(
    /Austin.*April 13.*D.*Grass4High/,
  );

  const downloading = page.waitForEvent('download');
  await page.getByTestId('share-image').click();
  const download = await downloading;

  const imagePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(imagePath);
  const png = await readFile(imagePath);
  expect(download.suggestedFilename()).toBe('catkin-2027-04-13.png');
  // The IHDR chunk holds the width at byte 16 and the height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});
