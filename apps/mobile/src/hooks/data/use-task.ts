import { useState } from 'react';

type TaskState = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown };

/** Tracks one asynchronous action of a sheet, which shows its own progress and failure. */
export function useTask() {
  const [state, setState] = useState<TaskState>({ status: 'idle' });

  function runTask(task: () => Promise<unknown>): void {
    setState({ status: 'pending' });
    task().then(
      () => setState({ status: 'idle' }),
      (error: unknown) => {
        console.warn('task failed', error);
        setState({ status: 'failed', error });
      },
    );
  }

  return { ...state, runTask };
}
