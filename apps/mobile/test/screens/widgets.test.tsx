import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ShortcutSettingsGroup } from '../../src/components/voice/ShortcutSettingsGroup';
import { listCheckIns } from '../../src/db/journal/check-ins';
import { saveCheckIn } from '../../src/services/journal/check-ins';
import { createTestApp } from '../create-test-app';
import { renderComponent, renderRoute } from '../render-app';

test('a check-in link writes nothing by itself', async () => {
  const { app } = await createTestApp();

  await renderRoute(app, '/check-in?feeling=rough');

  expect(await screen.findByText('Log today as Rough?')).toBeOnTheScreen();
  expect(await app.database.read(listCheckIns)).toEqual([]);
});

test('confirming saves the feeling that is selected', async () => {
  const { app } = await createTestApp();
  await renderRoute(app, '/check-in?feeling=rough');

  await fireEvent.press(screen.getByTestId('confirm-check-in-okay'));
  await fireEvent.press(screen.getByTestId('confirm-check-in-save'));

  expect(await screen.findByText('Saved as Okay')).toBeOnTheScreen();
  expect(await app.database.read(listCheckIns)).toMatchObject([{ feeling: 'okay' }]);
});

test.each(['', '?feeling=great', '?feeling=constructor', '?feeling=good&feeling=rough'])(
  'the link "/check-in%s" preselects nothing',
  async (query) => {
    const { app } = await createTestApp();

    await renderRoute(app, `/check-in${query}`);

    expect(await screen.findByTestId('confirm-check-in-save')).toBeDisabled();
  },
);

test('the confirmation says which check-in it would replace', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'good' });

  await renderRoute(app, '/check-in?feeling=rough');

  expect(await screen.findByText(/as Good today\. Saving replaces it/)).toBeOnTheScreen();
});

test("the voice guide gives the phrases of this platform's assistant", async () => {
  const { app } = await createTestApp();
  await renderComponent(app, <ShortcutSettingsGroup />);

  await fireEvent.press(screen.getByTestId('guide-voice'));

  const expected = Platform.OS === 'ios' ? /Tell Catkin I feel rough/ : /Open rough check-in/;
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
