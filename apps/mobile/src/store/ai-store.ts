import type { AiConsent, ReadingKind } from '@catkin/core/ai';
import { createStore } from 'zustand/vanilla';

import type { ApiError } from '../api/api-error';

export type AiFailure = ApiError | 'noFreshData' | 'storage';

export type AiRequestState =
  { status: 'idle' | 'pending' | 'limitReached' } | { status: 'failed'; failure: AiFailure };

interface AiState {
  /** Null while AI is off. Each change is a new object, which invalidates the requests in flight. */
  consent: AiConsent | null;
  isConsentLoaded: boolean;
  isConsentSheetOpen: boolean;
  requests: Record<ReadingKind, AiRequestState>;
}

export const IDLE_AI_REQUESTS: AiState['requests'] = {
  ai_morning: { status: 'idle' },
  decoder: { status: 'idle' },
};

export function createAiStore() {
  return createStore<AiState>(() => ({
    consent: null,
    isConsentLoaded: false,
    isConsentSheetOpen: false,
    requests: IDLE_AI_REQUESTS,
  }));
}
