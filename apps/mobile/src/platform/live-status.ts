import type { Tone } from '../constants/colors';

export interface LiveStatusContent {
  /** The letter, or a dash when the day has no grade. */
  grade: string;
  /** "Grass 4", or the AQI when the air is unhealthy. */
  shortTitle: string;
  /** "D · Grass 4 High" */
  title: string;
  /** "Best time 7–9 AM" */
  detail: string;
  /** "Austin · Tuesday, April 13" */
  caption: string;
  /** Replaces all other text from `expiresAtMs`, when the app may not be running. */
  expiredText: string;
  expiresAtMs: number;
  tone: Tone;
}

/** A Live Activity on iOS and an ongoing notification on Android. */
export interface LiveStatus {
  /** Starts the status, or updates the running one. */
  show(content: LiveStatusContent): Promise<void>;
  end(): Promise<void>;
}
