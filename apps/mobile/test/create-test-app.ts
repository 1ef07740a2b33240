import type { CachedConditions } from '@catkin/core/conditions';
import { DEFAULT_SETTINGS, type Settings } from '@catkin/core/settings';
import { AUSTIN, buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createFakes } from '../../../dev/preview/src/fakes/create-fakes';
import type { ApiClient } from '../src/api/api-client';
import { ApiError } from '../src/api/api-error';
import { storedConditions } from '../src/db/stored-conditions';
import { storedSettings } from '../src/db/stored-settings';
import type { Services } from '../src/platform/services';
import { createAppContext } from '../src/services/app-context';
import { loadApp } from '../src/services/lifecycle/load-app';
import { createMemoryStorage } from './memory-storage';
import { openNodeSqlite } from './node-sqlite';

interface TestAppOptions {
  /** Merged into an onboarded user in Austin who selected grass. */
  settings?: Partial<Settings>;
  /** Defaults to `buildCachedConditions()`; null starts without conditions. */
  cached?: CachedConditions | null;
  nowMs?: number;
  /** Methods left out reject with a network error. */
  api?: Partial<ApiClient>;
  services?: Partial<Services>;
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new ApiError('network', 'the test defines no response for this request'));
}

/** A loaded app on fakes, a stopped clock and a real in-memory SQLite database. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { cached = buildCachedConditions(), nowMs = TEST_NOW_MS } = options;
  const fakes = createFakes();
  fakes.clock.stopAt(nowMs);

  const connection = openNodeSqlite();
  const services: Services = {
    ...fakes,
    api: {
      getConditions: rejectRequest,
      getPollenMap: rejectRequest,
      createAiReading: rejectRequest,
      createAiExplanation: rejectRequest,
      ...options.api,
    },
    keyValueStorage: createMemoryStorage(),
    openSqlite: async () => connection,
    ...options.services,
  };
  await storedSettings.write(services.keyValueStorage, {
    ...DEFAULT_SETTINGS,
    onboarded: true,
    allergens: ['grass'],
    manualPlace: AUSTIN,
    recentPlaces: [AUSTIN],
    ...options.settings,
  });
  if (cached) await storedConditions.write(services.keyValueStorage, [cached]);

  /** A new process on the same storage and fakes. */
  async function restartApp() {
    const app = createAppContext(services);
    await loadApp(app);
    return app;
  }

  return { app: await restartApp(), fakes, restartApp };
}
