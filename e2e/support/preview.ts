import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { runExpoExport } from '../../scripts/expo-export';
import type { RunningServer } from './server-process';

const HOST = '127.0.0.1';

// Metro caches inlined EXPO_PUBLIC_ values, so the bundle names fixed paths instead of ports.
export const API_PATH = '/api';
const FAKE_SERVER_PATH = '/fake';

/** Exports a project's web build in production mode. */
export function exportPreview(
  outputDirectory: string,
  projectDirectory = 'dev/preview',
): Promise<void> {
  return runExpoExport({
    projectDirectory,
    outputDirectory,
    args: ['--platform', 'web'],
    env: { EXPO_PUBLIC_API_URL: API_PATH, EXPO_PUBLIC_FAKE_SERVER_URL: FAKE_SERVER_PATH },
  });
}

/** Serves an exported preview as a single-page app, and proxies its requests to both servers. */
export async function servePreview(
  directory: string,
  targets: { apiUrl: string; fakeServerUrl: string },
): Promise<RunningServer> {
  const app = express()
    .use(API_PATH, createProxyMiddleware({ target: targets.apiUrl }))
    .use(FAKE_SERVER_PATH, createProxyMiddleware({ target: targets.fakeServerUrl }))
    .use(express.static(directory))
    .use((request, response, next) => {
      const isNavigation = request.get('accept')?.includes('text/html');
      return isNavigation ? response.sendFile('index.html', { root: directory }) : next();
    });

  const port = await getPort({ host: HOST });
  const server = createServer(app).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
