import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { readBuildSettings } from '../../src/platform/build-settings';
import { EXAMPLE_SETTINGS } from '../example-environment';
import { COMMAND_TIMEOUT_MS, runCommand } from './run-expo';

beforeEach(() => {
  for (const [name, value] of Object.entries(EXAMPLE_SETTINGS)) vi.stubEnv(name, value);
});

afterEach(() => vi.unstubAllEnvs());

test.each(Object.keys(EXAMPLE_SETTINGS))('%s has no default', (name) => {
  vi.stubEnv(name, undefined);

  expect(readBuildSettings).toThrow(name);
});

test('an API address without a scheme is refused', () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'api.example.com:8080');

  expect(readBuildSettings).toThrow('EXPO_PUBLIC_API_URL must be an http or https URL');
});

test('a trailing slash is removed from the API address', () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://api.example.com/');

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

test(
  'the bundling step of a native release build fails without a setting',
  async () => {
    const bundlePath = join(tmpdir(), 'catkin-unconfigured.bundle');
    const args = [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--bundle-output',
      bundlePath,
    ];

    const bundling = runCommand('expo', args, { env: { EXPO_PUBLIC_TERMS_URL: '' } });

    await expect(bundling).rejects.toThrow('EXPO_PUBLIC_TERMS_URL must be an http or https URL');
  },
  COMMAND_TIMEOUT_MS,
);
