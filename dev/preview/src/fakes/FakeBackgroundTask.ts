import type { BackgroundTask } from '@catkin/mobile/src/platform/background-task';
import { createStore } from 'zustand/vanilla';

export function createFakeBackgroundTask() {
  const state = createStore(() => ({ completedRunCount: 0 }));
  let registeredTask: (() => Promise<void>) | null = null;
  const backgroundTask: BackgroundTask = {
    register(task) {
      registeredTask = task;
    },
  };

  async function runTask(): Promise<void> {
    if (!registeredTask) throw new Error('runTask requires an earlier call to register');
    await registeredTask();
    state.setState(({ completedRunCount }) => ({ completedRunCount: completedRunCount + 1 }));
  }

  return { ...backgroundTask, state, runTask };
}
