import type { Page } from '@playwright/test';

const ENTRANCE_ANIMATION_DURATION_MS = 600;
const ENTRANCE_ANIMATION_FRAME_COUNT = 10;
/** A spring advances by at most this in a frame, so slow rendering needs frames as well as time. */
export const SPRING_FRAME_MS = 64;
const CLOCK_PROBE_DURATION_MS = 30;

async function isClockPaused(page: Page): Promise<boolean> {
  const startTimeMs = await page.evaluate('performance.now()');
  await page.waitForTimeout(CLOCK_PROBE_DURATION_MS);
  return (await page.evaluate('performance.now()')) === startTimeMs;
}

/** Resize observers, and so layout events, follow real frames also while the clock is paused. */
export function waitForBrowserFrame(page: Page): Promise<void> {
  return page.evaluate(
    'new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body))',
  );
}

/** Waits for `frameCount` frames, or steps through them if the scenario has paused the clock. */
export async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  const isPaused = await isClockPaused(page);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    if (isPaused) {
      await page.clock.fastForward(SPRING_FRAME_MS);
    }
    await waitForBrowserFrame(page);
  }
}

export async function waitForEntranceAnimations(page: Page): Promise<void> {
  if (!(await isClockPaused(page))) {
    await page.waitForTimeout(ENTRANCE_ANIMATION_DURATION_MS);
    await waitForFrames(page, ENTRANCE_ANIMATION_FRAME_COUNT);
  }
}
