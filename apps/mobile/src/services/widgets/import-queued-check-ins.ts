import type { CheckIn } from '@catkin/core/journal';

import type { CheckInQueue } from '../../platform/check-in-queue';
import type { AppContext } from '../app-context';
import { watchForDeletion } from '../current-state';
import { importCheckIn } from '../journal/check-ins';
import { isSetUp } from './widget-timeline';

async function importQueue(app: AppContext, queue: CheckInQueue, source: CheckIn['source']) {
  const wasDeleted = watchForDeletion(app);
  const checkIns = await queue.listQueuedCheckIns();
  if (checkIns.length === 0) return;

  for (const { feeling, tappedAtMs } of checkIns) {
    if (wasDeleted()) return;
    await importCheckIn(app, { feeling, source, tappedAtMs });
  }
  await queue.removeQueuedCheckIns(checkIns.map(({ id }) => id));
}

/** Moves widget and voice check-ins into the journal. After a failure they stay queued. */
export function importQueuedCheckIns(app: AppContext): Promise<void> {
  return app.queues.widgets(async () => {
    if (!isSetUp(app)) return;
    await importQueue(app, app.widgets, 'widget');
    await importQueue(app, app.voice, 'voice');
  });
}
