import { getAqiCategory, isUnhealthyAqi } from '@catkin/core/air';
import type { HourlyAlertFacts, PlannedAlert, WeeklyAlertFacts } from '@catkin/core/alerts';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { findBestOutdoorWindow } from '@catkin/core/outdoors';

import { formatHour, formatHourRange, formatWeekday } from '../dates';
import type { FormatPreferences } from '../format-preferences';
import { ALLERGEN_LABELS, AQI_LABELS, formatUpi, getUpiLabel } from '../labels';
import { formatAqi, formatGradeWithArticle, formatTopPollen } from '../snapshot-text';
import { formatPercent } from '../units';

interface AlertText {
  title: string;
  body: string;
}

/** "Best time 7–9 AM". Null when no window is left today, or the best one has a caution. */
export function formatBestTimeToday(
  snapshot: ConditionsSnapshot,
  preferences: FormatPreferences,
): string | null {
  const window = findBestOutdoorWindow(snapshot);
  if (!window || window.isTomorrow || window.cautions.length > 0) return null;
  return `Best time ${formatHourRange(window.startTime, window.endTime, preferences)}`;
}

function formatBriefing(
  snapshot: ConditionsSnapshot | null,
  place: string,
  preferences: FormatPreferences,
): AlertText {
  if (!snapshot) {
    return { title: 'Your morning briefing', body: `Open Catkin for today's grade in ${place}.` };
  }
  const { grade, aqi } = snapshot;
  const airWarning = isUnhealthyAqi(aqi.overall) ? `, with AQI ${aqi.overall}` : '';
  const sentences = [
    formatTopPollen(snapshot),
    formatAqi(aqi.overall),
    formatBestTimeToday(snapshot, preferences),
  ].filter((sentence) => sentence !== null);
  return {
    title: grade
      ? `${place} gets ${formatGradeWithArticle(grade)} today${airWarning}`
      : `This morning in ${place}`,
    body: `${sentences.join('. ')}.`,
  };
}

function formatHourlyAlert(
  { type, phase, onsetTime, peakValue }: HourlyAlertFacts,
  place: string,
  preferences: FormatPreferences,
): AlertText {
  const hour = formatHour(onsetTime, preferences);
  const isPast = phase === 'past';
  const when = { upcoming: `from ${hour}`, current: 'today', past: `around ${hour}` }[phase];
  switch (type) {
    case 'air': {
      const aqi = `${peakValue} (${AQI_LABELS[getAqiCategory(peakValue)].toLowerCase()})`;
      return {
        title: `Unhealthy air in ${place}`,
        body: isPast
          ? `The AQI reached ${aqi} ${when}. Check it before you head out.`
          : `The AQI reaches ${aqi} ${when}. Keep the windows shut and time outside short.`,
      };
    }
    case 'pressure':
      return {
        title: `Pressure drop in ${place}`,
        body: `Air pressure ${isPast ? 'was' : 'is'} down by as much as ${peakValue} hPa in 12 hours ${when}.`,
      };
    case 'storm':
      return {
        title: `Thunderstorms ${isPast ? 'were ' : ''}likely in ${place}`,
        body: `The chance ${isPast ? 'reached' : 'reaches'} ${formatPercent(peakValue)} ${when}. Storms can stir up pollen.`,
      };
  }
}

function formatWeeklySummary({ checkInCount, pollenPeak }: WeeklyAlertFacts): AlertText {
  const checkIns =
    checkInCount === 0
      ? 'You can still log any day of this week.'
      : `You checked in on ${checkInCount} of 7 days.`;
  const peak =
    pollenPeak &&
    `Highest pollen recorded: ${ALLERGEN_LABELS[pollenPeak.allergen]} ${formatUpi(pollenPeak.upi)} on ${formatWeekday(pollenPeak.localDate)}.`;
  return { title: 'Your week in Catkin', body: peak ? `${peak} ${checkIns}` : checkIns };
}

export function formatAlertText(
  alert: PlannedAlert,
  place: string,
  preferences: FormatPreferences,
): AlertText {
  switch (alert.type) {
    case 'briefing':
      return formatBriefing(alert.snapshot, place, preferences);
    case 'pollen': {
      const { allergen, upi } = alert.level;
      return {
        title: `${ALLERGEN_LABELS[allergen]} pollen is ${getUpiLabel(upi).toLowerCase()} today`,
        body: `It's ${upi} of 5 in ${place}. Keep the windows shut if you can.`,
      };
    }
    case 'air':
    case 'pressure':
    case 'storm':
      return formatHourlyAlert(alert, place, preferences);
    case 'weekly':
      return formatWeeklySummary(alert);
    case 'reminder':
      return { title: 'How was your day?', body: 'Checking in takes one tap.' };
  }
}
