import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = join(__dirname, '..');

export const EXAMPLE_SETTINGS = parseEnv(
  readFileSync(join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
);

/** The environment for Expo's commands: the example build settings, and no network access. */
export const EXAMPLE_ENVIRONMENT = {
  ...process.env,
  ...EXAMPLE_SETTINGS,
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
};
