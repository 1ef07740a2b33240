import { createApiClient, type ApiClient } from '@catkin/mobile/src/api/api-client';
import { ApiError } from '@catkin/mobile/src/api/api-error';

import type { FakeNetwork } from './fakes/FakeNetwork';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';
const FAKE_SERVER_URL = process.env.EXPO_PUBLIC_FAKE_SERVER_URL ?? 'http://localhost:8090';

/** Sends each request to the Go server, or to the fake server's canned mode that is selected. */
export function createPreviewApi(network: FakeNetwork): ApiClient {
  async function callApi<T>(sendRequest: (client: ApiClient) => Promise<T>): Promise<T> {
    const { isOnline, apiMode } = network.state.getState();
    if (!isOnline) throw new ApiError('network', 'the fake network is offline');
    return sendRequest(
      createApiClient(apiMode === 'live' ? API_URL : `${FAKE_SERVER_URL}/${apiMode}`),
    );
  }

  return {
    getConditions: (location) => callApi((client) => client.getConditions(location)),
    getPollenMap: (type) => callApi((client) => client.getPollenMap(type)),
    createAiReading: (summary) => callApi((client) => client.createAiReading(summary)),
    createAiExplanation: (summary) => callApi((client) => client.createAiExplanation(summary)),
  };
}
