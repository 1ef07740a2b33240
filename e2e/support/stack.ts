import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApiServer, startFakeServer } from './backend';
import { exportPreview, servePreview } from './preview';
import type { RunningServer } from './server-process';

/**
 * Starts the fake server, the Go server and the preview on free ports, and returns the preview's
 * URL. When `E2E_BASE_URL` is set, it returns that URL and starts nothing.
 */
export async function startStack(): Promise<RunningServer> {
  if (process.env.E2E_BASE_URL)
    return { url: process.env.E2E_BASE_URL, stop: () => Promise.resolve() };

  const buildDirectory = await mkdtemp(join(tmpdir(), 'catkin-e2e-'));
  const servers: RunningServer[] = [];

  async function stop(): Promise<void> {
    await Promise.all(servers.map((server) => server.stop()));
    await rm(buildDirectory, { recursive: true });
  }

  try {
    const webDirectory = join(buildDirectory, 'web');
    await exportPreview(webDirectory);
    const fakeServer = await startFakeServer();
    servers.push(fakeServer);
    const apiServer = await startApiServer(fakeServer.url, buildDirectory);
    servers.push(apiServer);
    const preview = await servePreview(webDirectory, {
      apiUrl: apiServer.url,
      fakeServerUrl: fakeServer.url,
    });
    servers.push(preview);
    return { url: preview.url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
