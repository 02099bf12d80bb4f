type WriteTask = () => Promise<void>;

export type WriteQueue = {
  /** Replaces any task of `key` that is waiting or has failed, and starts a flush. */
  enqueueTask(key: string, task: WriteTask): void;
  /** Runs the waiting and the failed tasks. Resolves to true when all succeed; never rejects. */
  flushTasks(): Promise<boolean>;
};

/** Runs one task at a time. A failed task stays queued and does not block other keys. */
export function createWriteQueue(onFlushed: (error: Error | null) => void): WriteQueue {
  const tasksByKey = new Map<string, WriteTask>();
  let lastFlush = Promise.resolve(true);

  async function runTasks(): Promise<boolean> {
    let error: Error | null = null;
    for (const [key, task] of Array.from(tasksByKey)) {
      try {
        await task();
        if (tasksByKey.get(key) === task) {
          tasksByKey.delete(key);
        }
      } catch (cause) {
        error = new Error(`Writing key "${key}" failed`, { cause });
      }
    }
    onFlushed(error);
    return error === null;
  }

  function flushTasks(): Promise<boolean> {
    lastFlush = lastFlush.then(runTasks);
    return lastFlush;
  }

  function enqueueTask(key: string, task: WriteTask): void {
    tasksByKey.set(key, task);
    void flushTasks();
  }

  return { enqueueTask, flushTasks };
}
