import type { HealthSample } from '@catkin/core/health';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
  type QuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthSource } from '../health-source';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const AUTHORIZATION = { toRead: [SLEEP, HRV, RESTING_HEART_RATE] } as const;

const NO_LIMIT = 0;
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

/** A resting heart rate spans a day and can start just before its midnight, hence the midpoint. */
function toHealthSample({ startDate, endDate, quantity }: QuantitySample): HealthSample {
  return { instantMs: (startDate.getTime() + endDate.getTime()) / 2, value: quantity };
}

export const healthSource: HealthSource = {
  name: 'Apple Health',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unsupported'),
  async requestPermission() {
    await requestAuthorization(AUTHORIZATION);
  },
  async readRecords({ startMs, endMs }) {
    // A query for a type whose permission was never requested crashes the app.
    const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) {
      return { sleep: [], hrvMs: [], restingHr: [] };
    }

    const date = { startDate: new Date(startMs), endDate: new Date(endMs) };
    const options = { filter: { date }, limit: NO_LIMIT };
    const [sleep, hrv, restingHr] = await Promise.all([
      queryCategorySamples(SLEEP, options),
      queryQuantitySamples(HRV, { ...options, unit: 'ms' }),
      queryQuantitySamples(RESTING_HEART_RATE, { ...options, unit: 'count/min' }),
    ]);
    return {
      sleep: sleep
        .filter(({ value }) => ASLEEP_VALUES.includes(value))
        .map(({ startDate, endDate }) => ({
          startMs: startDate.getTime(),
          endMs: endDate.getTime(),
        })),
      hrvMs: hrv.map(toHealthSample),
      restingHr: restingHr.map(toHealthSample),
    };
  },
  openSettings: () => Linking.openURL('x-apple-health://'),
};
