import { homeWidget } from '../../../widgets/ios/HomeWidget';
import { lockScreenWidget } from '../../../widgets/ios/LockScreenWidget';
import type { QueuedCheckIn } from '../../check-in-queue';
import type { WidgetHost } from '../../widget-host';

async function listQueuedCheckIns(): Promise<QueuedCheckIn[]> {
  const timeline = await homeWidget.getTimeline();
  return timeline.flatMap(({ props }) => props.taps);
}

/**
 * Taps are stored inside the timeline, and a write replaces all of it. Each write therefore
 * follows its own read with no asynchronous work between them.
 */
export const widgetHost: WidgetHost = {
  listQueuedCheckIns,

  async removeQueuedCheckIns(ids) {
    const timeline = await homeWidget.getTimeline();
    homeWidget.updateTimeline(
      timeline.map(({ date, props }) => ({
        date,
        props: { ...props, taps: props.taps.filter(({ id }) => !ids.includes(id)) },
      })),
    );
  },

  async setTimeline(entries) {
    const timeline = entries.map(({ startsAtMs, content }) => ({
      date: new Date(startsAtMs),
      props: content,
    }));
    const taps = await listQueuedCheckIns();
    homeWidget.updateTimeline(
      timeline.map(({ date, props }, index) => ({
        date,
        props: { ...props, taps: index === 0 ? taps : [] },
      })),
    );
    lockScreenWidget.updateTimeline(timeline);
  },
};
