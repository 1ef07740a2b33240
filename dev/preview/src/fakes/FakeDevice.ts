import type { Device } from '@catkin/mobile/src/platform/device';
import { createStore } from 'zustand/vanilla';

export function createFakeDevice() {
  const state = createStore(() => ({
    fontScale: 1,
    hapticCount: 0,
    canOpenUrls: true,
    openedUrls: [] as string[],
  }));

  function openUrl(url: string): Promise<void> {
    if (!state.getState().canOpenUrls) return Promise.reject(new Error(`no app opens ${url}`));
    state.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    return Promise.resolve();
  }

  const device: Device = {
    getLocale: () => ({ usesUsUnits: true, uses24HourClock: false }),
    getFontScale: () => state.getState().fontScale,
    createId: () => Math.random().toString(36).slice(2),
    playSuccessHaptic: () =>
      state.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    setColorScheme: () => undefined,
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
  };
  return { ...device, state };
}
