import type { Feeling } from '@catkin/core/journal';
import type { Clock } from '@catkin/mobile/src/platform/device';
import type { WidgetEntry, WidgetHost } from '@catkin/mobile/src/platform/widget-host';
import { SETUP_CONTENT } from '@catkin/mobile/src/widgets/placeholder-content';
import { createStore } from 'zustand/vanilla';

import { createFakeCheckInQueue, findCurrentIndex, type QueueState } from './fake-check-in-queue';

/** Behaves as iOS does: it replays the timeline, and a tap runs none of the app's code. */
export function createFakeWidgets(clock: Clock) {
  const state = createStore<QueueState & { entries: WidgetEntry[] }>(() => ({
    entries: [],
    queuedCheckIns: [],
  }));
  const { queue, enqueueCheckIn } = createFakeCheckInQueue(state, clock);
  const host: WidgetHost = {
    ...queue,
    setTimeline: async (entries) => state.setState({ entries }),
  };

  function getCurrentEntry(): WidgetEntry | undefined {
    const { entries } = state.getState();
    return entries[findCurrentIndex(entries, clock.getNowMs())];
  }

  function tapFeeling(feeling: Feeling): void {
    const pressedEntry = getCurrentEntry();
    state.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry === pressedEntry ? { ...entry, content: { ...entry.content, feeling } } : entry,
      ),
    }));
    enqueueCheckIn(feeling);
  }

  return {
    ...host,
    state,
    tapFeeling,
    getContent: () => getCurrentEntry()?.content ?? SETUP_CONTENT,
  };
}
