import type { AppContext } from '../app-context';
import { updateWidgets } from './update-widgets';

/** Discards queued check-ins, widget content and voice answers. Call it after resetting settings. */
export async function clearWidgets(app: AppContext): Promise<void> {
  await app.queues.widgets(async () => {
    for (const queue of [app.widgets, app.voice]) {
      const checkIns = await queue.listQueuedCheckIns();
      await queue.removeQueuedCheckIns(checkIns.map(({ id }) => id));
    }
  });
  await updateWidgets(app);
}
