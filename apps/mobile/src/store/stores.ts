import type { Clock } from '../platform/device';
import { createAiStore } from './ai-store';
import { createAlertsStore } from './alerts-store';
import { createConditionsStore } from './conditions-store';
import { createJournalStore } from './journal-store';
import { createPollenMapStore } from './pollen-map-store';
import { createPremiumStore } from './premium-store';
import { createRuntimeStore } from './runtime-store';
import { createSettingsStore } from './settings-store';
import { createSnackbarStore } from './snackbar-store';

export function createStores(clock: Clock) {
  return {
    ai: createAiStore(),
    alerts: createAlertsStore(),
    conditions: createConditionsStore(),
    journal: createJournalStore(),
    pollenMap: createPollenMapStore(),
    premium: createPremiumStore(),
    runtime: createRuntimeStore(clock.getNowMs()),
    settings: createSettingsStore(),
    snackbar: createSnackbarStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;
