import type { Feeling } from '@catkin/core/journal';

import type { CheckInQueue } from './check-in-queue';

export type WidgetColors = Record<
  'background' | 'card' | 'text' | 'secondaryText' | 'letter' | 'fill' | 'track' | Feeling,
  string
>;

export interface WidgetTile {
  label: string;
  value: string;
  note: string;
}

/**
 * Everything that a widget shows, already formatted. iOS stores it in UserDefaults, which cannot
 * hold null, so an absent value is an empty string or array.
 */
export interface WidgetContent {
  /** "Austin" */
  place: string;
  /** "Tuesday" */
  weekday: string;
  /** "Tue, Apr 13" */
  date: string;
  /** "Updated 8:04 AM" */
  updatedText: string;
  /** The grade, or a dash. */
  letter: string;
  /** "AQI 180", from AQI 101. It stands beside `letter`. */
  airWarning: string;
  /** "Grass 4 High" */
  headline: string;
  /** "Grass 4" */
  shortHeadline: string;
  /** "AQI 62 · Moderate", or why there is no grade. */
  detail: string;
  /** The Lock Screen's second line: "Best time 7–9 AM". */
  footnote: string;
  /** The Lock Screen's one-line form: "D · Grass 4 High". */
  inlineText: string;
  /** Whether each segment of the pollen bar is filled. Empty without a grade. */
  segments: boolean[];
  tiles: WidgetTile[];
  /** For screen readers and Siri. Names neither the place nor the feeling. */
  spokenText: string;
  /** The check-in of the date shown. */
  feeling: Feeling | '';
  checkInOptions: { feeling: Feeling; label: string }[];
  /** `monochrome` is for the iOS modes that keep only a color's opacity. */
  colors: Record<'light' | 'dark' | 'monochrome', WidgetColors>;
}

export interface WidgetEntry {
  startsAtMs: number;
  content: WidgetContent;
}

/** The app's side of a widget event that runs without a screen. */
export interface WidgetHandlers {
  getContent(): Promise<WidgetContent>;
  /** Rejects when the check-in could not be stored. */
  saveTap(feeling: Feeling): Promise<void>;
}

/** iOS replays the timeline and queues taps. Android calls the handlers for each draw and tap. */
export interface WidgetHost extends CheckInQueue {
  /** Call it while the bundle loads, so that a headless start finds the handlers. */
  registerHandlers?(handlers: WidgetHandlers): void;
  /** The first entry is the present. Queued check-ins are kept. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
}
