import type { Clock } from '@catkin/mobile/src/platform/device';
import { createStore } from 'zustand/vanilla';

export function createFakeClock() {
  const state = createStore(() => ({ offsetMs: 0, stoppedAtMs: null as number | null }));
  const clock: Clock = {
    getNowMs: () => state.getState().stoppedAtMs ?? Date.now() + state.getState().offsetMs,
    getTimezone: () => 'America/Chicago',
  };
  return {
    ...clock,
    state,
    stopAt: (instantMs: number) => state.setState({ stoppedAtMs: instantMs }),
    advanceBy: (durationMs: number) =>
      state.setState(({ offsetMs, stoppedAtMs }) => ({
        offsetMs: offsetMs + durationMs,
        stoppedAtMs: stoppedAtMs === null ? null : stoppedAtMs + durationMs,
      })),
  };
}
