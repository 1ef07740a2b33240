import type { Feeling } from '@catkin/core/journal';

import type { AppContext } from '../app-context';
import { importCheckIn } from '../journal/check-ins';
import { loadApp } from '../lifecycle/load-app';
import { synchronizeApp, updateSurfaces } from '../lifecycle/synchronize-app';
import { buildCurrentWidgetContent, isSetUp } from './widget-timeline';

async function saveWidgetTap(app: AppContext, feeling: Feeling): Promise<void> {
  const tappedAtMs = app.clock.getNowMs();
  await loadApp(app);
  if (!isSetUp(app)) throw new Error('a widget tap requires readable settings with onboarded=true');
  await importCheckIn(app, { feeling, source: 'widget', tappedAtMs });
  await updateSurfaces(app);
}

/** Registers the handlers that the system can call without mounting a screen. */
export function registerWidgetHandlers(app: AppContext): void {
  app.widgets.registerHandlers?.({
    async getContent() {
      await loadApp(app);
      return buildCurrentWidgetContent(app);
    },
    saveTap: (feeling) => saveWidgetTap(app, feeling),
  });
  app.voice.addCheckInListener(() => void synchronizeApp(app, 'background'));
}
