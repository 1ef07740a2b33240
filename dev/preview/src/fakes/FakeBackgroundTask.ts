import type { BackgroundTask } from '@catkin/mobile/src/platform/background-task';

export function createFakeBackgroundTask() {
  let registeredTask: (() => Promise<void>) | null = null;
  const backgroundTask: BackgroundTask = {
    register(task) {
      registeredTask = task;
    },
  };
  return { ...backgroundTask, runTask: async () => registeredTask?.() };
}
