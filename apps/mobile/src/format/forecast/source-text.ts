import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { formatAge, formatLongDate } from '../dates';

export type DetailSource = 'pollen' | 'air';

/** "Updated 8 min ago". A stale snapshot also names its own date. */
export function describeSnapshotTime(snapshot: ConditionsSnapshot, nowMs: number): string {
  const age = `Updated ${formatAge(snapshot.fetchedAt, nowMs)}`;
  return snapshot.stale ? `${formatLongDate(snapshot.localDate)} · ${age}` : age;
}

/** One sentence that says why `source` has no values. */
export function describeMissingSource(snapshot: ConditionsSnapshot, source: DetailSource): string {
  return snapshot.sources[source].status === 'not_covered'
    ? `Our ${source} source doesn't cover ${snapshot.location.label}.`
    : `Our ${source} source isn't answering right now.`;
}
