import type { Page } from '@playwright/test';

import type { ScreenStates } from './screen-state';

async function openGuide(page: Page, id: string): Promise<void> {
  await page.getByTestId(`guide-${id}`).click();
  await page.getByTestId('guide-sheet').waitFor();
}

export const WIDGETS_STATES: ScreenStates = {
  'check-in-link': async (app, page) => {
    await app.launch({ path: '/check-in?feeling=rough' });
    await page.getByText('Log today as Rough?').waitFor();
  },
  'check-in-link-no-feeling': async (app, page) => {
    await app.launch({ path: '/check-in' });
    await page.getByTestId('confirm-check-in').waitFor();
  },
  'settings-widgets-guide': async (app, page) => {
    await app.launch({ path: '/settings' });
    await openGuide(page, 'widgets');
  },
  'settings-voice-guide': async (app, page) => {
    await app.launch({ path: '/settings' });
    await openGuide(page, 'voice');
  },
};
