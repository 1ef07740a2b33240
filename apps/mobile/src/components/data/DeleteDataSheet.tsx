import { useRef } from 'react';

import { useApp } from '../../hooks/use-app';
import type { AppContext } from '../../services/app-context';
import { deleteAllData } from '../../services/data/delete-all-data';
import { showSnackbar } from '../../services/snackbar';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';

/** Onboarding replaces the sheet at once, so a failure goes to the snackbar. */
function startDeletion(app: AppContext): void {
  deleteAllData(app).catch((error: unknown) => {
    console.warn('deleteAllData failed', error);
    showSnackbar(app, {
      text: "Some of your data couldn't be deleted.",
      action: { label: 'Retry', onPress: () => startDeletion(app) },
    });
  });
}

export function DeleteDataSheet({ onClose }: { onClose: () => void }) {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);

  function confirmDeletion() {
    onClose();
    startDeletion(app);
  }

  return (
    <Sheet title="Delete all data?" onClose={onClose} ref={sheetRef} testID="delete-data-sheet">
      <AppText>
        This erases your check-ins, routine, settings, alerts and Catkin&apos;s copy of your health
        data from this phone. It can&apos;t be undone, so back up first if you may want your journal
        again.
      </AppText>
      <Banner
        icon="information-circle-outline"
        title="This doesn't cancel a subscription"
        text="Cancel it in the App Store or Google Play. Files you already saved or sent also stay where they are."
      />
      <Column gap="sm">
        <Button
          label="Delete everything"
          variant="destructive"
          icon="trash-outline"
          onPress={confirmDeletion}
          testID="delete-data-confirm"
        />
        <Button
          label="Keep my data"
          variant="secondary"
          onPress={() => sheetRef.current?.close()}
          testID="delete-data-cancel"
        />
      </Column>
    </Sheet>
  );
}
