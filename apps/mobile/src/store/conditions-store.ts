import type { CachedConditions } from '@catkin/core/conditions';
import { createStore } from 'zustand/vanilla';

import type { ApiError } from '../api/api-error';

export interface ConditionsState {
  /** The last response of each recent location, most recent first. */
  cache: CachedConditions[];
  /** Requests in flight, by location key. */
  requests: Partial<Record<string, Promise<void>>>;
  /** The error of the last request, by location key. */
  errors: Partial<Record<string, ApiError>>;
}

export function createConditionsStore() {
  return createStore<ConditionsState>(() => ({ cache: [], requests: {}, errors: {} }));
}
