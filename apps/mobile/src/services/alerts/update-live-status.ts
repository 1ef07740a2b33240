import { isUnhealthyAqi } from '@catkin/core/air';
import { planLiveStatus, type LiveStatusPlan } from '@catkin/core/alerts';

import { getSnapshotTone } from '../../constants/tones';
import { formatBestTimeToday } from '../../format/alerts/alert-text';
import { formatLongDate, formatWeekday } from '../../format/dates';
import type { FormatPreferences } from '../../format/format-preferences';
import { ALLERGEN_LABELS, NO_VALUE } from '../../format/labels';
import { formatAqi, formatTopPollen } from '../../format/snapshot-text';
import type { LiveStatusContent } from '../../platform/live-status';
import type { AppContext } from '../app-context';
import { getFormatPreferences, getSnapshot } from '../current-state';

function buildContent(
  { snapshot, level, expiresAtMs }: LiveStatusPlan,
  preferences: FormatPreferences,
): LiveStatusContent {
  const { grade, aqi, localDate, locationLabel } = snapshot;
  const topPollen = formatTopPollen(snapshot);
  const isAirUnhealthy = isUnhealthyAqi(aqi.overall);
  const bestTime = isAirUnhealthy ? null : formatBestTimeToday(snapshot, preferences);
  return {
    grade: grade ?? NO_VALUE,
    shortTitle: isAirUnhealthy
      ? `AQI ${aqi.overall}`
      : `${ALLERGEN_LABELS[level.allergen]} ${level.upi}`,
    title: grade ? `${grade} · ${topPollen}` : topPollen,
    detail: bestTime ?? formatAqi(aqi.overall),
    caption: `${locationLabel} · ${formatLongDate(localDate)}`,
    expiredText: `${formatWeekday(localDate)}'s pollen status has ended`,
    expiresAtMs,
    tone: getSnapshotTone(snapshot),
  };
}

/** Starts, updates or ends the live status, so that it runs exactly on high-pollen days. */
export function updateLiveStatus(app: AppContext): Promise<void> {
  return app.queues.alerts(() => {
    const { onboarded, liveStatus } = app.stores.settings.getState();
    const snapshot = onboarded && liveStatus ? getSnapshot(app) : null;
    const plan = snapshot && planLiveStatus(snapshot);
    return plan
      ? app.liveStatus.show(buildContent(plan, getFormatPreferences(app)))
      : app.liveStatus.end();
  });
}
