import type { SecureStorage } from '@catkin/mobile/src/platform/storage';
import { createStore } from 'zustand/vanilla';

export function createFakeSecureStorage() {
  const state = createStore<Record<string, string | null>>(() => ({}));

  function storeItem(key: string, value: string | null): Promise<void> {
    state.setState({ [key]: value });
    return Promise.resolve();
  }

  const storage: SecureStorage = {
    getItem: (key) => Promise.resolve(state.getState()[key] ?? null),
    setItem: storeItem,
    removeItem: (key) => storeItem(key, null),
  };
  return { ...storage, state };
}
