import type { Feeling } from '@catkin/core/journal';
import type { Clock } from '@catkin/mobile/src/platform/device';
import type { VoiceAnswer, VoiceAssistant } from '@catkin/mobile/src/platform/voice-assistant';
import { createStore } from 'zustand/vanilla';

import { createFakeCheckInQueue, findCurrentIndex, type QueueState } from './fake-check-in-queue';

/** Behaves as Siri does: it answers from the stored sentences and queues check-ins. */
export function createFakeVoice(clock: Clock) {
  const state = createStore<QueueState & { answers: VoiceAnswer[] }>(() => ({
    answers: [],
    queuedCheckIns: [],
  }));
  const { queue, enqueueCheckIn } = createFakeCheckInQueue(state, clock);
  const listeners: (() => void)[] = [];
  const assistant: VoiceAssistant = {
    ...queue,
    addCheckInListener: (listener) => void listeners.push(listener),
    setAnswers: async (answers) => state.setState({ answers }),
  };

  function getAnswer(): string | null {
    const { answers } = state.getState();
    return answers[findCurrentIndex(answers, clock.getNowMs())]?.text ?? null;
  }

  function checkIn(feeling: Feeling): void {
    if (getAnswer() === null) return;
    enqueueCheckIn(feeling);
    listeners.forEach((listener) => listener());
  }

  return { ...assistant, state, getAnswer, checkIn };
}
