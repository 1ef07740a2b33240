import * as Notifications from 'expo-notifications';

import { PALETTES } from '../../../constants/colors';
import { LIVE_STATUS_LABEL } from '../../../format/alerts/alert-labels';
import type { LiveStatus } from '../../live-status';

/** Identifies both the notification and its channel. */
const LIVE_STATUS_ID = 'live-status';

export const liveStatus: LiveStatus = {
  async show({ title, detail, caption, expiredText, expiresAtMs, tone }) {
    await Notifications.setNotificationChannelAsync(LIVE_STATUS_ID, {
      name: LIVE_STATUS_LABEL,
      importance: Notifications.AndroidImportance.LOW,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: LIVE_STATUS_ID,
      content: {
        title,
        body: `${detail}\n${caption}`,
        color: PALETTES.light.tones[tone].fill,
        sticky: true,
        autoDismiss: false,
        // A tap opens the same screen as the pollen alert.
        data: { type: 'pollen' },
      },
      trigger: { channelId: LIVE_STATUS_ID },
    });
    // The library has no timeout. A dismissible notification with the same identifier replaces
    // the ongoing one even when no app code runs.
    await Notifications.scheduleNotificationAsync({
      identifier: LIVE_STATUS_ID,
      content: { title: expiredText },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: expiresAtMs,
        channelId: LIVE_STATUS_ID,
      },
    });
  },

  async end() {
    await Notifications.cancelScheduledNotificationAsync(LIVE_STATUS_ID);
    await Notifications.dismissNotificationAsync(LIVE_STATUS_ID);
  },
};
