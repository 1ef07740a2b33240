import type { HourlyAlertFacts, PlannedAlert } from '@catkin/core/alerts';
import { buildTestSnapshot, TEST_NOW_MS, type ConditionsOptions } from '@catkin/core/testing';

import { formatAlertText } from './alert-text';

const DELIVERY = { localDate: '2027-04-13', atMs: TEST_NOW_MS };

function formatText(alert: PlannedAlert, uses24HourClock = false): string {
  const { title, body } = formatAlertText(alert, 'Austin', { usesUsUnits: true, uses24HourClock });
  return `${title} | ${body}`;
}

function formatBriefing(options: ConditionsOptions): string {
  return formatText({ ...DELIVERY, type: 'briefing', snapshot: buildTestSnapshot(options) });
}

test('the briefing gives the grade, pollen, air and best time', () => {
  expect(formatBriefing({})).toBe(
    'Austin gets a D today | Grass 4 High. AQI 40 · Good. Best time 10 AM–12 PM.',
  );
});

test('the briefing puts an unhealthy AQI beside the letter and offers no best time', () => {
  expect(formatBriefing({ upi: {}, aqi: 250 })).toBe(
    'Austin gets a B today, with AQI 250 | None of your pollens. AQI 250 · Very unhealthy.',
  );
});

test('the briefing names missing data and gives no letter', () => {
  expect(formatBriefing({ aqi: null })).toBe('This morning in Austin | Grass 4 High. No air data.');
});

test('the briefing without data has no number', () => {
  expect(formatText({ ...DELIVERY, type: 'briefing', snapshot: null })).not.toMatch(/\d/);
});

test.each<[HourlyAlertFacts['type'], HourlyAlertFacts['phase'], number, string]>([
  ['air', 'current', 180, 'The AQI reaches 180 (unhealthy) today.'],
  ['air', 'past', 180, 'The AQI reached 180 (unhealthy) around 03:00.'],
  ['pressure', 'current', 6.5, 'is down by as much as 6.5 hPa in 12 hours today.'],
  ['storm', 'upcoming', 60, 'The chance reaches 60% from 03:00.'],
])('the %s alert for a %s hour gives its value and time', (type, phase, peakValue, expected) => {
  const alert = { ...DELIVERY, type, phase, peakValue, onsetTime: '03:00' };

  expect(formatText(alert, true)).toContain(expected);
});

test('the weekly summary gives the pollen peak and the check-in count', () => {
  const pollenPeak = { allergen: 'oak', upi: 5, usesTypeValue: false, ...DELIVERY } as const;

  expect(formatText({ ...DELIVERY, type: 'weekly', checkInCount: 5, pollenPeak })).toContain(
    'Oak 5 Very high on Tuesday. You checked in on 5 of 7 days.',
  );
});
