import type { AppContext } from '../app-context';
import { reportFailure } from '../snackbar';
import { reconcileScheduledAlerts } from './reconcile-scheduled-alerts';
import { updateLiveStatus } from './update-live-status';

async function promptAndSchedule(app: AppContext): Promise<void> {
  app.stores.alerts.setState({ permission: await app.alerts.requestPermission() });
  await Promise.all([reconcileScheduledAlerts(app), updateLiveStatus(app)]);
}

/** Prompts when the system allows it, then schedules what is due. A failure is shown to the user. */
export async function requestAlertPermission(app: AppContext): Promise<void> {
  await reportFailure(app, promptAndSchedule(app), "Couldn't set up alerts on this phone.");
}
