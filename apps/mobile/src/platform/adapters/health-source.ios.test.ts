import {
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { healthSource } from './health-source.ios';

jest.mock('@kingstinct/react-native-healthkit', () => {
  const buildSpan = (startMs: number, endMs: number) => ({
    startDate: new Date(startMs),
    endDate: new Date(endMs),
  });
  return {
    ...jest.requireActual<object>('@kingstinct/react-native-healthkit/types'),
    isHealthDataAvailableAsync: jest.fn(),
    requestAuthorization: jest.fn(),
    getRequestStatusForAuthorization: jest.fn(async () => 2),
    queryCategorySamples: async () =>
      [0, 1, 2, 3, 4, 5].map((value) => ({ value, ...buildSpan(value * 100, value * 100 + 50) })),
    queryQuantitySamples: jest.fn(async (_identifier: string, { unit }: { unit: string }) =>
      unit === 'ms'
        ? [{ quantity: 48.5, ...buildSpan(10, 10) }]
        : [{ quantity: 61, ...buildSpan(0, 800) }],
    ),
  };
});

const INTERVAL = { startMs: 0, endMs: 1000 };
const SHOULD_REQUEST_STATUS = 1;

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 'available'],
  [false, 'unsupported'],
])('HealthKit availability %s maps to %s', async (isAvailable, expected) => {
  jest.mocked(isHealthDataAvailableAsync).mockResolvedValueOnce(isAvailable);

  expect(await healthSource.getAvailability()).toBe(expected);
});

test('requestPermission asks to read three types and to write none', async () => {
  await healthSource.requestPermission();

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierRestingHeartRate',
    ],
  });
});

test('readRecords drops time in bed and time awake', async () => {
  const { sleep } = await healthSource.readRecords(INTERVAL);

  expect(sleep).toEqual([100, 300, 400, 500].map((startMs) => ({ startMs, endMs: startMs + 50 })));
});

test('readRecords dates a heart sample by its midpoint', async () => {
  expect(await healthSource.readRecords(INTERVAL)).toMatchObject({
    hrvMs: [{ instantMs: 10, value: 48.5 }],
    restingHr: [{ instantMs: 400, value: 61 }],
  });
});

test('readRecords queries the whole interval without a limit', async () => {
  await healthSource.readRecords(INTERVAL);

  expect(queryQuantitySamples).toHaveBeenCalledWith('HKQuantityTypeIdentifierRestingHeartRate', {
    filter: { date: { startDate: new Date(0), endDate: new Date(1000) } },
    limit: 0,
    unit: 'count/min',
  });
});

test('readRecords runs no query before permission was requested', async () => {
  jest.mocked(getRequestStatusForAuthorization).mockResolvedValueOnce(SHOULD_REQUEST_STATUS);

  expect(await healthSource.readRecords(INTERVAL)).toEqual({ sleep: [], hrvMs: [], restingHr: [] });
  expect(queryQuantitySamples).not.toHaveBeenCalled();
});
