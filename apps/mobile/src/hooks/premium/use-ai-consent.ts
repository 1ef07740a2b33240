import type { AiConsent } from '@catkin/core/ai';
import { useStore } from 'zustand';

import { useApp } from '../use-app';

/** Null while AI is off. */
export function useAiConsent(): AiConsent | null {
  return useStore(useApp().stores.ai, (state) => state.consent);
}
