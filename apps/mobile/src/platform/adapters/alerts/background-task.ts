import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../../background-task';

const TASK_NAME = 'synchronize-app';
const MIN_INTERVAL_MINUTES = 60;

export const backgroundTask: BackgroundTask = {
  register(task) {
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(`background task ${TASK_NAME} failed`, error);
        return BackgroundTaskResult.Failed;
      }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
      (error: unknown) => console.warn(`registration of ${TASK_NAME} failed`, error),
    );
  },
};
