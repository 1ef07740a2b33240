import { loadAiConsent } from '../ai/ai-consent';
import { requestMorningReading } from '../ai/request-reading';
import { reconcileScheduledAlerts } from '../alerts/reconcile-scheduled-alerts';
import { updateLiveStatus } from '../alerts/update-live-status';
import type { AppContext } from '../app-context';
import { refreshEntitlement } from '../billing/entitlement';
import { refreshConditions } from '../conditions/refresh-conditions';
import { refreshHealthDays } from '../health/health-days';
import { refreshGpsLocation } from '../settings/location';
import { importQueuedCheckIns } from '../widgets/import-queued-check-ins';
import { updateWidgets } from '../widgets/update-widgets';
import { loadApp } from './load-app';
import { updateRenderedTime } from './rendered-time';

type Step = (app: AppContext) => Promise<unknown>;

/** Runs `steps` concurrently. A failed step stops no other, and the next synchronization repeats it. */
async function runSteps(app: AppContext, steps: Step[]): Promise<void> {
  const results = await Promise.allSettled(steps.map((step) => step(app)));
  for (const result of results) {
    if (result.status === 'rejected') console.warn('synchronization step failed', result.reason);
  }
}

/** Brings everything outside the app's own screens up to date with its state. */
export function updateSurfaces(app: AppContext): Promise<void> {
  return runSteps(app, [reconcileScheduledAlerts, updateLiveStatus, updateWidgets]);
}

/** Runs at launch, on each return to the foreground and in the background task. */
export async function synchronizeApp(
  app: AppContext,
  trigger: 'foreground' | 'background',
): Promise<void> {
  if (!(await loadApp(app))) return;
  updateRenderedTime(app);

  const foregroundSteps = [
    refreshGpsLocation,
    refreshEntitlement,
    loadAiConsent,
    refreshHealthDays,
  ];
  await runSteps(app, [
    importQueuedCheckIns,
    refreshConditions,
    ...(trigger === 'foreground' ? foregroundSteps : []),
  ]);
  if (trigger === 'foreground') void requestMorningReading(app);
  await updateSurfaces(app);
}
