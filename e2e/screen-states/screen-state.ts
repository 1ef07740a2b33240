import type { Page } from '@playwright/test';

import type { AppDriver } from '../fixtures/app-driver';

/** Functions that each open one state of one screen and wait until it shows, by state name. */
export type ScreenStates = Record<string, (app: AppDriver, page: Page) => Promise<unknown>>;
