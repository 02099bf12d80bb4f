import { useEffect, useState } from 'react';

import type { Task } from '@/simulation/task';

/** Leaves time for touches and React in each 60 Hz frame of the JavaScript thread. */
const CHUNK_DURATION_MS = 10;

function runChunk<Result>(task: Task<Result>): IteratorResult<void, Result> {
  const deadlineMs = performance.now() + CHUNK_DURATION_MS;
  let progress = task.next();
  while (!progress.done && performance.now() < deadlineMs) {
    progress = task.next();
  }
  return progress;
}

/**
 * Runs a task in time-bounded chunks while `createTask` is not null. Both arguments must be
 * memoized: a change of either cancels the task, as does unmounting. An error that the task throws
 * reaches the nearest error boundary.
 */
export function useTask<Result>(
  createTask: (() => Task<Result>) | null,
  onComplete: (result: Result) => void,
): void {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (createTask === null) {
      return;
    }
    const task = createTask();
    let timer = setTimeout(advanceTask, 0);

    function advanceTask() {
      try {
        const progress = runChunk(task);
        if (progress.done) {
          onComplete(progress.value);
        } else {
          timer = setTimeout(advanceTask, 0);
        }
      } catch (error) {
        setFailure({ error });
      }
    }
    return () => clearTimeout(timer);
  }, [createTask, onComplete]);

  if (failure) {
    throw failure.error;
  }
}
