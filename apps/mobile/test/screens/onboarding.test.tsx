import { NO_ALERTS } from '@catkin/core/settings';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import { renderRoute } from '../render-app';

async function pressButtons(...names: string[]) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderOnboarding() {
  const testApp = await createTestApp({
    settings: { onboarded: false, manualPlace: null },
    cached: null,
  });
  await renderRoute(testApp.app, '/onboarding');
  return testApp;
}

test('Continue is disabled until an allergen is selected', async () => {
  await renderOnboarding();

  await pressButtons('I understand');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('"I\'m not sure yet" selects all three types', async () => {
  const { app } = await renderOnboarding();

  await pressButtons('I understand', "I'm not sure yet");

  expect(app.stores.settings.getState().allergens).toEqual(['tree', 'grass', 'weed']);
});

test('a denied location permission leads to the city search', async () => {
  const { fakes } = await renderOnboarding();
  fakes.location.state.setState({ mode: 'denied' });

  await pressButtons('I understand', "I'm not sure yet", 'Use my location');

  expect(await screen.findByTestId('city-search')).toBeOnTheScreen();
});

test('"Not now" finishes with every alert off', async () => {
  const { app } = await renderOnboarding();

  await pressButtons('I understand', "I'm not sure yet", 'Use my location', 'Not now');

  expect(app.stores.settings.getState()).toMatchObject({ onboarded: true, alerts: NO_ALERTS });
});
