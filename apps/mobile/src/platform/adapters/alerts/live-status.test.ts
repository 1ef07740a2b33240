import { AppState } from 'react-native';

import { LIVE_STATUS_CONTENT } from '../../../../test/live-status-content';
import * as notifications from '../../../../test/notifications-mock';
import { liveStatus as androidLiveStatus } from './live-status.android';
import { liveStatus as iosLiveStatus } from './live-status.ios';

const mockFactory = { getInstances: jest.fn(), start: jest.fn() };

jest.mock('expo-notifications', () => require('../../../../test/notifications-mock'));
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `catkin://${path}` }));
jest.mock('../../../widgets/live-status/PollenLiveActivity', () => ({}));
beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const staleDate = new Date(LIVE_STATUS_CONTENT.expiresAtMs);
  const activity = { update: jest.fn(), end: jest.fn() };

  test.each([
    ['active', [[expect.anything(), 'catkin:///pollen', staleDate]]],
    ['background', []],
  ] as const)('show starts an activity only in the foreground: %s', async (state, expected) => {
    AppState.currentState = state;
    mockFactory.getInstances.mockReturnValue([]);

    await iosLiveStatus.show(LIVE_STATUS_CONTENT);

    expect(mockFactory.start.mock.calls).toEqual(expected);
  });

  test('show updates the running activity and starts no second one', async () => {
    AppState.currentState = 'active';
    mockFactory.getInstances.mockReturnValue([activity]);

    await iosLiveStatus.show(LIVE_STATUS_CONTENT);

    expect(activity.update).toHaveBeenCalledWith(expect.anything(), staleDate);
    expect(mockFactory.start).not.toHaveBeenCalled();
  });

  test('end removes the activity at once', async () => {
    mockFactory.getInstances.mockReturnValue([activity]);

    await iosLiveStatus.end();

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });
});

describe('on Android', () => {
  test('show posts a dated ongoing notification and its replacement at expiry', async () => {
    await androidLiveStatus.show(LIVE_STATUS_CONTENT);

    const [ongoing, replacement] = notifications.scheduleNotificationAsync.mock.calls.flat();
    expect(ongoing.content).toMatchObject({
      sticky: true,
      body: expect.stringContaining('April 13'),
    });
    expect(replacement).toEqual({
      identifier: ongoing.identifier,
      content: { title: LIVE_STATUS_CONTENT.expiredText },
      trigger: expect.objectContaining({ date: LIVE_STATUS_CONTENT.expiresAtMs }),
    });
  });

  test('end removes both', async () => {
    await androidLiveStatus.end();

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('live-status');
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('live-status');
  });
});
