import { act, cleanupAsync } from '@testing-library/react-native';

/** React runs effects only between steps. */
const TIME_STEP_MS = 250;
/** Each frame draws the whole scene, so a low rate keeps the tests fast. */
const DEFAULT_FRAME_DURATION_MS = 125;

export function installFakeFrameClock(frameDurationMs = DEFAULT_FRAME_DURATION_MS): void {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), frameDurationMs));
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId ?? undefined);
}

/** Call it after each test that installed the clock. */
export async function uninstallFakeFrameClock(): Promise<void> {
  await cleanupAsync();
  // Reanimated unregisters a frame callback from a timer, and never restarts its loop otherwise.
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
}

export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}
