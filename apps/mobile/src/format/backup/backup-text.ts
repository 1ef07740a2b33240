import { MAX_BACKUP_SIZE_MB, type BackupFault, type JournalCounts } from '@catkin/core/backup';

import { formatCount } from '../text';

const ROW_LABELS: Partial<Record<PropertyKey, string>> = {
  checkIns: 'check-in',
  snapshots: 'day of conditions',
  routineItems: 'routine item',
  routineEntries: 'routine entry',
};

/** `“note” in check-in 3`, or the dotted path for a value outside the journal's rows. */
function formatPath(path: PropertyKey[]): string {
  const [table = '', index, ...fields] = path;
  const rowLabel = ROW_LABELS[table];
  if (!rowLabel || typeof index !== 'number') return `“${path.join('.')}”`;
  const row = `${rowLabel} ${index + 1}`;
  return fields.length > 0 ? `“${fields.join('.')}” in ${row}` : row;
}

export function formatBackupFault(fault: BackupFault): string {
  switch (fault.code) {
    case 'tooLarge':
      return `This file is over ${MAX_BACKUP_SIZE_MB} MB, which is too large to be a Catkin backup.`;
    case 'empty':
      return 'This file is empty. Copy the backup to this phone again.';
    case 'notUtf8':
      return "This file isn't UTF-8 text. Choose the original catkin-backup file, or save your copy as UTF-8.";
    case 'foreign':
      return "This file isn't a Catkin backup. Look for a name that starts with catkin-backup.";
    case 'truncated':
      return 'This backup is cut short or damaged. Copy the original to this phone again.';
    case 'newerVersion':
      return 'This backup comes from a newer version of Catkin. Update the app, then try again.';
    case 'invalid':
      return `This backup is damaged: ${formatPath(fault.path)} is missing or not valid. Choose a copy that was not edited.`;
  }
}

/** "20 check-ins and 31 routine entries" */
export function formatJournalCounts({ checkInCount, routineEntryCount }: JournalCounts): string {
  const entryText = formatCount(routineEntryCount, 'routine entry', 'routine entries');
  return `${formatCount(checkInCount, 'check-in')} and ${entryText}`;
}
