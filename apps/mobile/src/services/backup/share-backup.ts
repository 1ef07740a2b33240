import { serializeBackup } from '@catkin/core/backup';
import { toTimestamp } from '@catkin/core/dates';

import { readJournalRecords } from '../../db/journal-records';
import type { AppContext } from '../app-context';
import { getToday, watchForDeletion } from '../current-state';
import { importQueuedCheckIns } from '../widgets/import-queued-check-ins';

/** Opens the share sheet with the whole journal and the settings that move between phones. */
export async function shareBackup(app: AppContext): Promise<void> {
  const wasDeleted = watchForDeletion(app);
  await importQueuedCheckIns(app);
  const journal = await app.database.read(readJournalRecords);
  if (wasDeleted()) return;
  const createdAt = toTimestamp(app.clock.getNowMs());
  await app.files.shareText({
    name: `catkin-backup-${getToday(app)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(journal, app.stores.settings.getState(), createdAt),
  });
}
