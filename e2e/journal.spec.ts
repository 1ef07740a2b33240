import { expect, test } from './fixtures/test';

test('acceptance 4: checking in twice leaves one entry with the later feeling', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByTestId('grade-letter')).toHaveText('D');

  await page.getByTestId('check-in-good').click();
  await page.getByTestId('check-in-rough').click();
  await expect(page.getByTestId('snackbar')).toContainText('Changed to Rough');
  await app.relaunch({ path: '/journal' });

  await expect(page.getByTestId(/^history-entry-/)).toHaveText([/Rough · Today.*Grass 4 · AQI 40/]);
});

test('a past day can be logged, deleted and restored with Undo', async ({ app, page }) => {
  await app.launch({ path: '/journal' });
  const entry = page.getByTestId('history-entry-2027-04-05');

  await page.getByTestId('calendar-day-2027-04-05').click();
  await page.getByTestId('feeling-okay').click();
  await page.getByTestId('note-input').fill('<b>café</b> 🤧');
  await page.getByTestId('form-save').click();
  await entry.click();
  await page.getByTestId('form-delete').click();
  await expect(entry).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(entry).toContainText('<b>café</b> 🤧');
});

test('scrolling History loads pages up to the oldest check-in', async ({ app, page }) => {
  await app.launch({ path: '/journal' });
  await app.pressDevControls('dev-seed-90');
  await page.getByTestId('history-entry-2027-04-12').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByTestId('history-entry-2027-01-13').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test("a routine entry's amount and time can be edited, but not into the future", async ({
  app,
  page,
}) => {
  const pressControls = async (...testIds: string[]) => {
    for (const testId of testIds) await page.getByTestId(testId).click();
  };
  await app.launch({ path: '/journal' });
  await pressControls('journal-routine', 'routine-add');
  await page.getByTestId('item-name-input').fill('Antihistamine');
  await page.getByTestId('item-unit-input').fill('tablets');
  await pressControls('form-save');
  await page.getByRole('button', { name: 'Log Antihistamine' }).click();

  await pressControls('routine-entry');
  await page.getByTestId('amount-input').fill('0,5');
  await pressControls('time-picker', 'time-picker-hour-8', 'time-picker-minute-30');
  await pressControls('time-picker-period-pm', 'time-picker-done', 'form-save');
  await expect(page.getByText("That time hasn't come yet.")).toBeVisible();
  await page.getByRole('button', { name: 'Previous day' }).click();
  await pressControls('form-save');

  await expect(page.getByTestId('routine-entry')).toContainText('8:30 PM · 0.5 tablets');
  await expect(page.getByTestId('routine-item')).toContainText('Last: Yesterday, 8:30 PM');
});
