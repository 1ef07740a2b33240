import { z } from 'zod';

import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup-format';
import { findInconsistency } from './find-inconsistency';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError({ code: 'empty' });
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign';
    throw new BackupError({ code }, { cause });
  }
}

/** Validates the whole of `text`. Throws a `BackupError` that names the first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError({ code: 'foreign' });
  const { version } = header.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new BackupError({ code: 'newerVersion' });
  }

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) throw new BackupError({ code: 'invalid', path: error.issues[0]?.path ?? [] });
  const path = findInconsistency(backup);
  if (path) throw new BackupError({ code: 'invalid', path });
  return backup;
}
