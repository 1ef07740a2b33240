import { HOUR_MS } from '../dates';
import type { TimeInterval } from './health-records';

/** A longer time awake starts a new session. */
const MAX_AWAKE_GAP_MS = 2 * HOUR_MS;

interface SleepSession {
  endMs: number;
  /** The length of the union of the session's intervals. */
  asleepMs: number;
}

/** Groups `intervals` into nights and naps, counting time that several sources recorded once. */
export function listSleepSessions(intervals: readonly TimeInterval[]): SleepSession[] {
  const sorted = intervals
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((left, right) => left.startMs - right.startMs);

  const sessions: SleepSession[] = [];
  for (const { startMs, endMs } of sorted) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > MAX_AWAKE_GAP_MS) {
      sessions.push({ endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}
