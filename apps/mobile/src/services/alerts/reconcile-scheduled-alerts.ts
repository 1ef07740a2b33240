import type { AppContext } from '../app-context';

export async function reconcileScheduledAlerts(_app: AppContext): Promise<void> {}
