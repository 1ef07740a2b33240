import { DEFAULT_SETTINGS, type Settings } from '@catkin/core/settings';
import { createStore } from 'zustand/vanilla';

export function createSettingsStore() {
  return createStore<Settings>(() => DEFAULT_SETTINGS);
}
