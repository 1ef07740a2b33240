import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;

/** Selects the system's Chromium, with its background network traffic turned off. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
