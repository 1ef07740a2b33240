import { createStore } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
}

export function createSnackbarStore() {
  return createStore<SnackbarState>(() => ({ message: null }));
}
