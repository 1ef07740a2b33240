import type { ColorScheme } from '../constants/colors';
import type { FormatPreferences } from '../format/format-preferences';

export interface Clock {
  getNowMs(): number;
  /** The phone's IANA time zone. */
  getTimezone(): string;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Device {
  getLocale(): FormatPreferences;
  /** The user's text size; 1 is the default. */
  getFontScale(): number;
  createId(): string;
  playSuccessHaptic(): void;
  /** Themes the system's own views, such as keyboards and pickers. */
  setColorScheme(scheme: ColorScheme | 'system'): void;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Set at build time. */
export interface AppInfo {
  version: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
}
