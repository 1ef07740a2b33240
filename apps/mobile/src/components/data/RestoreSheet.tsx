import type { Backup, JournalCounts } from '@catkin/core/backup';
import { useRef, useState } from 'react';

import { formatJournalCounts } from '../../format/backup/backup-text';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { Sheet, type SheetHandle } from '../ui/sheets/Sheet';
import { BackupPicker } from './BackupPicker';
import { BackupPreview } from './BackupPreview';

function formatResult(counts: JournalCounts): string {
  if (counts.checkInCount + counts.routineEntryCount === 0) {
    return 'The backup had no newer check-ins or routine entries.';
  }
  return `Added or updated ${formatJournalCounts(counts)}.`;
}

/** Three steps: choose a file, confirm its content, see the result. */
export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const sheetRef = useRef<SheetHandle>(null);
  const [backup, setBackup] = useState<Backup | null>(null);
  const [restoredCounts, setRestoredCounts] = useState<JournalCounts | null>(null);

  return (
    <Sheet title="Restore" onClose={onClose} ref={sheetRef} testID="restore-sheet">
      {!backup && <BackupPicker onPicked={setBackup} />}
      {backup && !restoredCounts && (
        <BackupPreview
          backup={backup}
          onRestored={setRestoredCounts}
          onCancel={() => setBackup(null)}
        />
      )}
      {restoredCounts && (
        <>
          <Banner
            icon="checkmark-circle-outline"
            tone="veryLow"
            title="Backup restored"
            text={formatResult(restoredCounts)}
            testID="restore-result"
          />
          <Button label="Done" onPress={() => sheetRef.current?.close()} testID="restore-done" />
        </>
      )}
    </Sheet>
  );
}
