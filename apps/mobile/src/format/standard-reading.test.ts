import { buildTestSnapshot } from '@catkin/core/testing';

import { formatStandardReading } from './standard-reading';

test('a high-pollen day names the allergen, the weather and what helps', () => {
  expect(formatStandardReading(buildTestSnapshot({ weather: { humidity: 85 } }))).toBe(
    'Grass pollen is high today. Air quality is good. Expect damp air. Keep the windows shut if you can, and rinse off after time outside.',
  );
});

test('unhealthy air outweighs the absence of pollen', () => {
  expect(formatStandardReading(buildTestSnapshot({ upi: {}, aqi: 250 }))).toMatch(
    /very unhealthy\. Keep the windows shut/,
  );
});

test('missing data is named instead of calling the day fine', () => {
  expect(formatStandardReading(buildTestSnapshot({ upi: null }))).toBe(
    'Air quality is good. Without pollen data, this is only part of the picture.',
  );
});
