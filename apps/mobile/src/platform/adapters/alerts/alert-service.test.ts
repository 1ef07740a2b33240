import { HOUR_MS } from '@catkin/core/dates';
import { ALERT_TYPES } from '@catkin/core/settings';
import { Platform } from 'react-native';

import * as notifications from '../../../../test/notifications-mock';
import { alertService } from './alert-service';

jest.mock('expo-notifications', () => require('../../../../test/notifications-mock'));
beforeEach(() => jest.clearAllMocks());

const CONTENT = { localDate: '2027-04-13', title: 'Title', body: 'Body' };

function buildResponse(type: string) {
  return { notification: { request: { content: { data: { type } } } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await alertService.getPermission()).toBe(expected);
});

test("requestPermission creates Android's channels before the prompt", async () => {
  let channelCount = -1;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await alertService.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? ALERT_TYPES.length : 0);
});

test('schedule gives a future alert a date trigger and a dated identifier', async () => {
  const at = new Date(Date.now() + HOUR_MS);

  await alertService.schedule('pollen', at, CONTENT);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'pollen:2027-04-13',
    content: { title: 'Title', body: 'Body', sound: true, data: { type: 'pollen' } },
    trigger: { type: 'date', date: at, channelId: 'pollen' },
  });
});

test('schedule delivers a due alert at once, in place of the pending one', async () => {
  await alertService.schedule('air', new Date(), CONTENT);

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('air:2027-04-13');
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: 'air' } }),
  );
});

test.each([
  [undefined, ['air:2027-04-13', 'air:2027-04-14']],
  ['2027-04-14', ['air:2027-04-14']],
])('cancel with the date %s removes %j', async (localDate, expected) => {
  const identifiers = ['air:2027-04-13', 'air:2027-04-14', 'pollen:2027-04-14', 'live-status'];
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    identifiers.map((identifier) => ({ identifier })),
  );

  await alertService.cancel('air', localDate);

  expect(notifications.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual(expected);
});

test('subscribeToTaps reports the tap that launched the app and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('storm'));
  const listener = jest.fn();

  alertService.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['storm']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('subscribeToTaps reports later taps of known types only', () => {
  const listener = jest.fn();
  alertService.subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  emitResponse(buildResponse('unknown'));
  emitResponse(buildResponse('weekly'));

  expect(listener.mock.calls).toEqual([['weekly']]);
});
