import { setTimeout as sleep } from 'node:timers/promises';

import { execa } from 'execa';

const READY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

interface ServerCommand {
  file: string;
  args?: string[];
  env: Record<string, string>;
  url: string;
  readinessPath: string;
}

/** Resolves once the server is ready. Rejects with its output if it exits or times out first. */
export async function startServerProcess({
  file,
  args,
  env,
  url,
  readinessPath,
}: ServerCommand): Promise<RunningServer> {
  const subprocess = execa(file, args, {
    env,
    all: true,
    reject: false,
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
  });
  const exitController = new AbortController();
  const exit = subprocess.finally(() => exitController.abort());

  async function stop(): Promise<void> {
    subprocess.kill();
    await exit;
  }

  const signal = AbortSignal.any([exitController.signal, AbortSignal.timeout(READY_TIMEOUT_MS)]);
  while (!(await isReady(url + readinessPath, signal))) {
    if (signal.aborted) {
      await stop();
      throw new Error(`${url + readinessPath} did not become ready:\n${(await exit).all}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}

function isReady(url: string, signal: AbortSignal): Promise<boolean> {
  return fetch(url, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}
