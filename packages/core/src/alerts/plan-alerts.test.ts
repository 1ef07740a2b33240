import { describe, expect, test } from 'vitest';

import { getInstantAt, getLocalDate, getLocalTime, HOUR_MS, toTimestamp } from '../dates';
import type { Allergen } from '../pollen';
import { DEFAULT_SETTINGS, type AlertType } from '../settings';
import {
  AUSTIN,
  buildCachedConditions,
  buildTestSnapshot,
  type ConditionsOptions,
} from '../testing';
import { planAlerts, type AlertInputs } from './plan-alerts';

const { timezone } = AUSTIN;

/** `dateTime` is `MM-DD HH:mm` in Austin in 2027. April 13 is a Tuesday. */
function parseInstant(dateTime: string): number {
  return getInstantAt(`2027-${dateTime.slice(0, 5)}`, dateTime.slice(6), timezone);
}

interface Scenario extends ConditionsOptions {
  now?: string;
  allergens?: Allergen[];
  morningTime?: string;
}

function buildInputs(scenario: Scenario = {}): AlertInputs {
  const { now = '04-13 10:00', allergens = ['grass'], morningTime = '07:00' } = scenario;
  const nowMs = parseInstant(now);
  return {
    settings: { allergens, morningTime, alerts: { ...DEFAULT_SETTINGS.alerts, reminder: true } },
    cached: buildCachedConditions({ receivedAtMs: nowMs, upi: [{ grass: 4 }], ...scenario }),
    timezone,
    nowMs,
    checkInDates: [],
    snapshots: [],
  };
}

function listAlerts(type: AlertType, inputs: AlertInputs) {
  return planAlerts(inputs).filter((alert) => alert.type === type);
}

function listTimes(type: AlertType, inputs: AlertInputs): string[] {
  return listAlerts(type, inputs).map(
    ({ atMs }) => `${getLocalDate(atMs, timezone).slice(5)} ${getLocalTime(atMs, timezone)}`,
  );
}

describe('thresholds', () => {
  test.each<[AlertType, string, Scenario, boolean]>([
    ['pollen', 'UPI 3', { upi: [{ grass: 3 }] }, false],
    ['pollen', 'UPI 4', { upi: [{ grass: 4 }] }, true],
    ['pollen', 'no data', { upi: null }, false],
    ['pollen', 'an unselected allergen at 5', { upi: [{ grass: 1, oak: 5 }] }, false],
    ['pollen', 'a plant of a selected type', { upi: [{ oak: 5 }], allergens: ['tree'] }, true],
    ['air', 'AQI 100', { aqi: 100 }, false],
    ['air', 'AQI 101', { aqi: 101 }, true],
    ['air', 'no data', { aqi: null }, false],
    ['pressure', 'a drop of 5.9 hPa', { weather: { pressureChange12hHpa: -5.9 } }, false],
    ['pressure', 'an inexact 6 hPa', { weather: { pressureChange12hHpa: -5.9999999 } }, true],
    ['pressure', 'a rise of 7 hPa', { weather: { pressureChange12hHpa: 7 } }, false],
    ['pressure', 'a drop over 24 h only', { weather: { pressureChange24hHpa: -7 } }, false],
    ['storm', '39%', { weather: { stormProb: 39 } }, false],
    ['storm', '40%', { weather: { stormProb: 40 } }, true],
  ])('%s with %s', (type, _name, scenario, expected) => {
    expect(listTimes(type, buildInputs(scenario)).includes('04-13 10:00')).toBe(expected);
  });

  test('the pollen alert names the highest selected allergen', () => {
    const inputs = buildInputs({ upi: [{ grass: 4, oak: 5 }], allergens: ['grass', 'oak'] });

    expect(listAlerts('pollen', inputs)).toMatchObject([{ level: { allergen: 'oak', upi: 5 } }]);
  });

  test('an estimated day raises no pollen alert', () => {
    const inputs = buildInputs({ upi: [{ grass: 1 }, { grass: 5 }] });
    inputs.cached?.conditions.forecast.forEach((day, index) => (day.estimated = index > 0));

    expect(listTimes('pollen', inputs)).toEqual([]);
  });

  test('a disabled type is not planned', () => {
    const inputs = buildInputs();
    inputs.settings.alerts.pollen = false;

    expect(listTimes('pollen', inputs)).toEqual([]);
  });
});

describe('stale data', () => {
  test('raises no alert', () => {
    const receivedAtMs = parseInstant('04-12 09:59');

    expect(listTimes('pollen', buildInputs({ receivedAtMs, upi: { grass: 5 } }))).toEqual([]);
  });

  test('includes data that will be stale at delivery', () => {
    expect(listTimes('pollen', buildInputs({ upi: { grass: 5 } }))).toEqual([
      '04-13 10:00',
      '04-14 07:00',
    ]);
  });

  test('ages from the fetch of a source marked stale', () => {
    const inputs = buildInputs();
    const fetchedAt = toTimestamp(inputs.nowMs - 25 * HOUR_MS);
    if (inputs.cached) inputs.cached.conditions.sources.pollen = { status: 'stale', fetchedAt };

    expect(listTimes('pollen', inputs)).toEqual([]);
  });
});

