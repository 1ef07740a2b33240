import type { CachedConditions, DailySnapshot } from '@catkin/core/conditions';
import {
  buildCurrentSnapshot,
  buildElapsedSnapshots,
  canReplaceSnapshot,
} from '@catkin/core/journal';

import { findCheckIn } from '../../db/journal/check-ins';
import { findSnapshot, serializeSnapshot, upsertSnapshots } from '../../db/journal/snapshots';
import type { SqliteConnection } from '../../platform/storage';
import type { AppContext } from '../app-context';
import { writeJournalIfChanged } from './write-journal';

async function shouldStoreCurrent(sql: SqliteConnection, candidate: DailySnapshot) {
  const stored = await findSnapshot(sql, candidate.localDate);
  if (!stored) return true;
  if (await findCheckIn(sql, candidate.localDate)) return false;
  return (
    canReplaceSnapshot(stored, candidate) &&
    serializeSnapshot(stored) !== serializeSnapshot(candidate)
  );
}

/** `recordSnapshots` inside the caller's transaction. Resolves to whether a row changed. */
export async function storeSnapshots(
  app: AppContext,
  sql: SqliteConnection,
  current: CachedConditions | null,
  previous: CachedConditions | null = null,
): Promise<boolean> {
  const nowMs = app.clock.getNowMs();
  const { allergens } = app.stores.settings.getState();
  let hasChanged = false;

  const elapsedSnapshots = [previous, current].flatMap((cached) =>
    cached ? buildElapsedSnapshots(cached, nowMs, allergens) : [],
  );
  for (const snapshot of elapsedSnapshots) {
    if (await findSnapshot(sql, snapshot.localDate)) continue;
    await upsertSnapshots(sql, [snapshot]);
    hasChanged = true;
  }

  const currentSnapshot = current && buildCurrentSnapshot(current, nowMs, allergens);
  if (!currentSnapshot || !(await shouldStoreCurrent(sql, currentSnapshot))) return hasChanged;
  await upsertSnapshots(sql, [currentSnapshot]);
  return true;
}

/**
 * Gives each elapsed date without a snapshot one from `previous`, then from `current`, and stores
 * today's from `current` unless today's is fixed by a check-in.
 */
export async function recordSnapshots(
  app: AppContext,
  current: CachedConditions | null,
  previous: CachedConditions | null = null,
): Promise<void> {
  await writeJournalIfChanged(app, (sql) => storeSnapshots(app, sql, current, previous));
}
