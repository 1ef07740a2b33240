import { listDates } from '@catkin/core/dates';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { downloadFile, pickBackup } from './fixtures/data';
import { expect, test } from './fixtures/test';

async function downloadCsvRows(page: Page): Promise<Record<string, string>[]> {
  await page.getByTestId('tab-journal').click();
  await page.getByTestId('export-open').click();
  await page.getByTestId('export-format-csv').click();
  const { buffer } = await downloadFile(page, 'export-share');
  await expect(page.getByTestId('export-sheet')).toBeHidden();
  return Papa.parse<Record<string, string>>(buffer.toString(), { header: true }).data;
}

async function completeOnboarding(page: Page): Promise<void> {
  const steps = ['onboarding-next', 'allergen-grass', 'onboarding-next', 'location-gps'];
  for (const testId of steps) await page.getByTestId(testId).click();
  await page.getByTestId('alert-switch-pollen').waitFor();
  await page.getByTestId('onboarding-next').click();
}

test('acceptance 5: the export covers 30 days, with conditions for each logged day', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressDevControls('dev-seed-20');

  const rows = await downloadCsvRows(page);

  expect(rows.map((row) => row.Date)).toEqual(listDates('2027-03-15', '2027-04-13'));
  const loggedRows = rows.filter((row) => row.Feeling !== '');
  expect(loggedRows.map((row) => row.Date)).toEqual(listDates('2027-03-24', '2027-04-12'));
  for (const row of loggedRows) {
    expect(row).toMatchObject({
      Location: 'Austin',
      Grade: expect.stringMatching(/^(A\+|[ABCDF])$/),
      'Grass (0-5)': expect.stringMatching(/^[0-5]$/),
      'US AQI': expect.stringMatching(/^\d+$/),
      'Humidity (%)': expect.stringMatching(/^\d+$/),
    });
  }
});

test('a backup brings the journal back after all data is deleted', async ({ app, page }) => {
  await app.launch();
  await app.pressDevControls('dev-seed-20');
  const expectedRows = await downloadCsvRows(page);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('backup-open').click();
  const backup = await downloadFile(page, 'backup-share');

  await page.getByTestId('delete-data-open').click();
  await page.getByTestId('delete-data-confirm').click();
  await completeOnboarding(page);
  await page.getByTestId('tab-settings').click();
  await pickBackup(page, backup.buffer);
  await page.getByTestId('restore-confirm').click();

  await expect(page.getByTestId('restore-result')).toContainText('Added or updated 20 check-ins');
  await page.getByTestId('restore-done').click();
  expect(await downloadCsvRows(page)).toEqual(expectedRows);
});
