import { addDays, getInstantAt, getLocalDate, listDates, MINUTE_MS } from '@catkin/core/dates';
import type { HealthRecords, HealthSample, TimeInterval } from '@catkin/core/health';
import { createStore } from 'zustand/vanilla';

import type { HealthAvailability, HealthSource } from '../src/platform/health-source';

/** `recent` has three earlier days, `partial` sleep only, and `missing` no health store installed. */
export const HEALTH_MODES = [
  'granted',
  'recent',
  'partial',
  'denied',
  'missing',
  'unsupported',
  'failing',
] as const;
export type HealthMode = (typeof HEALTH_MODES)[number];

interface FakeHealthState {
  mode: HealthMode;
  permissionRequestCount: number;
  readCount: number;
  settingsOpenCount: number;
}

const TIMEZONE = 'America/Chicago';
const AWAKE_GAP_MS = 20 * MINUTE_MS;
const AVAILABILITY_BY_MODE: Partial<Record<HealthMode, HealthAvailability>> = {
  missing: 'installRequired',
  unsupported: 'unsupported',
};

const TODAY_VALUES = { sleepMin: 370, hrvMs: 48, restingHr: 68 };
/** Repeats weekly, so that the medians of 28 days are 440 min, 51 ms and 60 bpm. */
const WEEKLY_VARIATIONS = [0, 2, -1, 3, -3, 1, -2];

function getDayValues(daysAgo: number): typeof TODAY_VALUES {
  if (daysAgo === 0) return TODAY_VALUES;
  const variation = WEEKLY_VARIATIONS[daysAgo % WEEKLY_VARIATIONS.length] ?? 0;
  return { sleepMin: 440 + 12 * variation, hrvMs: 51 + 2 * variation, restingHr: 60 - variation };
}

/** A watch records two intervals around a time awake, and a phone records part of the second. */
function buildNight(wakeMs: number, sleepMin: number): TimeInterval[] {
  const halfMs = (sleepMin / 2) * MINUTE_MS;
  const firstEndMs = wakeMs - halfMs - AWAKE_GAP_MS;
  return [
    { startMs: firstEndMs - halfMs, endMs: firstEndMs },
    { startMs: wakeMs - halfMs, endMs: wakeMs },
    { startMs: wakeMs - halfMs / 2, endMs: wakeMs },
  ];
}

function buildSamples(wakeMs: number, values: number[]): HealthSample[] {
  return values.map((value, index) => ({ instantMs: wakeMs - index * 90 * MINUTE_MS, value }));
}

function buildRecords({ startMs, endMs }: TimeInterval, mode: HealthMode): HealthRecords {
  const today = getLocalDate(endMs, TIMEZONE);
  const startDate = mode === 'recent' ? addDays(today, -3) : getLocalDate(startMs, TIMEZONE);
  const days = listDates(startDate, today)
    .reverse()
    .map((date, daysAgo) => ({
      wakeMs: getInstantAt(date, '06:45', TIMEZONE),
      ...getDayValues(daysAgo),
    }))
    .filter(({ wakeMs }) => startMs <= wakeMs && wakeMs <= endMs);
  const heartDays = mode === 'partial' ? [] : days;
  return {
    sleep: days.flatMap(({ wakeMs, sleepMin }) => buildNight(wakeMs, sleepMin)),
    hrvMs: heartDays.flatMap(({ wakeMs, hrvMs }) =>
      buildSamples(wakeMs, [hrvMs - 6.4, hrvMs + 0.2, hrvMs + 11.7]),
    ),
    restingHr: heartDays.flatMap(({ wakeMs, restingHr }) => buildSamples(wakeMs, [restingHr])),
  };
}

/** A watch wearer in Austin whose last night was short, with a raised resting heart rate. */
export function createFakeHealth() {
  const state = createStore<FakeHealthState>(() => ({
    mode: 'granted',
    permissionRequestCount: 0,
    readCount: 0,
    settingsOpenCount: 0,
  }));

  function incrementCounter(counter: Exclude<keyof FakeHealthState, 'mode'>): Promise<void> {
    state.setState((current) => ({ [counter]: current[counter] + 1 }));
    return Promise.resolve();
  }

  const source: HealthSource = {
    name: 'Apple Health',
    getAvailability: () =>
      Promise.resolve(AVAILABILITY_BY_MODE[state.getState().mode] ?? 'available'),
    requestPermission: () => incrementCounter('permissionRequestCount'),
    async readRecords(interval) {
      await incrementCounter('readCount');
      const { mode } = state.getState();
      if (mode === 'denied') return { sleep: [], hrvMs: [], restingHr: [] };
      if (mode === 'failing' || mode in AVAILABILITY_BY_MODE) {
        throw new Error(`health store is unreadable in mode ${mode}`);
      }
      return buildRecords(interval, mode);
    },
    openSettings: () => incrementCounter('settingsOpenCount'),
  };
  return { ...source, state };
}
