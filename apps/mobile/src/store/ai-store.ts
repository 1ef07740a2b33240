import { createStore } from 'zustand/vanilla';

interface AiState {
  aiConsent: boolean;
}

export function createAiStore() {
  return createStore<AiState>(() => ({ aiConsent: false }));
}
