import { fireEvent, screen } from '@testing-library/react-native';

import { seedJournal } from '../../../../dev/preview/src/sample-journal/seed-journal';
import { DataSettingsGroup } from '../../src/components/data/DataSettingsGroup';
import { ExportButton } from '../../src/components/export/ExportButton';
import { createTestApp } from '../create-test-app';
import { readFormat1Sample } from '../format-1/read-sample';
import { renderComponent, renderRoute } from '../render-app';
import { silenceWarnings } from '../silence-warnings';

async function pressControls(...testIds: string[]) {
  for (const testId of testIds) await fireEvent.press(await screen.findByTestId(testId));
}

async function renderDataGroup(pickedText: string | null = null) {
  const testApp = await createTestApp();
  testApp.fakes.files.state.setState({ pickedText });
  await renderComponent(testApp.app, <DataSettingsGroup />);
  return testApp;
}

beforeAll(silenceWarnings);

test('the export sheet shares the chosen period and format, then closes', async () => {
  const { app, fakes } = await createTestApp();
  await seedJournal(app, 20);
  await renderComponent(app, <ExportButton />);

  await pressControls('export-open', 'export-period-90', 'export-format-csv');
  expect(await screen.findByText('20 of 90 days logged')).toBeOnTheScreen();
  await pressControls('export-share');

  expect(fakes.files.state.getState().sharedFiles).toMatchObject([
    { name: 'catkin-journal-2027-01-14-to-2027-04-13.csv', mimeType: 'text/csv' },
  ]);
  expect(screen.queryByTestId('export-sheet')).toBeNull();
});

test('a period with nothing logged cannot be exported', async () => {
  await renderComponent((await createTestApp()).app, <ExportButton />);

  await pressControls('export-open');

  expect(await screen.findByText(/Nothing logged in this period/)).toBeOnTheScreen();
  expect(screen.getByTestId('export-share')).toBeDisabled();
});

test('a failed export is shown in the sheet', async () => {
  const { app } = await createTestApp();
  await seedJournal(app, 1);
  jest.spyOn(app.files, 'sharePdf').mockRejectedValue(new Error('disk is full'));
  await renderComponent(app, <ExportButton />);

  await pressControls('export-open', 'export-share');

  expect(await screen.findByText("Couldn't export")).toBeOnTheScreen();
});

test('Settings says that cloud backups exclude the journal', async () => {
  await renderDataGroup();

  expect(screen.getByText(/left out of iCloud and Google backups/)).toBeOnTheScreen();
});

test('a failed backup is shown in the sheet', async () => {
  const { app } = await renderDataGroup();
  jest.spyOn(app.files, 'shareText').mockRejectedValue(new Error('disk is full'));

  await pressControls('backup-open', 'backup-share');

  expect(await screen.findByText("Couldn't make the backup")).toBeOnTheScreen();
});

test("restore shows the backup's content, and its result after confirmation", async () => {
  await renderDataGroup(readFormat1Sample('backup.json'));

  await pressControls('restore-open', 'restore-pick');
  expect(await screen.findByText('Backup from Apr 13, 2027')).toBeOnTheScreen();
  await pressControls('restore-confirm');

  expect(await screen.findByText(/updated 2 check-ins and 2 routine entries/)).toBeOnTheScreen();
});

test('a refused file is explained in the sheet', async () => {
  await renderDataGroup('Date,Feeling');

  await pressControls('restore-open', 'restore-pick');

  expect(await screen.findByText(/isn't a Catkin backup/)).toBeOnTheScreen();
});

test('a cancelled file picker is not an error', async () => {
  await renderDataGroup(null);

  await pressControls('restore-open', 'restore-pick');

  expect(screen.queryByTestId('restore-error')).toBeNull();
  expect(screen.getByTestId('restore-pick')).toBeEnabled();
});

test('the deletion prompt mentions the subscription and can be declined', async () => {
  const { app } = await renderDataGroup();

  await pressControls('delete-data-open');
  expect(screen.getByText("This doesn't cancel a subscription")).toBeOnTheScreen();
  await pressControls('delete-data-cancel');

  expect(app.stores.runtime.getState().deletionCount).toBe(0);
});

test('a confirmed deletion returns to onboarding', async () => {
  await renderRoute((await createTestApp()).app, '/settings');

  await pressControls('delete-data-open', 'delete-data-confirm');

  expect(await screen.findByTestId('onboarding-next')).toBeOnTheScreen();
});

test('a failed deletion offers Retry', async () => {
  const { app } = await createTestApp();
  const deleteFile = jest.spyOn(app.database, 'deleteFile');
  deleteFile.mockRejectedValueOnce(new Error('file is locked'));
  await renderRoute(app, '/settings');

  await pressControls('delete-data-open', 'delete-data-confirm');
  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(deleteFile).toHaveBeenCalledTimes(2);
});
