import { z } from 'zod';

import type { ConditionsSnapshot } from '../conditions';
import { getLocationKey } from '../location';

/** An AI-written text. The standard reading is computed on demand and never stored. */
export const readingSchema = z.object({
  id: z.string(),
  /** The date on which its request started. */
  localDate: z.iso.date(),
  kind: z.enum(['ai_morning', 'decoder']),
  text: z.string(),
  createdAt: z.iso.datetime(),
  locationLabel: z.string(),
  /** `getReadingContextKey` of the snapshot that it describes. */
  contextKey: z.string(),
});
export type Reading = z.infer<typeof readingSchema>;
export type ReadingKind = Reading['kind'];

export const DAILY_READING_LIMITS: Record<ReadingKind, number> = { ai_morning: 1, decoder: 3 };

export function countRemainingReadings(kind: ReadingKind, usedCount: number): number {
  return Math.max(0, DAILY_READING_LIMITS[kind] - usedCount);
}

/** Changes with the grade, the location or the set of allergens. */
export function getReadingContextKey({ grade, location, allergens }: ConditionsSnapshot): string {
  return JSON.stringify([grade, getLocationKey(location), [...allergens].sort()]);
}

export function isReadingCurrent(reading: Reading, snapshot: ConditionsSnapshot): boolean {
  return (
    !snapshot.stale &&
    reading.localDate === snapshot.localDate &&
    reading.contextKey === getReadingContextKey(snapshot)
  );
}
