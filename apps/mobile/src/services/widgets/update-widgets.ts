import type { AppContext } from '../app-context';
import { buildWidgetTimeline, isSetUp } from './widget-timeline';

/** Gives the widgets and the voice assistant what they show and say until the next update. */
export function updateWidgets(app: AppContext): Promise<void> {
  return app.queues.widgets(async () => {
    const entries = await buildWidgetTimeline(app);
    const answers = entries.map(({ startsAtMs, content }) => ({
      startsAtMs,
      text: content.spokenText,
    }));
    await Promise.all([
      app.widgets.setTimeline(entries),
      app.voice.setAnswers(isSetUp(app) ? answers : []),
    ]);
  });
}
