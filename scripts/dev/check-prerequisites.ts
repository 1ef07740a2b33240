// Names the first missing prerequisite of `npm run dev`. It imports only Node's own modules, so
// that it also runs on a Node version that the other tools refuse.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import packageJson from '../../package.json';
import { loadDevSettings } from './dev-settings';

const CONNECT_TIMEOUT_MS = 3000;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

const minNodeVersion = packageJson.engines.node.replace('>=', '');
if (process.versions.node.localeCompare(minNodeVersion, 'en', { numeric: true }) < 0) {
  exitWithError(`Node ${minNodeVersion} or later is required, found ${process.versions.node}.`);
}

if (spawnSync('go', ['version']).status !== 0) {
  exitWithError('Go is required, but "go version" failed. Install Go and add it to PATH.');
}

const { databaseUrl, ports } = loadDevSettings();
if (!URL.canParse(databaseUrl)) {
  exitWithError('DATABASE_URL must be a URL, such as postgres://localhost:5432/catkin_dev.');
}
const { hostname, port } = new URL(databaseUrl);
const databasePort = Number(port || 5432);
// An empty hostname selects a Unix socket, whose errors the Go server reports.
if (hostname !== '' && !(await isListening(hostname.replace(/[[\]]/g, ''), databasePort))) {
  exitWithError(
    `PostgreSQL is not reachable at ${hostname}:${databasePort}. Start it, or set DATABASE_URL.`,
  );
}

for (const [variableName, devPort] of Object.entries(ports)) {
  if (await isListening('localhost', devPort)) {
    exitWithError(`Port ${devPort} is in use. Stop its process, or set ${variableName}.`);
  }
}
