import { DEFAULT_SETTINGS } from '@catkin/core/settings';
import { AUSTIN } from '@catkin/core/testing';
import { buildLocation } from '@catkin/core/location';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AlertSwitches } from '../../src/components/alerts/AlertSwitches';
import { reconcileScheduledAlerts } from '../../src/services/alerts/reconcile-scheduled-alerts';
import { createTestApp } from '../create-test-app';
import { renderComponent, renderRoute } from '../render-app';

test('Settings shows the current values as hints, and the version', async () => {
  const { app } = await createTestApp({
    settings: {
      allergens: ['grass', 'oak'],
      locationMode: 'gps',
      gpsLocation: buildLocation(AUSTIN),
    },
  });
  await renderRoute(app, '/settings');

  expect(screen.getByTestId('settings-allergens')).toHaveTextContent(/Grass and oak/);
  expect(screen.getByTestId('settings-location')).toHaveTextContent(/near Austin/);
  expect(screen.getByText('Catkin 1.0.0')).toBeOnTheScreen();
});

test('Contact support opens a mail with the app version only', async () => {
  const { app, fakes } = await createTestApp();
  await renderRoute(app, '/settings');

  await fireEvent.press(screen.getByTestId('settings-support'));

  expect(fakes.device.state.getState().openedUrls).toEqual([
    'mailto:support@catkin.example?subject=Catkin%201.0.0%20support',
  ]);
});

test('Contact support shows the address when no mail app opens', async () => {
  const { app } = await createTestApp();
  jest.spyOn(app.device, 'openUrl').mockRejectedValue(new Error('no handler'));
  await renderRoute(app, '/settings');

  await fireEvent.press(screen.getByTestId('settings-support'));

  expect(await screen.findByText('support@catkin.example')).toBeOnTheScreen();
});

test.each([
  ['/about-data', 'GeoNames', 'https://www.geonames.org'],
  ['/privacy', 'privacy policy', 'https://catkin.example/privacy'],
])('%s opens its link %s once', async (path, name, expected) => {
  const { app, fakes } = await createTestApp();
  await renderRoute(app, path);

  await fireEvent.press(screen.getByRole('link', { name }));

  expect(fakes.device.state.getState().openedUrls).toEqual([expected]);
});

test('a denied permission shows a banner that opens the system settings', async () => {
  const { app, fakes } = await createTestApp();
  fakes.alerts.state.setState({ permission: 'denied' });
  await reconcileScheduledAlerts(app);
  await renderRoute(app, '/settings');

  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(fakes.device.state.getState().openedUrls).toEqual(['app-settings:']);
});

test('the banner prompts while the system allows it, and then alerts are scheduled', async () => {
  const { app, fakes } = await createTestApp();
  fakes.alerts.state.setState({ permission: 'requestable' });
  await reconcileScheduledAlerts(app);
  await renderRoute(app, '/alerts');

  await fireEvent.press(screen.getByRole('button', { name: 'Allow' }));

  await waitFor(() => expect(fakes.alerts.listPending()).not.toEqual([]));
  expect(screen.queryByTestId('alert-permission-banner')).toBeNull();
});

test.each([
  [true, 'granted'],
  [false, 'requestable'],
])(
  'with onboarded %s, turning an alert on leaves the permission %s',
  async (onboarded, expected) => {
    const alerts = { ...DEFAULT_SETTINGS.alerts, air: false };
    const { app, fakes } = await createTestApp({ settings: { onboarded, alerts } });
    fakes.alerts.state.setState({ permission: 'requestable' });
    await reconcileScheduledAlerts(app);
    await renderComponent(app, <AlertSwitches />);

    await fireEvent(screen.getByTestId('alert-switch-air'), 'valueChange', true);

    await waitFor(() => expect(app.stores.settings.getState().alerts.air).toBe(true));
    expect(fakes.alerts.state.getState().permission).toBe(expected);
  },
);

test.each([
  ['briefing', '/'],
  ['pollen', '/pollen'],
  ['air', '/air'],
  ['pressure', '/'],
  ['storm', '/forecast'],
  ['weekly', '/journal'],
  ['reminder', '/'],
] as const)('a tap on the %s alert opens %s', async (type, expected) => {
  const { app, fakes } = await createTestApp();
  const rendering = await renderRoute(app, '/privacy');

  await act(() => fakes.alerts.tapAlert(type));

  expect(rendering.getPathname()).toBe(expected);
});
