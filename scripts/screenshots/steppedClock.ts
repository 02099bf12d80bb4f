import type { Locator, Page } from '@playwright/test';

import { startTouch } from '../../e2e/support/touch';
import { SPRING_FRAME_MS, waitForBrowserFrame } from './waitForFrames';

/** The longest frame that a scene's clock accepts. */
const SCENE_FRAME_MS = 250;
const SCENE_SELECTOR = '[data-testid=ArenaScreen] canvas, [data-testid=FreePlayScreen] canvas';
const CLOCK_START_TIME = '2026-03-14T09:00:00';
const CLOCK_PAUSE_TIME = '2026-03-14T10:00:00';

/** Call it before the preview opens, and `pauseClock` after. */
export function installClock(page: Page): Promise<void> {
  return page.clock.install({ time: CLOCK_START_TIME });
}

export function pauseClock(page: Page): Promise<void> {
  return page.clock.pauseAt(CLOCK_PAUSE_TIME);
}

function setRasterizerDiscard(page: Page, method: 'enable' | 'disable'): Promise<unknown> {
  return page.evaluate(`for (const canvas of document.querySelectorAll('${SCENE_SELECTOR}')) {
    const gl = canvas.getContext('webgl2');
    gl.${method}(gl.RASTERIZER_DISCARD);
  }`);
}

async function stepFrames(page: Page, frameCount: number, frameDurationMs: number): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await page.clock.fastForward(frameDurationMs);
  }
}

/**
 * Advances by `durationMs` and one more second. Software WebGL rasterizes only the Arena's last
 * frames.
 */
export async function advanceScene(page: Page, durationMs: number): Promise<void> {
  await setRasterizerDiscard(page, 'enable');
  await stepFrames(page, durationMs / SCENE_FRAME_MS, SCENE_FRAME_MS);
  await waitForBrowserFrame(page);
  await stepFrames(page, 3, SCENE_FRAME_MS);
  await stepFrames(page, 2, SPRING_FRAME_MS);
  await setRasterizerDiscard(page, 'disable');
  await stepFrames(page, 2, SPRING_FRAME_MS);
}

/** Taps `target`, or the button of that name, and then calls `advanceScene`. */
export async function tapAndAdvance(
  page: Page,
  target: Locator | RegExp,
  durationMs = 0,
): Promise<void> {
  const locator = target instanceof RegExp ? page.getByRole('button', { name: target }) : target;
  const touch = await startTouch(page, locator);
  await touch.release();
  await advanceScene(page, durationMs);
}

/** Advances free play, which simulates at most four steps in a frame. */
export async function advanceFreePlay(page: Page, durationMs: number): Promise<void> {
  await setRasterizerDiscard(page, 'enable');
  await stepFrames(page, durationMs / SPRING_FRAME_MS - 2, SPRING_FRAME_MS);
  await setRasterizerDiscard(page, 'disable');
  await stepFrames(page, 2, SPRING_FRAME_MS);
}
