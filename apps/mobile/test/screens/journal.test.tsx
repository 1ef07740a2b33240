import { TEST_NOW_MS } from '@catkin/core/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppContext } from '../../src/services/app-context';
import { importCheckIn, saveCheckIn } from '../../src/services/journal/check-ins';
import { createRoutineItem } from '../../src/services/routine/routine-items';
import { createTestApp } from '../create-test-app';
import { openNodeSqlite } from '../node-sqlite';
import { renderRoute } from '../render-app';

async function renderRoutine(app: AppContext, names: string[]) {
  for (const name of names) await createRoutineItem(app, { name, unit: 'mg' });
  await renderRoute(app, '/journal');
  await fireEvent.press(screen.getByTestId('journal-routine'));
  await screen.findByTestId('routine-add');
}

test('an entry shows its conditions, grade, symptoms, source and note', async () => {
  const { app } = await createTestApp();
  await importCheckIn(app, { feeling: 'rough', source: 'voice', tappedAtMs: TEST_NOW_MS });
  await saveCheckIn(app, { feeling: 'rough', note: 'Windy', symptoms: ['eyes'] });

  await renderRoute(app, '/journal');

  expect(await screen.findByTestId('history-entry-2027-04-13')).toHaveAccessibleName(
    'Grade D. Rough · Today. Grass 4 · AQI 40. Windy. Eyes. By voice',
  );
});

test('the calendar offers past days and no future day or month', async () => {
  const { app } = await createTestApp();

  await renderRoute(app, '/journal');

  expect(await screen.findByTestId('calendar-day-2027-04-12')).toBeEnabled();
  expect(screen.getByTestId('calendar-day-2027-04-14')).toBeDisabled();
  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

test('an earlier month starts the list at the end of that month', async () => {
  const { app } = await createTestApp();
  await saveCheckIn(app, { feeling: 'good' });
  await saveCheckIn(app, { feeling: 'okay', localDate: '2027-03-05' });
  await renderRoute(app, '/journal');

  await fireEvent.press(await screen.findByLabelText('Previous month'));

  expect(await screen.findByLabelText('Friday, March 5, Okay')).toBeOnTheScreen();
  expect(screen.getByTestId('history-entry-2027-03-05')).toBeOnTheScreen();
  expect(screen.queryByTestId('history-entry-2027-04-13')).toBeNull();
});

test('an unreadable journal shows an error instead of an empty list, and Retry recovers', async () => {
  const openSqlite = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  const { app } = await createTestApp({ services: { openSqlite } });
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderRoute(app, '/journal');
  await screen.findByText("Couldn't open your journal");
  warn.mockRestore();

  openSqlite.mockResolvedValue(openNodeSqlite());
  await fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
});

test('one tap logs a dose and shows when it was last logged', async () => {
  const { app } = await createTestApp();
  await renderRoutine(app, ['Tablet']);

  await fireEvent.press(screen.getByLabelText('Log Tablet'));

  expect(await screen.findByText('Last: Today, 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('a name over 40 characters gets a message at the field', async () => {
  const { app } = await createTestApp();
  await renderRoutine(app, []);
  await fireEvent.press(screen.getByTestId('routine-add'));

  await fireEvent.changeText(screen.getByTestId('item-name-input'), 'a'.repeat(41));

  expect(await screen.findByText('1 character too long. The limit is 40.')).toBeOnTheScreen();
});

test('a negative amount gets a message at the field', async () => {
  const { app } = await createTestApp();
  await renderRoutine(app, ['Tablet']);
  await fireEvent.press(screen.getByTestId('routine-item'));

  await fireEvent.changeText(screen.getByTestId('amount-input'), '-2');
  await fireEvent.press(screen.getByTestId('form-save'));

  expect(await screen.findByText("The amount can't be negative.")).toBeOnTheScreen();
});

test('labeled buttons reorder the items', async () => {
  const { app } = await createTestApp();
  await renderRoutine(app, ['Tablet', 'Spray']);
  await fireEvent.press(screen.getByTestId('routine-edit'));

  await fireEvent.press(screen.getByLabelText('Move Spray up'));

  await waitFor(() => expect(screen.getAllByTestId('routine-item')[0]).toHaveTextContent(/Spray/));
});
