import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { AppDriver } from '../fixtures/app-driver';
import { FORMAT_1_BACKUP_PATH, pickBackup } from '../fixtures/data';
import type { ScreenStates } from './screen-state';

async function openRestorePreview(app: AppDriver, page: Page): Promise<void> {
  await app.launch({ path: '/settings' });
  await pickBackup(page, await readFile(FORMAT_1_BACKUP_PATH));
  await page.getByTestId('restore-preview').waitFor();
}

export const DATA_STATES: ScreenStates = {
  'export-sheet': async (app, page) => {
    await app.launch({ path: '/journal' });
    await app.pressDevControls('dev-seed-20');
    await page.getByTestId('export-open').click();
    await page.getByText('20 of 30 days logged').waitFor();
  },
  'export-sheet-empty': async (app, page) => {
    await app.launch({ path: '/journal' });
    await page.getByTestId('export-open').click();
    await page.getByTestId('export-format-csv').click();
    await page.getByText('Nothing logged in this period').waitFor();
  },
  'data-backup': async (app, page) => {
    await app.launch({ path: '/settings' });
    await page.getByTestId('backup-open').click();
    await page.getByTestId('backup-share').waitFor();
  },
  'data-restore-refused': async (app, page) => {
    await app.launch({ path: '/settings' });
    await pickBackup(page, Buffer.from('Date,Feeling'));
    await page.getByTestId('restore-error').waitFor();
  },
  'data-restore-preview': openRestorePreview,
  'data-restore-result': async (app, page) => {
    await openRestorePreview(app, page);
    await page.getByTestId('restore-confirm').click();
    await page.getByTestId('restore-result').waitFor();
  },
  'data-delete': async (app, page) => {
    await app.launch({ path: '/settings' });
    await page.getByTestId('delete-data-open').click();
    await page.getByTestId('delete-data-confirm').waitFor();
  },
};
