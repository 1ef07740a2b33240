import {
  countJournalRecords,
  selectRecordsToRestore,
  type Backup,
  type JournalCounts,
} from '@catkin/core/backup';

import { readJournalRecords, upsertJournalRecords } from '../../db/journal-records';
import type { AppContext } from '../app-context';
import { watchForDeletion } from '../current-state';
import { writeJournal } from '../journal/write-journal';
import { saveSettings } from '../settings/update-settings';

/**
 * Merges the journal in one transaction, and resolves to the counts of added or updated rows.
 * The settings are saved last inside it, so that a failure to save them rolls the journal back.
 */
export function restoreBackup(
  app: AppContext,
  backup: Backup,
  { includesSettings }: { includesSettings: boolean },
): Promise<JournalCounts> {
  const wasDeleted = watchForDeletion(app);
  return writeJournal(app, async (sql) => {
    const records = selectRecordsToRestore(await readJournalRecords(sql), backup);
    await upsertJournalRecords(sql, records);
    if (includesSettings && !wasDeleted()) await saveSettings(app, backup.settings);
    return countJournalRecords(records);
  });
}
