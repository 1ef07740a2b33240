import { FEELINGS } from '@catkin/core/journal';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { z } from 'zod';

import { CHECK_IN_ACTION } from '../../../widgets/android/CheckInButtons';
import { renderAndroidWidget } from '../../../widgets/android/render-android-widget';
import { ANDROID_WIDGETS } from '../../../widgets/widget-definitions';
import type { WidgetHandlers, WidgetHost } from '../../widget-host';

/** Resolves to whether the check-in was stored. */
async function trySaveTap(handlers: WidgetHandlers, feeling: unknown): Promise<boolean> {
  try {
    await handlers.saveTap(z.enum(FEELINGS).parse(feeling));
    return true;
  } catch (error) {
    console.warn('widget check-in failed', error);
    return false;
  }
}

export const widgetHost: WidgetHost = {
  registerHandlers(handlers) {
    registerWidgetTaskHandler(async (event) => {
      const { widgetAction, widgetInfo, clickAction, clickActionData, renderWidget } = event;
      if (widgetAction === 'WIDGET_DELETED') return;
      const hasSaveFailed =
        clickAction === CHECK_IN_ACTION && !(await trySaveTap(handlers, clickActionData?.feeling));
      renderWidget(renderAndroidWidget(widgetInfo, await handlers.getContent(), hasSaveFailed));
    });
  },

  // Later entries are not needed: each periodic update asks the handlers for the content.
  async setTimeline([current]) {
    if (!current) return;
    await Promise.all(
      ANDROID_WIDGETS.map(({ name }) =>
        requestWidgetUpdate({
          widgetName: name,
          renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, current.content),
        }),
      ),
    );
  },

  // A tap is saved at once, so the queue is always empty.
  listQueuedCheckIns: async () => [],
  removeQueuedCheckIns: async () => undefined,
};
