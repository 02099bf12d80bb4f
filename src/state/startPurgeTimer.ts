import type { Stores } from './createStores';

/** Purges each soft-deleted robot when its undo period ends. Returns a function that stops it. */
export function startPurgeTimer({ recordStore, robots }: Stores): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextPurge(): void {
    clearTimeout(timeoutId);
    const delaysMs = robots.getUndoPeriods().map((period) => period.remainingMs);
    if (delaysMs.length === 0) {
      return;
    }
    timeoutId = setTimeout(handleTimeout, Math.min(...delaysMs));
  }

  function handleTimeout(): void {
    robots.purgeExpiredRobots();
    // A timer that fires before the clock reaches the deadline purges nothing.
    scheduleNextPurge();
  }

  scheduleNextPurge();
  const unsubscribe = recordStore.subscribe(scheduleNextPurge);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
