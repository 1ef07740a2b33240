import type { Page } from '@playwright/test';

import {
  doubleTextSize,
  fitViewportToContent,
  VIEWPORTS,
  waitForAnimations,
} from '../fixtures/page-layout';
import { test } from '../fixtures/test';
import { SCREEN_STATES } from '../screen-states';

function saveScreenshot(page: Page, name: string): Promise<Buffer> {
  const style = '[data-testid="dev-panel-open"] { visibility: hidden }';
  return page.screenshot({ path: `screenshots/${name}.png`, style });
}

async function saveLightAndDark(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
}

for (const [name, openState] of SCREEN_STATES) {
  test(`${name} in light and dark`, async ({ app, page }) => {
    await openState(app, page);
    for (const size of ['phone', 'small', 'unfolded'] as const) {
      await fitViewportToContent(page, VIEWPORTS[size]);
      await saveLightAndDark(page, `${name}.${size}`);
    }
  });
}

test('today-glance in light and dark', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.cover);
  await app.launch();
  await page.getByTestId('glance').waitFor();
  await waitForAnimations(page);
  await saveLightAndDark(page, 'today-glance.cover');
});

test.describe(() => {
  test.use({ fontScale: 2 });

  for (const [name, openState] of SCREEN_STATES) {
    test(`${name} with 200% text`, async ({ app, page }) => {
      await openState(app, page);
      await doubleTextSize(page);
      await fitViewportToContent(page, VIEWPORTS.phone);
      await saveScreenshot(page, `${name}.large-text`);
    });
  }
});
