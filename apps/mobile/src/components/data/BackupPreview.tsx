import { countJournalRecords, type Backup, type JournalCounts } from '@catkin/core/backup';
import { formatLocalDate, getLocalDate } from '@catkin/core/dates';
import { useState } from 'react';

import { formatJournalCounts } from '../../format/backup/backup-text';
import { useTask } from '../../hooks/data/use-task';
import { useApp } from '../../hooks/use-app';
import { useTimezone } from '../../hooks/use-time';
import { restoreBackup } from '../../services/backup/restore-backup';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { SwitchRow } from '../ui/lists/SwitchRow';
import { StorageFailureBanner } from './StorageFailureBanner';

interface BackupPreviewProps {
  backup: Backup;
  onRestored: (counts: JournalCounts) => void;
  onCancel: () => void;
}

export function BackupPreview({ backup, onRestored, onCancel }: BackupPreviewProps) {
  const app = useApp();
  const [includesSettings, setIncludesSettings] = useState(true);
  const { status, runTask } = useTask();
  const createdDate = getLocalDate(Date.parse(backup.createdAt), useTimezone());

  async function confirmRestore() {
    onRestored(await restoreBackup(app, backup, { includesSettings }));
  }

  return (
    <>
      <ListGroup footer="The backup is added to your journal. Where both have the same entry, the later edit stays.">
        <ListRow
          icon="archive-outline"
          title={`Backup from ${formatLocalDate(createdDate, 'MMM D, YYYY')}`}
          hint={formatJournalCounts(countJournalRecords(backup))}
          testID="restore-preview"
        />
        <SwitchRow
          icon="options-outline"
          title="Include settings"
          hint="Allergens, alerts and display"
          value={includesSettings}
          onChange={setIncludesSettings}
          testID="restore-settings"
        />
      </ListGroup>
      {status === 'failed' && <StorageFailureBanner title="Couldn't restore" />}
      <Column gap="xs">
        <Button
          label="Restore backup"
          isBusy={status === 'pending'}
          onPress={() => runTask(confirmRestore)}
          testID="restore-confirm"
        />
        <Button
          label="Choose another file"
          variant="plain"
          isDisabled={status === 'pending'}
          onPress={onCancel}
        />
      </Column>
    </>
  );
}
