import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

import { buildProviderEnvironment } from '../../dev/fake-server/src/provider-environment';
import { startServerProcess, type RunningServer } from './server-process';
import { START_TIME } from './start-time';

const HOST = '127.0.0.1';
const RAISED_LIMIT = '1000000';
const LIMIT_VARIABLE_NAMES = [
  'RATE_LIMIT_PER_MINUTE',
  'AI_RATE_LIMIT_PER_MINUTE',
  'PROVIDER_CALL_LIMIT_PER_DAY',
  'POLLEN_DAILY_BUDGET',
  'AIR_DAILY_BUDGET',
  'WEATHER_DAILY_BUDGET',
  'AI_DAILY_BUDGET',
];

export async function startFakeServer(): Promise<RunningServer> {
  const port = await getPort({ host: HOST });
  return startServerProcess({
    file: process.execPath,
    args: ['--import', 'tsx', 'dev/fake-server/src/main.ts'],
    env: { FAKE_SERVER_HOST: HOST, FAKE_SERVER_PORT: String(port), DEV_CLOCK_START: START_TIME },
    url: `http://${HOST}:${port}`,
    readinessPath: '/healthz',
  });
}

/** Starts the Go server on a new database, which it drops when it stops. */
export async function startApiServer(
  fakeServerUrl: string,
  buildDirectory: string,
): Promise<RunningServer> {
  // `go run` does not forward SIGTERM, so the server would outlive it.
  const binaryPath = join(buildDirectory, 'catkin-server');
  await execa('go', ['-C', 'apps/server', 'build', '-o', binaryPath, './dev']);

  const address = `${HOST}:${await getPort({ host: HOST })}`;
  return startServerProcess({
    file: binaryPath,
    env: {
      ...buildProviderEnvironment(fakeServerUrl),
      ...Object.fromEntries(LIMIT_VARIABLE_NAMES.map((name) => [name, RAISED_LIMIT])),
      DATABASE_URL: buildUniqueDatabaseUrl(),
      DEV_DROP_DATABASE: 'true',
      DEV_CLOCK_START: START_TIME,
      LISTEN_ADDR: address,
    },
    url: `http://${address}`,
    readinessPath: '/readyz',
  });
}

function buildUniqueDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres');
  url.pathname = `catkin_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}
