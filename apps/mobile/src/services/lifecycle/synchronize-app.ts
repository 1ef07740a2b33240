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

/** Exceeds the API timeout. GPS, billing and the health store have no timeout of their own. */
const REFRESH_TIMEOUT_MS = 15_000;

type Step = (app: AppContext) => Promise<unknown>;

/** Runs `steps` concurrently. A failed step stops no other, and the next synchronization repeats it. */
async function runSteps(app: AppContext, steps: Step[]): Promise<void> {
  const results = await Promise.allSettled(steps.map((step) => step(app)));
  for (const result of results) {
    if (result.status === 'rejected') console.warn('synchronization step failed', result.reason);
  }
}

/** Resolves when `operation` does, or after `timeoutMs`. `operation` continues in either case. */
function waitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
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

  // Taps are dated in the active location's time zone, which the GPS step can change.
  await runSteps(app, [importQueuedCheckIns]);

  const foregroundSteps = [
    refreshGpsLocation,
    refreshEntitlement,
    loadAiConsent,
    refreshHealthDays,
  ];
  const steps = [refreshConditions, ...(trigger === 'foreground' ? foregroundSteps : [])];
  await waitWithTimeout(runSteps(app, steps), REFRESH_TIMEOUT_MS);
  if (trigger === 'foreground') void requestMorningReading(app);
  await updateSurfaces(app);
}
