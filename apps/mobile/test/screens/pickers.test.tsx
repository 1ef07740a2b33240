import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import { renderRoute } from '../render-app';

test('the place picker stores a searched city', async () => {
  const { app } = await createTestApp();
  await renderRoute(app, '/location');

  await fireEvent.changeText(screen.getByTestId('city-search'), 'portland, me');
  await fireEvent.press(screen.getByRole('button', { name: 'Portland, ME, United States' }));

  expect(app.stores.settings.getState().manualPlace).toMatchObject({
    name: 'Portland',
    stateCode: 'ME',
  });
});

test('the allergen picker stores a selected plant', async () => {
  const { app } = await createTestApp();
  await renderRoute(app, '/allergens');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Oak' }));

  expect(app.stores.settings.getState().allergens).toEqual(['grass', 'oak']);
});
