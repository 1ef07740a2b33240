import { useState } from 'react';

import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { BackupSheet } from './BackupSheet';
import { DeleteDataSheet } from './DeleteDataSheet';
import { RestoreSheet } from './RestoreSheet';

export function DataSettingsGroup() {
  const [openSheet, setOpenSheet] = useState<'backup' | 'restore' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListGroup
        title="Your data"
        footer="Your journal stays on this phone and is left out of iCloud and Google backups. Back it up here before you change phones."
      >
        <ListRow
          icon="archive-outline"
          title="Back up"
          hint="Save your journal as a file"
          onPress={() => setOpenSheet('backup')}
          testID="backup-open"
        />
        <ListRow
          icon="download-outline"
          title="Restore"
          hint="Add a backup to this phone"
          onPress={() => setOpenSheet('restore')}
          testID="restore-open"
        />
        <ListRow
          icon="trash-outline"
          title="Delete all data"
          isDestructive
          onPress={() => setOpenSheet('delete')}
          testID="delete-data-open"
        />
      </ListGroup>
      {openSheet === 'backup' && <BackupSheet onClose={closeSheet} />}
      {openSheet === 'restore' && <RestoreSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteDataSheet onClose={closeSheet} />}
    </>
  );
}
