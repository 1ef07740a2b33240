import { BackupError, MAX_BACKUP_SIZE_MB, parseBackup, type Backup } from '@catkin/core/backup';

import type { PickedFile } from '../../platform/file-sharing';

const BYTES_PER_MB = 1_000_000;

/** The decoder also removes a byte order mark. */
function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError({ code: 'notUtf8' }, { cause });
  }
}

/** Rejects with a `BackupError` when `file` cannot be restored. An oversized file is not read. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    throw new BackupError({ code: 'tooLarge' });
  }
  return parseBackup(decodeUtf8(await file.readBytes()));
}
