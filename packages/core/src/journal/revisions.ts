import { toTimestamp } from '../dates';

/** The `updatedAt` of an edit at `nowMs`. It exceeds the previous one even if the clock was set back. */
export function getNextUpdatedAt(previous: { updatedAt: string } | null, nowMs: number): string {
  return toTimestamp(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs);
}
