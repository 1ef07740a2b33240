import type { Fakes } from '../../../dev/preview/src/fakes/create-fakes';
import type { AppContext } from '../src/services/app-context';
import { readBackup } from '../src/services/backup/read-backup';
import { restoreBackup } from '../src/services/backup/restore-backup';
import { shareBackup } from '../src/services/backup/share-backup';

export function getLastSharedText(fakes: Fakes): string {
  const text = fakes.files.state.getState().sharedFiles.at(-1)?.text;
  if (text === undefined) throw new Error('no text file was shared');
  return text;
}

export async function createBackupText({ app, fakes }: { app: AppContext; fakes: Fakes }) {
  await shareBackup(app);
  return getLastSharedText(fakes);
}

export function readBackupContent(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readBackup({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

export async function restoreBackupText(app: AppContext, text: string, includesSettings = true) {
  return restoreBackup(app, await readBackupContent(text), { includesSettings });
}
