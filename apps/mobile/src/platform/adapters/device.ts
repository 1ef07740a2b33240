import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking, PixelRatio } from 'react-native';

import type { Device } from '../device';

export const device: Device = {
  getLocale: () => ({
    usesUsUnits: getLocales()[0].measurementSystem === 'us',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  }),
  getFontScale: () => PixelRatio.getFontScale(),
  createId: randomUUID,
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
