import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import { renderRoute } from '../render-app';

test('the tab bar opens Settings', async () => {
  const { app } = await createTestApp();
  await renderRoute(app, '/');

  await fireEvent.press(screen.getByTestId('tab-settings'));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
