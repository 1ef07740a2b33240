import { HOUR_MS } from '@catkin/core/dates';
import { buildCachedConditions, buildTestSnapshot, TEST_NOW_MS } from '@catkin/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { PollenDetails } from '../../src/components/pollen/PollenDetails';
import { PALETTES } from '../../src/constants/colors';
import { createTestApp } from '../create-test-app';
import { renderComponent, renderRoute } from '../render-app';

test('Pollen says when a selected plant takes the value of its type', async () => {
  const { app } = await createTestApp({
    cached: buildCachedConditions({ upi: { oak: 3 } }),
    settings: { allergens: ['hazel'] },
  });

  await renderRoute(app, '/pollen');

  expect(screen.getByTestId('pollen-row-hazel')).toHaveTextContent(/3 Moderate.*Not reported here/);
});

test('Pollen labels estimated values', async () => {
  const { app } = await createTestApp();
  const snapshot = { ...buildTestSnapshot(), estimated: true };

  await renderComponent(app, <PollenDetails snapshot={snapshot} />);

  expect(screen.getByText(/These levels are estimates/)).toBeOnTheScreen();
});

test('Pollen without data shows no level and keeps the typical seasons', async () => {
  const { app } = await createTestApp({ cached: buildCachedConditions({ upi: null }) });

  await renderRoute(app, '/pollen');

  expect(screen.getByText('No pollen data')).toBeOnTheScreen();
  expect(screen.queryByTestId('pollen-levels')).toBeNull();
  expect(screen.getByTestId('season-grass')).toHaveTextContent(/Typically ends in about 170 days/);
});

test('Pollen shows the foods of other pollens on request', async () => {
  const { app } = await createTestApp();
  await renderRoute(app, '/pollen');
  expect(screen.queryByText('Banana')).toBeNull();

  await fireEvent.press(screen.getByTestId('foods-toggle'));

  expect(screen.getByText('Banana')).toBeOnTheScreen();
});

test('Air shows a missing pollutant as missing, not as 0', async () => {
  const { app } = await createTestApp();

  await renderRoute(app, '/air');

  expect(screen.getByLabelText('fine particles, 7.2 µg/m³, AQI 40, Good')).toBeOnTheScreen();
  expect(screen.getByTestId('pollutant-o3')).toHaveTextContent('OzoneNo data–');
});

test('Air shows a stale reading in gray under its own date', async () => {
  const { app } = await createTestApp({ nowMs: TEST_NOW_MS + 26 * HOUR_MS });

  await renderRoute(app, '/air');

  expect(screen.getByText('Austin · Tuesday, April 13 · Updated 26 h ago')).toBeOnTheScreen();
  expect(screen.getByTestId('aqi-value')).toHaveStyle({ color: PALETTES.light.tones.none.text });
  expect(screen.queryByText('Now')).toBeNull();
});

test('the air credit opens the provider page', async () => {
  const { app, fakes } = await createTestApp();
  await renderRoute(app, '/air');

  await fireEvent.press(screen.getByTestId('air-credit'));

  expect(fakes.device.state.getState().openedUrls).toEqual(['https://open-meteo.com/']);
});
