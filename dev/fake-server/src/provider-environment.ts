/** Returns the variables that point the Go server's provider adapters at the fake server. */
export function buildProviderEnvironment(fakeServerUrl: string): Record<string, string> {
  return {
    POLLEN_API_URL: `${fakeServerUrl}/pollen`,
    POLLEN_API_KEY: 'fake-pollen-key',
    AIR_API_URL: `${fakeServerUrl}/air`,
    AIR_API_KEY: 'fake-air-key',
    WEATHER_API_URL: `${fakeServerUrl}/weather`,
    WEATHER_API_KEY: 'fake-weather-key',
    AI_API_URL: `${fakeServerUrl}/ai`,
    AI_API_KEY: 'fake-ai-key',
    AI_MODEL: 'fake-model',
    POLLEN_MAP_ENABLED: 'true',
  };
}
