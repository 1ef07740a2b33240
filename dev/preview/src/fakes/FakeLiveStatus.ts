import type { LiveStatus, LiveStatusContent } from '@catkin/mobile/src/platform/live-status';
import { createStore } from 'zustand/vanilla';

export function createFakeLiveStatus() {
  const state = createStore<{ content: LiveStatusContent | null }>(() => ({ content: null }));
  const liveStatus: LiveStatus = {
    show: async (content) => state.setState({ content }),
    end: async () => state.setState({ content: null }),
  };
  return { ...liveStatus, state };
}
