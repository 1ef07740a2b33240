import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll } from 'vitest';

import { EXAMPLE_ENVIRONMENT, PROJECT_DIRECTORY } from '../example-environment';

export const COMMAND_TIMEOUT_MS = 300_000;

const ROOT_MODULES_DIRECTORY = join(PROJECT_DIRECTORY, '../../node_modules');
const PREBUILD_INPUTS = [
  'app',
  'app-intents',
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
];

/** Runs an installed command and returns its standard output. */
export async function runCommand(
  name: string,
  args: string[],
  { cwd = PROJECT_DIRECTORY, env = {} } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(join(ROOT_MODULES_DIRECTORY, '.bin', name), args, {
    cwd,
    env: { ...EXAMPLE_ENVIRONMENT, CI: '1', ...env },
  });
  return stdout;
}

/**
 * Generates the native project in a temporary copy of the app before this file's tests.
 * Returns a function that reads one of the generated files.
 */
export function setUpPrebuild(platform: 'ios' | 'android'): (path: string) => Promise<string> {
  let rootDirectory: string;
  let cwd: string;

  beforeAll(async () => {
    rootDirectory = await mkdtemp(join(tmpdir(), 'catkin-prebuild-'));
    cwd = join(rootDirectory, 'mobile');
    await mkdir(cwd);
    await symlink(ROOT_MODULES_DIRECTORY, join(rootDirectory, 'node_modules'));
    for (const input of PREBUILD_INPUTS) {
      await cp(join(PROJECT_DIRECTORY, input), join(cwd, input), { recursive: true });
    }
    await runCommand('expo', ['prebuild', '--no-install', '--platform', platform], { cwd });
  }, COMMAND_TIMEOUT_MS);

  afterAll(() => rm(rootDirectory, { recursive: true }));

  return (path) => readFile(join(cwd, platform, path), 'utf8');
}

/** The first capture group of each match. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
