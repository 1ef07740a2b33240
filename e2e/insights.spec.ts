import { PREMIUM_FAKES } from './fixtures/premium';
import { expect, test } from './fixtures/test';

for (const [userType, fakes] of Object.entries({ subscriber: PREMIUM_FAKES, 'free user': {} })) {
  test(`acceptance 8: a ${userType} with 10 check-ins sees "Not enough data yet"`, async ({
    app,
    page,
  }) => {
    await app.launch({ fakes });
    await app.pressDevControls('dev-seed-10');

    await page.getByTestId('tab-insights').click();

    const progress = page.getByTestId('insights-progress');
    await expect(progress).toContainText('10 of 14 check-ins');
    await expect(progress.getByText('Not enough data yet')).toBeVisible();
  });
}

test('90 check-ins give a limit, which the week chart flags days against', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/insights', fakes: PREMIUM_FAKES });
  await app.pressDevControls('dev-seed-90');

  await expect(page.getByTestId('personal-limit')).toContainText(
    '3ModerateAt this level, 13 of your 16 days were rough.',
  );
  await expect(page.getByTestId('patterns')).toContainText(/88% ·\s*29 of 33/);

  await page.getByTestId('open-week-outlook').click();

  const outlook = page.getByTestId('week-outlook');
  await expect(outlook).toContainText('Above your limit: today and Wednesday');
  await expect(outlook).toContainText('At your limit: Thursday');
  await expect(outlook.getByRole('img', { name: /Your limit is 3 Moderate/ })).toBeVisible();
  await expect(outlook.getByTestId('outlook-limit-line')).toBeAttached();
  await expect(outlook.getByTestId('outlook-bar')).toHaveCount(7);
  await expect(outlook.getByTestId('outlook-bar').locator('[stroke-dasharray]')).toHaveCount(2);
});

test('a denial keeps the Connect prompt, which works once access is allowed', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/insights', fakes: { ...PREMIUM_FAKES, health: { mode: 'denied' } } });

  await page.getByTestId('health-connect').click();
  await expect(page.getByTestId('health-problem')).toContainText('shared no data');

  await app.pressDevControls('dev-health-granted');
  await page.getByTestId('health-connect').click();

  await expect(page.getByTestId('health-comparison')).toContainText('6 h 10 min');
});

test('health stays connected across a restart, until it is disconnected in Settings', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/insights', fakes: PREMIUM_FAKES });
  await page.getByTestId('health-connect').click();
  await expect(page.getByTestId('health-comparison')).toContainText('Above usual');
  await app.relaunch({ path: '/insights' });
  await expect(page.getByTestId('health-comparison')).toBeVisible();

  await page.getByTestId('tab-settings').click();
  await page.getByRole('switch', { name: 'Apple Health' }).click();

  await expect(page.getByTestId('snackbar')).toContainText('health data is deleted');
  await page.getByTestId('tab-insights').click();
  await expect(page.getByTestId('health-connect')).toBeVisible();
});
