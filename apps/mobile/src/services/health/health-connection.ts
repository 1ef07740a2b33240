import { selectIsPremium } from '../../store/premium-store';
import { withdrawHealthConsent } from '../ai/ai-consent';
import type { AppContext } from '../app-context';
import { openUpgradeSheet } from '../billing/upgrade-sheet';
import { watchForDeletion } from '../current-state';
import { saveSettings, updateSettings } from '../settings/update-settings';
import { reportFailure, showSnackbar } from '../snackbar';
import { readHealthDays, storeHealthDays, type HealthReadStatus } from './health-days';

/**
 * Asks for permission, and connects only when the health store then returns data.
 * A free user gets the upgrade sheet instead. Rejects when a read or a write fails.
 */
export async function connectHealth(app: AppContext): Promise<HealthReadStatus> {
  if (!selectIsPremium(app.stores.premium.getState())) {
    openUpgradeSheet(app);
    return 'skipped';
  }
  const wasDeleted = watchForDeletion(app);
  const availability = await app.health.getAvailability();
  if (availability !== 'available') return availability;

  await app.health.requestPermission();
  const days = await readHealthDays(app);
  if (wasDeleted()) return 'skipped';
  if (days.length === 0) return 'empty';
  await saveSettings(app, { healthConnected: true });
  await storeHealthDays(app, days);
  return 'ready';
}

/** Stops reading, deletes the stored days, and makes AI ask again after a reconnection. */
export async function disconnectHealth(app: AppContext): Promise<void> {
  if (!(await updateSettings(app, { healthConnected: false }))) return;
  const isDeleted = await reportFailure(
    app,
    storeHealthDays(app, []),
    "Disconnected, but the stored health data couldn't be deleted. Catkin will try again when you next open it.",
  );
  if (isDeleted)
    showSnackbar(app, { text: "Disconnected. Catkin's copy of your health data is deleted." });
  await withdrawHealthConsent(app, 'unasked');
}

export async function openHealthSettings(app: AppContext): Promise<void> {
  await reportFailure(app, app.health.openSettings(), `Couldn't open ${app.health.name}.`);
}
