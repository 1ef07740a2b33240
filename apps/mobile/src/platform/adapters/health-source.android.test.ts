import { toTimestamp } from '@catkin/core/dates';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { healthSource } from './health-source.android';

/** Pages of records by record type. */
let mockPages: Record<string, object[][]> = {};

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual<object>('react-native-health-connect'),
  initialize: async () => true,
  getSdkStatus: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  async readRecords(recordType: string, { pageToken = '0' }) {
    const pages = mockPages[recordType];
    if (!pages) throw new Error(`no permission for ${recordType}`);
    const nextIndex = Number(pageToken) + 1;
    return {
      records: pages[nextIndex - 1],
      pageToken: nextIndex < pages.length ? String(nextIndex) : null,
    };
  },
}));

/** Grants the permission for each record type in `pages`, and no other. */
function readPages(pages: typeof mockPages) {
  mockPages = pages;
  jest
    .mocked(getGrantedPermissions)
    .mockResolvedValue(PERMISSIONS.filter(({ recordType }) => recordType in pages));
  return healthSource.readRecords({ startMs: 0, endMs: 1000 });
}

function buildSpan(startMs: number, endMs: number) {
  return { startTime: toTimestamp(startMs), endTime: toTimestamp(endMs) };
}

const PERMISSIONS = (
  ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate'] as const
).map((recordType) => ({ accessType: 'read' as const, recordType }));

test.each([
  [SdkAvailabilityStatus.SDK_AVAILABLE, 'available'],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'installRequired'],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE, 'unsupported'],
])('SDK status %i maps to %s', async (status, expected) => {
  jest.mocked(getSdkStatus).mockResolvedValueOnce(status);

  expect(await healthSource.getAvailability()).toBe(expected);
});

test('requestPermission asks for three read permissions', async () => {
  await healthSource.requestPermission();

  expect(requestPermission).toHaveBeenCalledWith(PERMISSIONS);
});

test('readRecords keeps the asleep stages of a session', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => ({
    stage,
    ...buildSpan(stage * 100, stage * 100 + 100),
  }));

  const { sleep } = await readPages({ SleepSession: [[{ ...buildSpan(0, 800), stages }]] });

  expect(sleep.map(({ startMs }) => startMs)).toEqual([200, 400, 500, 600]);
});

test('readRecords takes the whole span of a session without stages', async () => {
  const { sleep } = await readPages({ SleepSession: [[{ ...buildSpan(0, 800), stages: [] }]] });

  expect(sleep).toEqual([{ startMs: 0, endMs: 800 }]);
});

test('readRecords follows the page token', async () => {
  const pages = [41, 42, 43].map((value) => [
    { time: toTimestamp(value), heartRateVariabilityMillis: value },
  ]);

  const { hrvMs } = await readPages({ HeartRateVariabilityRmssd: pages });

  expect(hrvMs.map(({ value }) => value)).toEqual([41, 42, 43]);
});

test('readRecords returns the granted metric when the others are denied', async () => {
  const records = await readPages({
    RestingHeartRate: [[{ time: toTimestamp(5), beatsPerMinute: 61 }]],
  });

  expect(records).toEqual({ sleep: [], hrvMs: [], restingHr: [{ instantMs: 5, value: 61 }] });
});

test('openSettings opens Health Connect when it is installed', async () => {
  jest.mocked(getSdkStatus).mockResolvedValueOnce(SdkAvailabilityStatus.SDK_AVAILABLE);

  await healthSource.openSettings();

  expect(openHealthConnectSettings).toHaveBeenCalled();
});

test('openSettings opens the store page when Health Connect is missing', async () => {
  jest
    .mocked(getSdkStatus)
    .mockResolvedValueOnce(SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(undefined);

  await healthSource.openSettings();

  expect(openUrl).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
});
