import { BackupError, type Backup } from '@catkin/core/backup';

import { formatBackupFault } from '../../format/backup/backup-text';
import { useTask } from '../../hooks/data/use-task';
import { useApp } from '../../hooks/use-app';
import { readBackup } from '../../services/backup/read-backup';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';

function formatError(error: unknown): string {
  if (error instanceof BackupError) return formatBackupFault(error.fault);
  return "Catkin couldn't open this file. Save it to this phone, then try again.";
}

export function BackupPicker({ onPicked }: { onPicked: (backup: Backup) => void }) {
  const { files } = useApp();
  const task = useTask();

  async function pickBackup() {
    const file = await files.pickFile();
    if (file) onPicked(await readBackup(file));
  }

  return (
    <>
      <AppText color="secondaryText">
        Choose a file that you saved with Back up. You&apos;ll see what it holds before anything
        changes.
      </AppText>
      {task.status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="veryHigh"
          title="Nothing was changed"
          text={formatError(task.error)}
          testID="restore-error"
        />
      )}
      <Button
        label="Choose backup file"
        icon="folder-open-outline"
        isBusy={task.status === 'pending'}
        onPress={() => task.runTask(pickBackup)}
        testID="restore-pick"
      />
    </>
  );
}
