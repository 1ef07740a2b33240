import { expect, test } from './fixtures/test';

const TODAY_ENTRY = 'history-entry-2027-04-13';

test('acceptance 3: Rough on the large widget gives a widget check-in for today', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByTestId('check-in-rough')).not.toBeChecked();

  await page.getByTestId('dev-panel-open').click();
  await expect(page.getByTestId('dev-widget-large')).toContainText('Grass 4 High');
  await page.getByTestId('dev-widget-rough').click();
  await page.getByTestId('dev-panel-close').click();

  await expect(page.getByTestId('check-in-rough')).toBeChecked();
  await page.getByTestId('tab-journal').click();
  await expect(page.getByTestId(TODAY_ENTRY)).toContainText('Rough');
  await expect(page.getByTestId(TODAY_ENTRY)).toContainText('From widget');
});

test('a tap made while the app was closed is logged under its own date', async ({ app, page }) => {
  const tappedAtMs = Date.parse('2027-04-11T00:10:00-05:00');
  const queuedCheckIns = [{ id: 'tap', feeling: 'okay', tappedAtMs }];

  await app.launch({ path: '/journal', fakes: { widgets: { queuedCheckIns } } });

  await expect(page.getByTestId('history-entry-2027-04-11')).toContainText('From widget');
});

test('Siri says the grade and logs a voice check-in', async ({ app, page }) => {
  await app.launch({ path: '/journal' });

  await page.getByTestId('dev-panel-open').click();
  await expect(page.getByTestId('dev-voice-answer')).toContainText("Today's grade is a D.");
  await page.getByTestId('dev-voice-good').click();
  await page.getByTestId('dev-panel-close').click();

  await expect(page.getByTestId(TODAY_ENTRY)).toContainText('By voice');
});

test('a check-in link saves on confirmation and leads to Today', async ({ app, page }) => {
  await app.launch({ path: '/check-in?feeling=rough' });

  await page.getByTestId('confirm-check-in-save').click();

  await expect(page.getByTestId('confirm-check-in')).toBeHidden();
  await expect(page.getByTestId('check-in-rough')).toBeChecked();
});
