import { DAY_MS } from '@catkin/core/dates';
import { buildTestSnapshot, TEST_NOW_MS } from '@catkin/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { seedJournal } from '../../../../dev/preview/src/sample-journal/seed-journal';
import { WeekOutlookCard } from '../../src/components/insights/WeekOutlookCard';
import { createTestApp } from '../create-test-app';
import { grantPremium } from '../grant-premium';
import { renderComponent } from '../render-app';

const HIDDEN = { includeHiddenElements: true };

/** Days 6 and 7 are estimates. The sample journal of 90 days has the limit 3. */
async function renderOutlook(
  grassUpi: (number | null)[],
  { dayCount = 90, isPremium = true, nowMs = TEST_NOW_MS } = {},
) {
  const testApp = await createTestApp({ nowMs });
  if (isPremium) await grantPremium(testApp);
  await seedJournal(testApp.app, dayCount);
  const snapshot = buildTestSnapshot({
    nowMs,
    receivedAtMs: TEST_NOW_MS,
    upi: grassUpi.map((grass) => (grass === null ? null : { grass })),
  });
  const forecast = snapshot.forecast.map((day, index) => ({ ...day, estimated: index >= 5 }));
  await renderComponent(testApp.app, <WeekOutlookCard snapshot={{ ...snapshot, forecast }} />);

  const chart = screen.queryByTestId('fixed-size-outlook-chart', HIDDEN);
  if (chart) await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 348 } } });
}

test('days above the limit are flagged, and a day equal to it reads "At your limit"', async () => {
  await renderOutlook([4, 5, 3, 1, 2, 2, 2]);

  expect(await screen.findByText('2 days above your limit')).toBeOnTheScreen();
  expect(screen.getByText('Above your limit: today and Wednesday')).toBeOnTheScreen();
  expect(screen.getByText('At your limit: Thursday')).toBeOnTheScreen();
  expect(screen.getByTestId('outlook-limit-line')).toBeOnTheScreen();
});

test('estimated days are labeled', async () => {
  await renderOutlook([4, 5, 3, 1, 2, 2, 2]);

  expect(await screen.findByText('Sunday and Monday are estimates.')).toBeOnTheScreen();
});

test('the chart has one spoken summary', async () => {
  await renderOutlook([4, 3, null, 1, 2, 2, 2]);

  expect(
    await screen.findByLabelText(
      /Your limit is 3 Moderate\. Today: 4 High, above your limit\. Wednesday: 3 Moderate, at your limit\. Thursday: No data\..*Monday: 2 Low, estimated, below your limit\./,
    ),
  ).toBeOnTheScreen();
});

test('without a limit there is no line and no flag, and the progress shows', async () => {
  await renderOutlook([4, 5, 3, 1, 2, 2, 2], { dayCount: 10 });

  expect(await screen.findByText(/Not enough data yet.*10 of 14 check-ins/)).toBeOnTheScreen();
  expect(screen.queryByTestId('outlook-limit-line')).toBeNull();
  expect(screen.queryByText(/above your limit/i)).toBeNull();
});

test('a week below the limit says so', async () => {
  await renderOutlook([0, 1, 2, 1, 0, 0, 0]);

  expect(await screen.findByText('Below your limit all week')).toBeOnTheScreen();
});

test('a missing day has no bar and prevents the all-clear', async () => {
  await renderOutlook([0, null, 2, 1, 0, 0, 0]);

  expect(await screen.findByText('Your limit: 3 Moderate')).toBeOnTheScreen();
  expect(screen.getAllByTestId('outlook-bar')).toHaveLength(6);
  expect(screen.getByText('No pollen data for Wednesday.')).toBeOnTheScreen();
  expect(screen.queryByText('Below your limit all week')).toBeNull();
});

test('a week without pollen data has no chart', async () => {
  await renderOutlook(Array<null>(7).fill(null));

  expect(await screen.findByText(/no pollen forecast for the next 7 days/)).toBeOnTheScreen();
  expect(screen.queryByTestId('fixed-size-outlook-chart')).toBeNull();
});

test('a stale forecast is marked and starts on the current date', async () => {
  await renderOutlook([4, 5, 3, 1, 2, 2, 2], { nowMs: TEST_NOW_MS + 2 * DAY_MS });

  expect(await screen.findByText('At your limit: today')).toBeOnTheScreen();
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('a free user sees a marked example', async () => {
  await renderOutlook([0, 0, 0, 0, 0, 0, 0], { isPremium: false });

  expect(screen.getByText('Example', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId('upgrade-open')).toBeOnTheScreen();
  expect(screen.queryByTestId('week-outlook')).toBeNull();
});
