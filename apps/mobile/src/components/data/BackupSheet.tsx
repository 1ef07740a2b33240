import { useRef } from 'react';

import { useTask } from '../../hooks/data/use-task';
import { useApp } from '../../hooks/use-app';
import { shareBackup } from '../../services/backup/share-backup';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';
import { StorageFailureBanner } from './StorageFailureBanner';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const app = useApp();
  const sheetRef = useRef<SheetHandle>(null);
  const { status, runTask } = useTask();

  async function saveBackup() {
    await shareBackup(app);
    sheetRef.current?.close();
  }

  return (
    <Sheet title="Back up" onClose={onClose} ref={sheetRef} testID="backup-sheet">
      <AppText color="secondaryText">
        One file carries your history to a new phone. You choose where it goes.
      </AppText>
      <ListGroup footer="The file isn't encrypted, so keep it somewhere private.">
        <ListRow
          icon="checkmark-circle-outline"
          title="Included"
          hint="Check-ins, notes, daily conditions, your routine and settings"
        />
        <ListRow
          icon="remove-circle-outline"
          title="Left out"
          hint="Health data, AI consent and your subscription"
        />
      </ListGroup>
      {status === 'failed' && <StorageFailureBanner title="Couldn't make the backup" />}
      <Button
        label="Save backup file"
        icon="share-outline"
        isBusy={status === 'pending'}
        onPress={() => runTask(saveBackup)}
        testID="backup-share"
      />
    </Sheet>
  );
}
