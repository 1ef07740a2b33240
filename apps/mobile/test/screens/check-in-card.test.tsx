import { DAY_MS } from '@catkin/core/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CheckInCard } from '../../src/components/check-in/CheckInCard';
import { Snackbar } from '../../src/components/ui/feedback/Snackbar';
import { listCheckIns } from '../../src/db/journal/check-ins';
import type { AppContext } from '../../src/services/app-context';
import { saveCheckIn } from '../../src/services/journal/check-ins';
import { updateRenderedTime } from '../../src/services/lifecycle/rendered-time';
import { createTestApp } from '../create-test-app';
import { setJournalReadOnly } from '../journal-storage';
import { renderComponent } from '../render-app';

function renderCard(app: AppContext) {
  return renderComponent(
    app,
    <>
      <CheckInCard />
      <Snackbar />
    </>,
  );
}

async function renderCheckedInCard() {
  const testApp = await createTestApp();
  await saveCheckIn(testApp.app, { feeling: 'good' });
  await renderCard(testApp.app);
  await screen.findByText('Checked in at 10:00 AM');
  return testApp;
}

test('a tap shows at once, with a haptic, while the database has not opened', async () => {
  const openSqlite = () => new Promise<never>(() => undefined);
  const { app, fakes } = await createTestApp({ services: { openSqlite } });
  await renderCard(app);

  await fireEvent.press(screen.getByTestId('check-in-rough'));

  expect(screen.getByTestId('check-in-rough')).toBeChecked();
  expect(screen.getByText('Checked in at 10:00 AM')).toBeOnTheScreen();
  expect(fakes.device.state.getState().hapticCount).toBe(1);
});

test('a failed save is shown and the earlier feeling returns', async () => {
  const { app } = await renderCheckedInCard();
  await setJournalReadOnly(app, true);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await fireEvent.press(screen.getByTestId('check-in-rough'));

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByTestId('check-in-good')).toBeChecked();
});

test('Undo returns to the earlier feeling', async () => {
  await renderCheckedInCard();
  await fireEvent.press(screen.getByTestId('check-in-rough'));

  await fireEvent.press(await screen.findByLabelText('Undo'));

  await waitFor(() => expect(screen.getByTestId('check-in-good')).toBeChecked());
});

test("after midnight the card no longer shows the previous day's check-in", async () => {
  const { app, fakes } = await renderCheckedInCard();
  await fireEvent.press(screen.getByTestId('check-in-rough'));
  await screen.findByText('Changed to Rough');

  fakes.clock.advanceBy(DAY_MS);
  await act(() => updateRenderedTime(app));

  expect(screen.getByText('How do you feel today?')).toBeOnTheScreen();
  expect(screen.getByTestId('check-in-rough')).not.toBeChecked();
});

test('the sheet saves a note and symptoms', async () => {
  const { app } = await renderCheckedInCard();
  await fireEvent.press(screen.getByLabelText('Add a note'));

  await fireEvent.changeText(await screen.findByTestId('note-input'), ' Itchy 🤧 ');
  await fireEvent.press(screen.getByTestId('symptom-eyes'));
  await fireEvent.press(screen.getByTestId('form-save'));

  await screen.findByLabelText('Edit note');
  expect(await app.database.read(listCheckIns)).toMatchObject([
    { feeling: 'good', note: 'Itchy 🤧', symptoms: ['eyes'] },
  ]);
});

test('a failed save in the sheet is shown there and keeps the typed note', async () => {
  const { app } = await renderCheckedInCard();
  await fireEvent.press(screen.getByLabelText('Add a note'));
  await fireEvent.changeText(await screen.findByTestId('note-input'), 'Itchy');
  await setJournalReadOnly(app, true);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await fireEvent.press(screen.getByTestId('form-save'));

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByTestId('note-input')).toHaveDisplayValue('Itchy');
});

test('"Log yesterday" needs a feeling, and disappears once yesterday is logged', async () => {
  const { app } = await createTestApp();
  await renderCard(app);
  await fireEvent.press(await screen.findByTestId('log-yesterday'));

  await fireEvent.press(await screen.findByTestId('form-save'));
  expect(await screen.findByText('Choose how you felt.')).toBeOnTheScreen();
  await fireEvent.press(screen.getByTestId('feeling-okay'));
  await fireEvent.press(screen.getByTestId('form-save'));

  await waitFor(() => expect(screen.queryByTestId('log-yesterday')).toBeNull());
  expect(await app.database.read(listCheckIns)).toMatchObject([{ localDate: '2027-04-12' }]);
});
