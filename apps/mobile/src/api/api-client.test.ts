import { buildLocation } from '@catkin/core/location';
import { AUSTIN, buildCachedConditions } from '@catkin/core/testing';

import { createApiClient } from './api-client';

const client = createApiClient('http://localhost');
const { conditions, location } = buildCachedConditions();

function mockFetch(respond: (init?: RequestInit) => Promise<Response>) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation((_, init) => respond(init));
}

function mockResponse(body: string, status = 200) {
  return mockFetch(
    async () => ({ ok: status === 200, status, json: async () => JSON.parse(body) }) as Response,
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a longitude of −0.004 is sent as 0.00', async () => {
  const fetchMock = mockResponse(JSON.stringify(conditions));

  await client.getConditions(buildLocation({ ...AUSTIN, lat: 51.4779, lon: -0.004 }));

  expect(fetchMock.mock.calls[0]?.[0]).toBe(
    'http://localhost/v1/conditions?lat=51.48&lon=0.00&tz=America%2FChicago',
  );
});

test('unknown fields are ignored', async () => {
  mockResponse(JSON.stringify({ ...conditions, mold: 3 }));

  await expect(client.getConditions(location)).resolves.toEqual(conditions);
});

test.each([400, 429, 503])('status %i is a refusal', async (status) => {
  mockResponse('{}', status);

  await expect(client.getConditions(location)).rejects.toMatchObject({
    failure: 'refused',
    status,
  });
});

test.each(['<html>', '{"forecast":[]}'])('the body %s is an invalid response', async (body) => {
  mockResponse(body);

  await expect(client.getConditions(location)).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});

test('a request times out after 10 seconds', async () => {
  jest.useFakeTimers();
  mockFetch((init) => new Promise((_, reject) => init?.signal?.addEventListener('abort', reject)));

  const request = client.getConditions(location);
  jest.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});
