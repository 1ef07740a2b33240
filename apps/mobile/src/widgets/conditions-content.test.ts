import { HOUR_MS } from '@catkin/core/dates';
import { buildTestSnapshot, TEST_NOW_MS } from '@catkin/core/testing';

import { PALETTES } from '../constants/colors';
import { buildConditionsContent } from './conditions-content';

const PREFERENCES = { usesUsUnits: true, uses24HourClock: false };

function buildContent(options?: Parameters<typeof buildTestSnapshot>[0]) {
  return buildConditionsContent(buildTestSnapshot(options), PREFERENCES);
}

test('grass 4 with AQI 40 is a D with four filled segments', () => {
  expect(buildContent()).toMatchObject({
    letter: 'D',
    headline: 'Grass 4 High',
    detail: 'AQI 40 · Good',
    footnote: 'Best time 10 AM–12 PM',
    updatedText: 'Updated 10:00 AM',
    segments: [true, true, true, true, false],
  });
});

test.each([
  [100, ''],
  [101, 'AQI 101'],
])('AQI %i gives the air warning "%s"', (aqi, expected) => {
  expect(buildContent({ aqi }).airWarning).toBe(expected);
});

test('a B with AQI 250 takes the color of the air and is not called good', () => {
  const content = buildContent({ aqi: 250, upi: {} });

  expect(content.colors.light.background).toBe(PALETTES.light.tones.veryUnhealthy.tint);
  expect(content.spokenText).toMatch(/^Today's grade is a B, but the air quality index is 250\./);
  expect(content.spokenText).not.toMatch(/good|fine|easy/);
});

test('missing pollen gives no letter and no bar, and keeps the AQI', () => {
  expect(buildContent({ upi: null })).toMatchObject({
    letter: '–',
    headline: 'No pollen data',
    detail: 'AQI 40 · Good',
    segments: [],
  });
});

test('missing air gives no letter, and keeps the pollen', () => {
  expect(buildContent({ aqi: null })).toMatchObject({
    letter: '–',
    headline: 'Grass 4 High',
    footnote: 'No air data',
  });
});

test('a best time with rain has its caution in the tile and stays off the Lock Screen', () => {
  const content = buildContent({ weather: { precipMm: 1 } });

  expect(content.tiles[0]?.note).toBe('Still watch for rain');
  expect(content.footnote).toBe('AQI 40 · Good');
});

test("from 20:00 the best time is labeled as tomorrow's", () => {
  const content = buildContent({ nowMs: TEST_NOW_MS + 10 * HOUR_MS });

  expect(content.tiles[0]).toMatchObject({ label: 'Best time tomorrow', value: '6–8 AM' });
});

test('the trend follows the selected allergens', () => {
  const content = buildContent({ upi: [{ grass: 4 }, { grass: 2, oak: 5 }] });

  expect(content.tiles[1]).toEqual({ label: 'Tomorrow', value: '↓ Lower', note: 'Pollen 2 Low' });
});

test('conditions received before midnight are marked as from yesterday', () => {
  expect(buildContent({ nowMs: TEST_NOW_MS + 15 * HOUR_MS }).updatedText).toBe(
    'Yesterday 10:00 AM',
  );
});

test('no snapshot gives a gray placeholder', () => {
  const content = buildConditionsContent(null, PREFERENCES);

  expect(content).toMatchObject({ letter: '–', headline: 'No reading yet' });
  expect(content.colors.light.background).toBe(PALETTES.light.tones.none.tint);
});
