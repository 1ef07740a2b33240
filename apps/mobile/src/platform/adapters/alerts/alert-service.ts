import { getAlertId } from '@catkin/core/alerts';
import { ALERT_TYPES, type AlertType } from '@catkin/core/settings';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_LABELS } from '../../../format/alerts/alert-labels';
import type { AlertPermission, AlertService } from '../../alert-service';

/** A date trigger must still be in the future when native code reads it, in whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** One channel per type lets the user set each one's sound in Android's settings. */
async function createChannel(type: AlertType): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(type, {
    name: ALERT_LABELS[type],
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function getAlertType({ content }: Notifications.NotificationRequest): AlertType | undefined {
  return ALERT_TYPES.find((type) => type === content.data?.type);
}

export const alertService: AlertService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only when a channel exists.
    await Promise.all(ALERT_TYPES.map(createChannel));
    const status = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return toPermission(status);
  },

  async schedule(type, at, { localDate, title, body }) {
    await createChannel(type);
    const identifier = getAlertId({ type, localDate });
    const isImmediate = at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS;
    // On Android an immediate notification does not replace the pending one.
    if (isImmediate) await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { type } },
      trigger: isImmediate
        ? { channelId: type }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: type },
    });
  },

  async cancel(type, localDate) {
    const idPrefix = getAlertId({ type, localDate: localDate ?? '' });
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    await Promise.all(
      pending
        .filter(({ identifier }) => identifier.startsWith(idPrefix))
        .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    );
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    // Without a handler, an alert that arrives while the app is open is dropped.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

    function reportTap(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const type = getAlertType(response.notification.request);
      if (type) listener(type);
    }

    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
