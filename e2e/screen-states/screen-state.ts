import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from '../fixtures/app-driver';

type OpenState = (app: AppDriver, page: Page) => Promise<unknown>;

/** Functions that each open one state of one screen and wait until it shows, by state name. */
export type ScreenStates = Record<string, OpenState>;

/** Launches with `options`, presses the controls in `pressedIds`, then waits for `testId`. */
export function openState(
  options: LaunchOptions,
  testId: string,
  ...pressedIds: string[]
): OpenState {
  return async (app, page) => {
    await app.launch(options);
    for (const pressedId of pressedIds) await page.getByTestId(pressedId).click();
    await page.getByTestId(testId).waitFor();
  };
}