describe('delivery time', () => {
  test.each([
    ['04-13 05:00', ['04-13 07:00']],
    ['04-13 22:00', ['04-13 22:00']],
    ['04-13 22:01', []],
  ])('a pollen alert found at %s is delivered at %j', (now, expected) => {
    expect(listTimes('pollen', buildInputs({ now }))).toEqual(expected);
  });

  test('an air alert is due at the first unhealthy hour and carries the peak', () => {
    const hours = { '2027-04-13T14:00': { aqi: 110 }, '2027-04-13T16:00': { aqi: 160 } };

    expect(listAlerts('air', buildInputs({ hours }))).toMatchObject([
      { atMs: parseInstant('04-13 14:00'), peakValue: 160, phase: 'current' },
    ]);
  });

  test('a storm alert is due an hour ahead', () => {
    const hours = { '2027-04-13T14:00': { weather: { stormProb: 60 } } };

    expect(listAlerts('storm', buildInputs({ hours }))).toMatchObject([
      { atMs: parseInstant('04-13 13:00'), onsetTime: '14:00', phase: 'upcoming' },
    ]);
  });

  test.each([
    ['that is over', '09:00'],
    ['after 22:00', '23:00'],
  ])('an unhealthy hour %s raises no alert', (_name, time) => {
    const hours = { [`2027-04-13T${time}`]: { aqi: 150 } };

    expect(listTimes('air', buildInputs({ hours }))).toEqual([]);
  });

  test('an overnight hour waits for the morning time', () => {
    const hours = { '2027-04-13T03:00': { aqi: 150 } };

    expect(listAlerts('air', buildInputs({ hours, now: '04-13 05:00' }))).toMatchObject([
      { atMs: parseInstant('04-13 07:00'), phase: 'past' },
    ]);
  });

  test('an overnight hour does not displace a daytime hour', () => {
    const hours = { '2027-04-13T03:00': { aqi: 150 }, '2027-04-13T15:00': { aqi: 120 } };

    expect(listTimes('air', buildInputs({ hours, now: '04-13 02:00' }))).toEqual(['04-13 15:00']);
  });

  test('a morning time after 22:00 still delivers', () => {
    const inputs = buildInputs({ morningTime: '23:00', now: '04-13 22:30' });

    expect(listTimes('pollen', inputs)).toEqual(['04-13 23:00']);
  });
});

describe('briefing', () => {
  test('is planned for the next seven mornings and never late', () => {
    const expected = [14, 15, 16, 17, 18, 19, 20].map((day) => `04-${day} 07:00`);

    expect(listTimes('briefing', buildInputs())).toEqual(expected);
  });

  test('keeps its local time across a daylight saving change', () => {
    const times = listTimes('briefing', buildInputs({ now: '03-13 06:00' }));

    expect(times.slice(0, 2)).toEqual(['03-13 07:00', '03-14 07:00']);
  });

  test('has numbers only for a morning with data', () => {
    const inputs = buildInputs({ upi: [{ grass: 4 }, { grass: 1 }, { grass: 2 }] });

    expect(listAlerts('briefing', inputs).slice(0, 2)).toMatchObject([
      { snapshot: { localDate: '2027-04-14', grade: 'B' } },
      { snapshot: null },
    ]);
  });

  test('has no numbers when both pollen and air are missing', () => {
    const [briefing] = listAlerts('briefing', buildInputs({ upi: null, aqi: null }));

    expect(briefing).toMatchObject({ snapshot: null });
  });

  test('is planned without conditions', () => {
    expect(listTimes('briefing', { ...buildInputs(), cached: null })).toHaveLength(7);
  });
});

describe('weekly summary', () => {
  test.each([
    ['04-13 10:00', '04-18 18:00'],
    ['04-18 18:01', '04-25 18:00'],
  ])('at %s is planned for Sunday, %s', (now, expected) => {
    expect(listTimes('weekly', buildInputs({ now }))).toEqual([expected]);
  });

  test('covers Monday to Sunday only', () => {
    const buildDay = (dateTime: string, grass: number) =>
      buildTestSnapshot({ receivedAtMs: parseInstant(dateTime), upi: { grass } });
    const inputs = {
      ...buildInputs(),
      checkInDates: ['2027-04-11', '2027-04-12', '2027-04-13'],
      snapshots: [
        buildDay('04-11 12:00', 5),
        buildDay('04-12 12:00', 3),
        buildDay('04-13 09:00', 2),
      ],
    };

    expect(listAlerts('weekly', inputs)).toMatchObject([
      { checkInCount: 2, pollenPeak: { upi: 3, localDate: '2027-04-12' } },
    ]);
  });
});

describe('reminder', () => {
  test('is off by default', () => {
    expect(listTimes('reminder', { ...buildInputs(), settings: DEFAULT_SETTINGS })).toEqual([]);
  });

  test.each([
    [[], '04-13 20:00'],
    [['2027-04-13'], '04-14 20:00'],
  ])('with check-ins on %j is next due at %s', (checkInDates, expected) => {
    expect(listTimes('reminder', { ...buildInputs(), checkInDates })[0]).toBe(expected);
  });
});
