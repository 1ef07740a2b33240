import type { CachedConditions } from '@catkin/core/conditions';
import { HOUR_MS } from '@catkin/core/dates';
import { AUSTIN, buildCachedConditions, buildForecastDay, TEST_NOW_MS } from '@catkin/core/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import { renderRoute } from '../render-app';

const FIVE_DAYS = [3, 2, 2, 4, 5].map((grass) => ({ grass }));

async function renderForecast(cached: CachedConditions, nowMs = Date.parse(cached.receivedAt)) {
  const { timezone } = cached.location;
  const settings = { manualPlace: { ...AUSTIN, timezone } };
  await renderRoute((await createTestApp({ cached, nowMs, settings })).app, '/forecast');
  await screen.findByTestId('map-user-state');
  return within(screen.getByTestId('outlook'));
}

function listDayLabels(): unknown[] {
  return screen
    .getAllByTestId(/^outlook-day-/)
    .map(({ props }): unknown => props.accessibilityLabel);
}

async function renderMapOf(date: string, nowMs: number) {
  const response = { date, fetchedAt: `${date}T00:05:00Z`, states: [{ code: 'TX', upi: 4 }] };
  const { app } = await createTestApp({ nowMs, api: { getPollenMap: async () => response } });
  await renderRoute(app, '/forecast');
  await screen.findByTestId('map-user-state');
  return within(screen.getByTestId('pollen-map'));
}

describe('the five-day strip', () => {
  test('stars the earliest of the lowest days', async () => {
    const outlook = await renderForecast(buildCachedConditions({ upi: FIVE_DAYS }));

    expect(outlook.getByText('Wednesday is your best day')).toBeOnTheScreen();
    expect(listDayLabels()).toEqual([
      'Today, 3, Moderate',
      'Wed, 2, Low, best day',
      'Thu, 2, Low',
      'Fri, 4, High',
      'Sat, 5, Very high',
    ]);
  });

  test.each([
    ['22:00 in Chicago', 'America/Chicago', '2027-04-13T03:00Z', 0, '2027-04-12'],
    ['00:30 on cached data', 'America/Chicago', '2027-04-13T03:00Z', 2.5, '2027-04-13'],
    ['the end of a 23-hour day', 'America/New_York', '2027-03-15T03:30Z', 0, '2027-03-14'],
    ['the end of a 25-hour day', 'America/New_York', '2027-11-08T04:30Z', 0, '2027-11-07'],
    ['00:15 in Kolkata', 'Asia/Kolkata', '2027-04-12T18:45Z', 0, '2027-04-13'],
    ['26 hours after receipt', 'America/Chicago', '2027-04-13T15:00Z', 26, '2027-04-14'],
  ])(
    'has one column that says Today at %s',
    async (_name, timezone, receivedAt, ageHours, date) => {
      const receivedAtMs = Date.parse(receivedAt);
      const cached = buildCachedConditions({ place: { ...AUSTIN, timezone }, receivedAtMs });

      const outlook = await renderForecast(cached, receivedAtMs + ageHours * HOUR_MS);

      expect(outlook.getAllByText('Today')).toHaveLength(1);
      expect(outlook.getByTestId(`outlook-day-${date}`)).toHaveTextContent(/Today/);
    },
  );

  test('labels an estimated day and does not star it', async () => {
    const cached = buildCachedConditions({ upi: FIVE_DAYS });
    cached.conditions.forecast[4] = buildForecastDay('2027-04-17', {}, { estimated: true });

    const outlook = await renderForecast(cached);

    expect(outlook.getByLabelText('Sat, 0, None, estimate')).toBeOnTheScreen();
    expect(outlook.getByText('Dashed days are estimates.')).toBeOnTheScreen();
  });

  test('has no best day or trend when stale', async () => {
    const outlook = await renderForecast(buildCachedConditions(), TEST_NOW_MS + 26 * HOUR_MS);

    expect(outlook.getByText('Forecast from Tuesday')).toBeOnTheScreen();
    expect(outlook.queryByLabelText(/best day/)).toBeNull();
    expect(outlook.queryByTestId('tomorrow-trend')).toBeNull();
  });

  test('does not call today the best day while the air is unhealthy', async () => {
    const outlook = await renderForecast(buildCachedConditions({ upi: {}, aqi: 180 }));

    expect(outlook.getByText('But mind the air: AQI 180 · Unhealthy')).toBeOnTheScreen();
    expect(outlook.queryByText(/best day/)).toBeNull();
    expect(outlook.queryByLabelText(/best day/)).toBeNull();
  });
});

describe('the map', () => {
  test('shows labeled typical seasons when the request fails', async () => {
    await renderForecast(buildCachedConditions());

    expect(screen.getByText('Typical seasons in April, not live readings')).toBeOnTheScreen();
    expect(screen.getByTestId('map-user-state')).toHaveTextContent(/Texas.*Typically in season/);
  });

  test.each([
    ['2027-04-13', 0, 'Today, April 13'],
    ['2027-04-12', 0, 'Monday, April 12 · Out of date'],
    ['2027-04-14', 12, 'Wednesday, April 14'],
  ])(
    'labels values of %s, %d hours after 10:00 on April 13, as "%s"',
    async (date, hours, label) => {
      const map = await renderMapOf(date, TEST_NOW_MS + hours * HOUR_MS);

      expect(map.getByText(label)).toBeOnTheScreen();
    },
  );
});

describe('the share sheet', () => {
  async function renderShareSheet() {
    const { app, fakes } = await createTestApp();
    await renderRoute(app, '/');
    await fireEvent.press(screen.getByTestId('share-open'));
    return fakes;
  }

  test('shares a 1080 by 1350 PNG named by its date', async () => {
    const fakes = await renderShareSheet();

    await fireEvent.press(screen.getByTestId('share-image'));

    expect(fakes.imageCapture.state.getState().capturedSizes).toEqual([
      { width: 1080, height: 1350 },
    ]);
    expect(fakes.files.state.getState().sharedFiles).toMatchObject([
      { name: 'catkin-2027-04-13.png', mimeType: 'image/png' },
    ]);
  });

  test('shows a failed capture inside the sheet', async () => {
    const fakes = await renderShareSheet();
    fakes.imageCapture.state.setState({ isFailing: true });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await fireEvent.press(screen.getByTestId('share-image'));

    expect(await screen.findByText(/Couldn't share the image/)).toBeOnTheScreen();
  });
});
