import { MINUTE_MS } from '@catkin/core/dates';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationSource } from '../location-source';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

export const locationSource: LocationSource = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
