import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { AiSummary } from '@catkin/mobile/src/api/generated/schemas';
import { AiText } from '@catkin/mobile/src/api/generated/schemas/aiText.zod';
import { Conditions } from '@catkin/mobile/src/api/generated/schemas/conditions.zod';
import { PollenMap } from '@catkin/mobile/src/api/generated/schemas/pollenMap.zod';
import { Problem } from '@catkin/mobile/src/api/generated/schemas/problem.zod';
import { afterAll, describe, expect, test } from 'vitest';

import { createApp } from './app';

const NOW = '2027-04-13T15:00:00Z';
const server = createApp(() => Date.parse(NOW)).listen(0, '127.0.0.1');
await once(server, 'listening');
const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
afterAll(() => server.close());

const summary: AiSummary = {
  allergens: ['grass'],
  grade: 'D',
  pollen: [
    { allergen: 'oak', upi: 5 },
    { allergen: 'grass', upi: 4 },
  ],
  aqi: {
    overall: 40,
    pm25: 7.2,
    o3: 68,
    no2: 14,
    so2: 2.6,
    co: 230,
    subAqi: { pm25: 40, o3: 31, no2: 7, so2: 0, co: 2 },
  },
  weather: {
    tempC: 20,
    humidity: 60,
    windKph: 8,
    pressureChange24hHpa: 0,
    precipMm: 0,
    stormProb: 0,
  },
};

function postJson(path: string, body: unknown): Promise<Response> {
  const headers = { 'content-type': 'application/json', authorization: 'Bearer test' };
  return fetch(baseUrl + path, { method: 'POST', headers, body: JSON.stringify(body) });
}

function fetchPollen(lat: number, lon: number): Promise<Response> {
  return fetch(
    `${baseUrl}/pollen/v1/forecast:lookup?location.latitude=${lat}&location.longitude=${lon}&days=5&key=test`,
  );
}

function fetchOpenMeteo(path: string, query: string): Promise<Response> {
  return fetch(`${baseUrl}${path}?${query}&timeformat=unixtime&timezone=GMT&apikey=test`);
}

async function fetchStaleConditions(query: string): Promise<Conditions> {
  const response = await fetch(`${baseUrl}/stale/v1/conditions?${query}`);
  return Conditions.parse(await response.json());
}

function findCurrentHour({ hourly }: Conditions) {
  return hourly.find((hour) => Date.parse(hour.time) === Date.parse(NOW));
}

describe('provider routes', () => {
  test('pollen reports grass 4 in Austin on the UTC today', async () => {
    const body: unknown = await (await fetchPollen(30.3, -97.7)).json();

    expect(body).toHaveProperty('dailyInfo.0.date', { year: 2027, month: 4, day: 13 });
    expect(body).toHaveProperty('dailyInfo.0.pollenTypeInfo.1', {
      code: 'GRASS',
      inSeason: true,
      indexInfo: { code: 'UPI', value: 4 },
    });
  });

  test('pollen reports Reykjavík as not covered', async () => {
    const response = await fetchPollen(64.1, -21.9);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('Information is unavailable for this location');
  });

  test('air returns one value for each requested hour', async () => {
    const response = await fetchOpenMeteo(
      '/air/v1/air-quality',
      'latitude=30.3&longitude=-97.7&hourly=pm2_5&past_days=2&forecast_days=5',
    );

    expect(await response.json()).toHaveProperty('hourly.pm2_5', Array(7 * 24).fill(7.2));
  });

  test('air fails in Denver', async () => {
    const response = await fetchOpenMeteo(
      '/air/v1/air-quality',
      'latitude=39.7&longitude=-105&hourly=pm2_5',
    );

    expect(response.status).toBe(503);
  });

  test('the thunderstorm model has no data outside the contiguous US', async () => {
    const response = await fetchOpenMeteo(
      '/weather/v1/forecast',
      'latitude=48.9&longitude=2.3&models=ncep_nbm_conus&hourly=thunderstorm_probability',
    );

    expect(await response.json()).toEqual({
      error: true,
      reason: 'No data is available for this location',
    });
  });

  test.each([
    ['Write a morning reading.', 'grass, which is high at 4 out of 5'],
    ['Explain the air.', 'AQI is 40, set by fine particles'],
  ])('chat completions answers "%s" from the summary', async (prompt, expected) => {
    const messages = [
      { role: 'system', content: prompt },
      { role: 'user', content: JSON.stringify(summary) },
    ];
    const response = await postJson('/ai/chat/completions', { model: 'test', messages });

    expect(await response.json()).toHaveProperty(
      'choices.0.message.content',
      expect.stringContaining(expected),
    );
  });
});

describe('API modes', () => {
  test('stale marks the sources as fetched 26 hours ago', async () => {
    const { sources } = await fetchStaleConditions('lat=30.27&lon=-97.74&tz=America/Chicago');

    expect(sources.pollen).toEqual({ status: 'stale', fetchedAt: '2027-04-12T13:00:00.000Z' });
  });

  test('Atlanta has a 7 hPa pressure drop over 12 and 24 hours', async () => {
    const conditions = await fetchStaleConditions('lat=33.75&lon=-84.39&tz=America/New_York');

    expect(findCurrentHour(conditions)?.weather).toMatchObject({
      pressureChange12hHpa: -7,
      pressureChange24hHpa: -7,
    });
  });

  test('Sacramento has AQI 180', async () => {
    const conditions = await fetchStaleConditions('lat=38.58&lon=-121.49&tz=America/Los_Angeles');

    expect(findCurrentHour(conditions)?.aqi.overall).toBe(180);
  });

  test.each([
    'lat=90&lon=180&tz=UTC',
    'lat=-33.87&lon=151.21&tz=Australia/Sydney',
    'lat=22.56&lon=88.36&tz=Asia/Kolkata',
  ])('conditions are valid and cover the present for %s', async (query) => {
    expect(findCurrentHour(await fetchStaleConditions(query))).toBeDefined();
  });

  test('the April grass map is higher in Texas than in Minnesota', async () => {
    const { states } = PollenMap.parse(
      await (await fetch(`${baseUrl}/stale/v1/pollen-map?type=grass`)).json(),
    );
    const getUpi = (code: string) => states.find((state) => state.code === code)?.upi ?? NaN;

    expect(getUpi('TX')).toBeGreaterThan(getUpi('MN'));
  });

  test('failing answers 503 with a problem that browsers may read', async () => {
    const response = await postJson('/failing/v1/ai/reading', summary);

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(Problem.parse(await response.json())).toMatchObject({ status: 503, code: 'ai_failed' });
  });

  test('invalid answers 200 with a body that the schema refuses', async () => {
    const response = await postJson('/invalid/v1/ai/explain', summary);

    expect(response.status).toBe(200);
    expect(AiText.safeParse(await response.json()).success).toBe(false);
  });
});
