import { createStore } from 'zustand/vanilla';

interface JournalState {
  /** Increases with each committed write, so that readers of the database query again. */
  revision: number;
}

export function createJournalStore() {
  return createStore<JournalState>(() => ({ revision: 0 }));
}
