import type { CachedConditions } from '@catkin/core/conditions';

import type { AppContext } from '../app-context';

/**
 * Gives each elapsed date without a snapshot one from `previous`, then from `current`, and stores
 * today's from `current` unless today's is fixed by a check-in.
 */
export async function recordSnapshots(
  _app: AppContext,
  _current: CachedConditions | null,
  _previous: CachedConditions | null = null,
): Promise<void> {}
