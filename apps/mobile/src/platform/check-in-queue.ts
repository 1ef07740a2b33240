import type { Feeling } from '@catkin/core/journal';

export interface QueuedCheckIn {
  id: string;
  feeling: Feeling;
  tappedAtMs: number;
}

/** Check-ins that the system recorded without running the app's code. */
export interface CheckInQueue {
  listQueuedCheckIns(): Promise<QueuedCheckIn[]>;
  removeQueuedCheckIns(ids: string[]): Promise<void>;
}
