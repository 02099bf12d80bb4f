/** A long computation that yields after each small unit of work. */
export type Task<Result> = Generator<void, Result>;

export function completeTask<Result>(task: Task<Result>): Result {
  let progress = task.next();
  while (!progress.done) {
    progress = task.next();
  }
  return progress.value;
}
