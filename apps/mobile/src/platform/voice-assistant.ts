import type { CheckInQueue } from './check-in-queue';

/** What the assistant says from `startsAtMs` until the next answer starts. */
export interface VoiceAnswer {
  startsAtMs: number;
  text: string;
}

export interface VoiceAssistant extends CheckInQueue {
  /** Calls `listener` when a check-in is queued while the app's code is running. */
  addCheckInListener(listener: () => void): void;
  /** Without answers, the assistant asks the user to set up the app and queues nothing. */
  setAnswers(answers: VoiceAnswer[]): Promise<void>;
}
