import { isUnhealthyAqi } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { formatLocalDate, getLocalDate } from '@catkin/core/dates';
import { getTomorrowTrend, type PollenTrend } from '@catkin/core/forecast';
import { findBestOutdoorWindow } from '@catkin/core/outdoors';
import { getSelectedUpi, MAX_UPI } from '@catkin/core/pollen';

import { getSnapshotTone, getUpiTone } from '../constants/tones';
import { formatHourRange, formatTimestamp } from '../format/dates';
import type { FormatPreferences } from '../format/format-preferences';
import { ALLERGEN_LABELS, formatUpi, NO_VALUE } from '../format/labels';
import { describeOutdoorWindow, TREND_LABELS } from '../format/outdoor-text';
import {
  formatAqi,
  formatGradeWithArticle,
  formatTopPollen,
  listMissingParts,
} from '../format/snapshot-text';
import { formatStandardReading } from '../format/standard-reading';
import { joinWords } from '../format/text';
import type { WidgetContent, WidgetTile } from '../platform/widget-host';
import { buildPlaceholderContent } from './placeholder-content';
import { getWidgetColors } from './widget-colors';

const TREND_ARROWS: Record<PollenTrend, string> = { higher: '↑', same: '→', lower: '↓' };

function buildTomorrowTile({ forecast, allergens }: ConditionsSnapshot): WidgetTile {
  const tomorrow = forecast[1];
  const trend = getTomorrowTrend(forecast, allergens);
  if (!tomorrow || !trend) return { label: 'Tomorrow', value: NO_VALUE, note: 'No pollen data' };
  const level = formatUpi(getSelectedUpi(tomorrow, allergens));
  return {
    label: 'Tomorrow',
    value: `${TREND_ARROWS[trend]} ${TREND_LABELS[trend]}`,
    note: `Pollen ${level}${tomorrow.estimated ? ' (estimate)' : ''}`,
  };
}

function formatShortPollen({ topAllergen }: ConditionsSnapshot): string {
  if (!topAllergen) return 'No data';
  const { allergen, upi } = topAllergen;
  return `${upi === 0 ? 'Pollen' : ALLERGEN_LABELS[allergen]} ${upi}`;
}

/** The headline already names missing pollen. */
function formatDetail(snapshot: ConditionsSnapshot): string {
  const missingParts = listMissingParts(snapshot).filter((part) => part !== 'pollen');
  return missingParts.length > 0
    ? `No ${joinWords(missingParts)} data`
    : formatAqi(snapshot.aqi.overall);
}

function formatUpdatedText(snapshot: ConditionsSnapshot, preferences: FormatPreferences): string {
  const { fetchedAt, location, localDate } = snapshot;
  const isToday = getLocalDate(Date.parse(fetchedAt), location.timezone) === localDate;
  const time = formatTimestamp(fetchedAt, location.timezone, preferences);
  return `${isToday ? 'Updated' : 'Yesterday'} ${time}`;
}

function formatSpokenText(snapshot: ConditionsSnapshot): string {
  const { grade, aqi } = snapshot;
  const air = isUnhealthyAqi(aqi.overall) ? `, but the air quality index is ${aqi.overall}` : '';
  const opening = grade
    ? `Today's grade is ${formatGradeWithArticle(grade)}`
    : "There's no grade right now";
  return `${opening}${air}. ${formatStandardReading(snapshot)}`;
}

function buildFreshContent(
  snapshot: ConditionsSnapshot,
  preferences: FormatPreferences,
): WidgetContent {
  const { grade, aqi, topAllergen } = snapshot;
  const upi = topAllergen?.upi ?? null;
  const airWarning = isUnhealthyAqi(aqi.overall) ? `AQI ${aqi.overall}` : '';
  const placeholder = buildPlaceholderContent({
    headline: formatTopPollen(snapshot),
    shortHeadline: formatShortPollen(snapshot),
    detail: formatDetail(snapshot),
    spokenText: formatSpokenText(snapshot),
  });

  const window = findBestOutdoorWindow(snapshot);
  const bestTime = window
    ? formatHourRange(window.startTime, window.endTime, preferences)
    : NO_VALUE;
  const bestTimeTile = {
    label: window?.isTomorrow ? 'Best time tomorrow' : 'Best time out',
    value: bestTime,
    note: describeOutdoorWindow(window, snapshot),
  };
  // The footnote has no room for a caution or a date, so it then keeps the air quality.
  const isPlainWindow = grade && !airWarning && window?.cautions.length === 0 && !window.isTomorrow;

  return {
    ...placeholder,
    updatedText: formatUpdatedText(snapshot, preferences),
    letter: grade ?? NO_VALUE,
    airWarning,
    footnote: isPlainWindow ? `Best time ${bestTime}` : placeholder.detail,
    inlineText: [grade, airWarning, placeholder.headline].filter(Boolean).join(' · '),
    segments:
      grade && upi !== null ? Array.from({ length: MAX_UPI }, (_, index) => index < upi) : [],
    tiles: [bestTimeTile, buildTomorrowTile(snapshot)],
    colors: getWidgetColors(getSnapshotTone(snapshot), getUpiTone(upi)),
  };
}

/** Has no letter: the smallest widgets have no room to put an old grade under its own date. */
function buildStaleContent({ localDate }: ConditionsSnapshot): WidgetContent {
  return buildPlaceholderContent({
    headline: 'Tap to refresh',
    shortHeadline: 'Refresh',
    detail: `Last reading ${formatLocalDate(localDate, 'MMM D')}`,
    spokenText: `Your last reading is from ${formatLocalDate(localDate, 'MMMM D')}. Open Catkin to get today's grade.`,
  });
}

/** The part of a widget's content that comes from `snapshot`. */
export function buildConditionsContent(
  snapshot: ConditionsSnapshot | null,
  preferences: FormatPreferences,
): WidgetContent {
  if (!snapshot) {
    return buildPlaceholderContent({
      headline: 'No reading yet',
      shortHeadline: 'No data',
      detail: 'Tap to load today',
      spokenText: "There's no reading yet. Open Catkin to get today's grade.",
    });
  }
  return snapshot.stale ? buildStaleContent(snapshot) : buildFreshContent(snapshot, preferences);
}
