import { getLocalDate } from '@catkin/core/dates';
import { buildHealthDays, getHealthReadInterval, type HealthDaily } from '@catkin/core/health';

import { replaceHealthDays } from '../../db/insights/health-days';
import type { HealthAvailability } from '../../platform/health-source';
import { selectIsPremium } from '../../store/premium-store';
import type { AppContext } from '../app-context';
import { getTimezone, watchForDeletion } from '../current-state';
import { writeJournalIfChanged } from '../journal/write-journal';

/** `empty` covers a denial, which iOS reports as no data. `skipped` means that nothing was stored. */
export type HealthReadStatus =
  'ready' | 'empty' | 'skipped' | Exclude<HealthAvailability, 'available'>;

function isConnected(app: AppContext): boolean {
  return app.stores.settings.getState().healthConnected;
}

export async function readHealthDays(app: AppContext): Promise<HealthDaily[]> {
  const nowMs = app.clock.getNowMs();
  const timezone = getTimezone(app);
  const records = await app.health.readRecords(getHealthReadInterval(nowMs, timezone));
  return buildHealthDays(records, getLocalDate(nowMs, timezone), timezone);
}

/** Empties the table instead when health is disconnected by the time that the write runs. */
export async function storeHealthDays(app: AppContext, days: HealthDaily[]): Promise<void> {
  await writeJournalIfChanged(app, (sql) => replaceHealthDays(sql, isConnected(app) ? days : []));
}

/**
 * Replaces the stored days of a connected subscriber. Call it in the foreground only.
 * When the health store cannot be read, it rejects and the stored days stay.
 */
export async function refreshHealthDays(app: AppContext): Promise<HealthReadStatus> {
  if (!isConnected(app)) {
    // Completes a disconnection whose deletion failed.
    await storeHealthDays(app, []);
    return 'skipped';
  }
  if (!selectIsPremium(app.stores.premium.getState())) return 'skipped';

  const wasDeleted = watchForDeletion(app);
  const availability = await app.health.getAvailability();
  const days = availability === 'available' ? await readHealthDays(app) : [];
  if (wasDeleted() || !isConnected(app)) return 'skipped';
  await storeHealthDays(app, days);
  if (availability !== 'available') return availability;
  return days.length > 0 ? 'ready' : 'empty';
}
