import type { Page } from '@playwright/test';

import type { AppDriver } from '../fixtures/app-driver';
import type { ScreenStates } from './screen-state';

async function openSeededHistory(app: AppDriver, page: Page) {
  await app.launch({ path: '/journal' });
  await app.pressDevControls('dev-seed-10');
  await page.getByRole('button', { name: /^Monday, April 12, (Good|Okay|Rough)/ }).waitFor();
}

async function openSeededRoutine(app: AppDriver, page: Page) {
  await openSeededHistory(app, page);
  await page.getByTestId('journal-routine').click();
  await page.getByTestId('routine-edit').waitFor();
}

async function openEmptyRoutine(app: AppDriver, page: Page) {
  await app.launch({ path: '/journal' });
  await page.getByTestId('journal-routine').click();
  await page.getByTestId('routine-add').waitFor();
}

export const JOURNAL_STATES: ScreenStates = {
  'journal-checked-in-today': async (app, page) => {
    await app.launch();
    await page.getByTestId('grade-hero').waitFor();
    await page.getByTestId('check-in-good').click();
    await page.getByTestId('snackbar').waitFor();
  },
  'journal-empty': async (app, page) => {
    await app.launch({ path: '/journal' });
    await page.getByTestId('calendar').waitFor();
  },
  'journal-unreadable': async (app, page) => {
    await app.launch({ path: '/journal', fakes: { disk: { mode: 'unreadable' } } });
    await page.getByTestId('journal-error').waitFor();
  },
  'journal-save-failed': async (app, page) => {
    await app.launch({ fakes: { disk: { mode: 'full' } } });
    await page.getByTestId('check-in-good').click();
    await page.getByText(/Couldn't save that/).waitFor();
  },
  'journal-history': openSeededHistory,
  'journal-check-in-sheet': async (app, page) => {
    await openSeededHistory(app, page);
    await page.getByTestId('calendar-day-2027-04-12').click();
    await page.getByTestId('note-input').fill('Itchy eyes after the school run.');
  },
  'journal-routine-empty': openEmptyRoutine,
  'journal-routine-log': openSeededRoutine,
  'journal-routine-editing': async (app, page) => {
    await openSeededRoutine(app, page);
    await page.getByTestId('routine-edit').click();
  },
  'journal-routine-item-invalid': async (app, page) => {
    await openEmptyRoutine(app, page);
    await page.getByTestId('routine-add').click();
    await page
      .getByTestId('item-name-input')
      .fill('Saline rinse after every walk through the park');
    await page.getByRole('alert').waitFor();
  },
  'journal-routine-entry-sheet': async (app, page) => {
    await openSeededRoutine(app, page);
    await page.getByTestId('routine-entry').first().click();
    await page.getByTestId('amount-input').waitFor();
  },
};
