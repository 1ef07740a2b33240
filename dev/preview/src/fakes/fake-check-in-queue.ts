import type { Feeling } from '@catkin/core/journal';
import type { CheckInQueue, QueuedCheckIn } from '@catkin/mobile/src/platform/check-in-queue';
import type { Clock } from '@catkin/mobile/src/platform/device';

export interface QueueState {
  queuedCheckIns: QueuedCheckIn[];
}

interface QueueStore {
  getState(): QueueState;
  setState(state: QueueState): void;
}

export function createFakeCheckInQueue(store: QueueStore, clock: Clock) {
  const getQueue = () => store.getState().queuedCheckIns;
  const queue: CheckInQueue = {
    listQueuedCheckIns: async () => getQueue(),
    removeQueuedCheckIns: async (ids) =>
      store.setState({ queuedCheckIns: getQueue().filter(({ id }) => !ids.includes(id)) }),
  };

  function enqueueCheckIn(feeling: Feeling): void {
    const tappedAtMs = clock.getNowMs();
    const checkIn = { id: String(tappedAtMs), feeling, tappedAtMs };
    store.setState({ queuedCheckIns: [...getQueue(), checkIn] });
  }

  return { queue, enqueueCheckIn };
}

/** The index of the entry that is in effect at `nowMs`. */
export function findCurrentIndex(entries: { startsAtMs: number }[], nowMs: number): number {
  return Math.max(0, entries.filter(({ startsAtMs }) => startsAtMs <= nowMs).length - 1);
}
