import { getFetchedAtMs, STALE_AFTER_MS } from '@catkin/core/conditions';
import { addDays, formatLocalDate, getInstantAt, getLocalDate, HOUR_MS } from '@catkin/core/dates';
import { FEELINGS, type CheckIn } from '@catkin/core/journal';

import { findCheckIn } from '../../db/journal/check-ins';
import { formatWeekday } from '../../format/dates';
import { FEELING_LABELS } from '../../format/labels';
import type { WidgetContent, WidgetEntry } from '../../platform/widget-host';
import { buildConditionsContent } from '../../widgets/conditions-content';
import { SETUP_CONTENT } from '../../widgets/placeholder-content';
import type { AppContext } from '../app-context';
import {
  getActiveConditions,
  getFormatPreferences,
  getLocation,
  getSnapshot,
  getTimezone,
  getToday,
} from '../current-state';

/**
 * Constant, because an iOS button addresses its entry by index, and a tap on a widget that was
 * drawn from a longer timeline would be dropped.
 */
const ENTRY_COUNT = 36;

export function isSetUp(app: AppContext): boolean {
  return app.stores.settings.getState().onboarded;
}

/** An unreadable journal must not keep the grade from updating. */
function readTodayCheckIn(app: AppContext): Promise<CheckIn | null> {
  return app.database
    .read((sql) => findCheckIn(sql, getToday(app)))
    .catch((error: unknown) => {
      console.warn('widgets omit the check-in because the journal is unreadable', error);
      return null;
    });
}

/** Returns a function that gives the content at any instant from now on. */
async function createContentBuilder(app: AppContext) {
  if (!isSetUp(app)) return () => SETUP_CONTENT;

  const checkIn = await readTodayCheckIn(app);
  const preferences = getFormatPreferences(app);
  const timezone = getTimezone(app);
  const place = getLocation(app)?.label ?? SETUP_CONTENT.place;
  const checkInOptions = FEELINGS.map((feeling) => ({ feeling, label: FEELING_LABELS[feeling] }));

  return (instantMs: number): WidgetContent => {
    const localDate = getLocalDate(instantMs, timezone);
    return {
      ...buildConditionsContent(getSnapshot(app, instantMs), preferences),
      place,
      weekday: formatWeekday(localDate),
      date: formatLocalDate(localDate, 'ddd, MMM D'),
      feeling: checkIn?.localDate === localDate ? checkIn.feeling : '',
      checkInOptions,
    };
  };
}

/** The start of each coming hourly row, and the instant at which the conditions become stale. */
function listConditionsChanges(app: AppContext, nowMs: number): number[] {
  const cached = getActiveConditions(app);
  if (!cached) return [];
  const staleAtMs = getFetchedAtMs(cached) + STALE_AFTER_MS + 1;
  const hourStarts = cached.conditions.hourly.map(({ time }) => Date.parse(time));
  // The second limit bounds the count when the phone's clock has been set back.
  const endMs = Math.min(staleAtMs, nowMs + STALE_AFTER_MS + HOUR_MS);
  return [...hourStarts, staleAtMs].filter((instantMs) => nowMs < instantMs && instantMs <= endMs);
}

function listMidnights(app: AppContext): number[] {
  const today = getToday(app);
  const timezone = getTimezone(app);
  return Array.from({ length: ENTRY_COUNT }, (_, index) =>
    getInstantAt(addDays(today, index + 1), '00:00', timezone),
  );
}

export async function buildCurrentWidgetContent(app: AppContext): Promise<WidgetContent> {
  const buildContent = await createContentBuilder(app);
  return buildContent(app.clock.getNowMs());
}

/** `ENTRY_COUNT` entries: the present, each change of the conditions, and each local midnight. */
export async function buildWidgetTimeline(app: AppContext): Promise<WidgetEntry[]> {
  const buildContent = await createContentBuilder(app);
  const nowMs = app.clock.getNowMs();
  const midnights = listMidnights(app);
  const instants = new Set([nowMs, ...listConditionsChanges(app, nowMs), ...midnights]);

  const entries: WidgetEntry[] = [];
  for (const startsAtMs of [...instants].sort((first, second) => first - second)) {
    const content = buildContent(startsAtMs);
    if (entries.length === ENTRY_COUNT - 1) {
      // The last entry stays forever, so it can show neither a date nor a check-in.
      const undated = { ...content, weekday: '', date: '', checkInOptions: [] };
      return [...entries, { startsAtMs, content: undated }];
    }
    // iOS marks a tap only in the entry that was pressed, so a repeated entry would hide the mark.
    const isRepeat = JSON.stringify(content) === JSON.stringify(entries.at(-1)?.content);
    if (!isRepeat || midnights.includes(startsAtMs)) entries.push({ startsAtMs, content });
  }
  return entries;
}
