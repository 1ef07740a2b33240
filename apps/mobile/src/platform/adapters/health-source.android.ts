import { toTimestamp } from '@catkin/core/dates';
import type { TimeInterval } from '@catkin/core/health';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthAvailability, HealthSource } from '../health-source';

const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate'] as const;
const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'installRequired';
    default:
      return 'unsupported';
  }
}

/** Returns no records without the permission for `recordType`, where a read would reject. */
async function readAllPages<Type extends (typeof RECORD_TYPES)[number]>(
  recordType: Type,
  { startMs, endMs }: TimeInterval,
): Promise<RecordResult<Type>[]> {
  const permissions = await getGrantedPermissions();
  if (!permissions.some((permission) => permission.recordType === recordType)) return [];

  const timeRangeFilter = {
    operator: 'between',
    startTime: toTimestamp(startMs),
    endTime: toTimestamp(endMs),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A session without stages counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): TimeInterval[] {
  const { stages = [] } = session;
  const spans =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return spans.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}

export const healthSource: HealthSource = {
  name: 'Health Connect',
  getAvailability,
  async requestPermission() {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
  },
  async readRecords(interval) {
    await initialize();
    const [sessions, hrv, restingHr] = await Promise.all([
      readAllPages('SleepSession', interval),
      readAllPages('HeartRateVariabilityRmssd', interval),
      readAllPages('RestingHeartRate', interval),
    ]);
    return {
      sleep: sessions.flatMap(listAsleepIntervals),
      hrvMs: hrv.map((record) => ({
        instantMs: Date.parse(record.time),
        value: record.heartRateVariabilityMillis,
      })),
      restingHr: restingHr.map((record) => ({
        instantMs: Date.parse(record.time),
        value: record.beatsPerMinute,
      })),
    };
  },
  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(INSTALL_URL);
  },
};
