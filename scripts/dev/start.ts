// Runs the fake server, the Go server and the preview until one of them exits.
// With --lan they listen on every interface, so that a phone on the same network can connect.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { buildProviderEnvironment } from '../../dev/fake-server/src/provider-environment';
import { loadDevSettings } from './dev-settings';

/** `REACT_NATIVE_PACKAGER_HOSTNAME` selects the address on a machine that has several. */
function findLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address !== undefined) return address;
  console.error('--lan needs an IPv4 address, but this machine has only loopback interfaces.');
  process.exit(1);
}

const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
const { databaseUrl, ports } = loadDevSettings();
const listenHost = isLan ? '0.0.0.0' : '127.0.0.1';
const clientHost = isLan ? findLanAddress() : 'localhost';
const previewUrl = `http://${clientHost}:${ports.PREVIEW_PORT}`;

console.log(`Catkin preview: ${previewUrl} (Ctrl-C stops everything)`);

const { result } = concurrently(
  [
    {
      name: 'fake',
      command: 'tsx dev/fake-server/src/main.ts',
      env: { FAKE_SERVER_HOST: listenHost, FAKE_SERVER_PORT: ports.FAKE_SERVER_PORT },
    },
    {
      name: 'server',
      command: 'go -C apps/server run ./dev',
      env: {
        ...buildProviderEnvironment(`http://127.0.0.1:${ports.FAKE_SERVER_PORT}`),
        DATABASE_URL: databaseUrl,
        CORS_ORIGINS: [
          previewUrl,
          `http://localhost:${ports.PREVIEW_PORT}`,
          `http://127.0.0.1:${ports.PREVIEW_PORT}`,
        ].join(),
        ...process.env,
        LISTEN_ADDR: `${listenHost}:${ports.API_PORT}`,
      },
    },
    {
      name: 'preview',
      command: `expo start --port ${ports.PREVIEW_PORT} ${isLan ? '--lan' : '--localhost'}`,
      cwd: 'dev/preview',
      // Expo needs the terminal for its QR code and key commands.
      raw: true,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
        REACT_NATIVE_PACKAGER_HOSTNAME: clientHost,
        EXPO_PUBLIC_API_URL: `http://${clientHost}:${ports.API_PORT}`,
        EXPO_PUBLIC_FAKE_SERVER_URL: `http://${clientHost}:${ports.FAKE_SERVER_PORT}`,
      },
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: ['auto'] },
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
