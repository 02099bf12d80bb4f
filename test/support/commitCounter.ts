let totalCommitCount = 0;

/** The `onRender` of the `Profiler` in which `renderApp` wraps the app. */
export function recordCommit(): void {
  totalCommitCount += 1;
}

/** Returns a function that returns the number of React commits since this call. */
export function startCommitCounter(): () => number {
  if (totalCommitCount === 0) {
    throw new Error('No commit has been recorded; call renderApp before startCommitCounter');
  }
  const initialCommitCount = totalCommitCount;
  return () => totalCommitCount - initialCommitCount;
}
