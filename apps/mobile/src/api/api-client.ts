import type { Location } from '@catkin/core/location';
import type { PollenType } from '@catkin/core/pollen';
import type { ZodType } from 'zod';

import { ApiError } from './api-error';
import { AiText, Conditions, PollenMap, type AiSummary } from './generated/schemas';

const REQUEST_TIMEOUT_MS = 10_000;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  getConditions(location: Location): Promise<Conditions>;
  getPollenMap(type: PollenType): Promise<PollenMap>;
  createAiReading(summary: AiSummary): Promise<AiText>;
  createAiExplanation(summary: AiSummary): Promise<AiText>;
}

async function fetchJson(url: string, init: RequestInit): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal });
    if (!response.ok) {
      throw new ApiError(
        'refused',
        `request failed with status ${response.status}`,
        response.status,
      );
    }
    return await response.json();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `no complete response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    if (error instanceof SyntaxError) throw new ApiError('invalidResponse', 'response is not JSON');
    throw new ApiError('network', 'request did not reach the server');
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(baseUrl: string): ApiClient {
  async function sendRequest<T>(
    path: string,
    schema: ZodType<T>,
    init: RequestInit = {},
  ): Promise<T> {
    const result = schema.safeParse(await fetchJson(baseUrl + path, init));
    if (!result.success) {
      throw new ApiError(
        'invalidResponse',
        `response does not match its schema: ${result.error.message}`,
      );
    }
    return result.data;
  }

  function postSummary(path: string, summary: AiSummary): Promise<AiText> {
    return sendRequest(path, AiText, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(summary),
    });
  }

  return {
    getConditions({ latRounded, lonRounded, timezone }) {
      const query = new URLSearchParams({
        lat: latRounded.toFixed(2),
        lon: lonRounded.toFixed(2),
        tz: timezone,
      });
      return sendRequest(`/v1/conditions?${query.toString()}`, Conditions);
    },
    getPollenMap: (type) => sendRequest(`/v1/pollen-map?type=${type}`, PollenMap),
    createAiReading: (summary) => postSummary('/v1/ai/reading', summary),
    createAiExplanation: (summary) => postSummary('/v1/ai/explain', summary),
  };
}
