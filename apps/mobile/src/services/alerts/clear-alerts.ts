import type { AppContext } from '../app-context';

/** Removes pending and delivered alerts and the live status, after any update in flight. */
export function clearAlerts(app: AppContext): Promise<void> {
  return app.queues.alerts(async () => {
    await Promise.all([app.alerts.clear(), app.liveStatus.end()]);
  });
}
