/** Replaces expo-notifications, whose import needs a phone. */
export const AndroidImportance = { LOW: 'low', DEFAULT: 'default' };
export const AndroidNotificationVisibility = { PUBLIC: 'public' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationResponseReceivedListener = jest
  .fn()
  .mockReturnValue({ remove: jest.fn() });
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
