import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import {
  TOUCH_DEVICE_OPTIONS,
  TV_DEVICE_OPTIONS,
  VIEWPORTS,
  type ViewportName,
} from '../../e2e/support/browser';
import { collectPageErrors, openPreview } from '../../e2e/support/preview';
import { openTvPreview } from '../../e2e/support/tv';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ENTRANCE_ANIMATION_DURATION_MS = 600;
/** A spring advances at most 64 ms per frame, so slow rendering needs frames as well as time. */
const ENTRANCE_ANIMATION_FRAME_COUNT = 10;
/** Bounds the wait for a frame, which never arrives while a scenario has paused the clock. */
const FRAME_TIMEOUT_MS = 800;
/** A higher ratio slows software rendering too much for animated scenes. */
const PHONE_PIXEL_RATIO = 1.5;

export async function waitForEntranceAnimations(page: Page) {
  await page.waitForTimeout(ENTRANCE_ANIMATION_DURATION_MS);
  for (let frameIndex = 0; frameIndex < ENTRANCE_ANIMATION_FRAME_COUNT; frameIndex += 1) {
    await Promise.race([
      page.evaluate(() => new Promise(requestAnimationFrame)),
      page.waitForTimeout(FRAME_TIMEOUT_MS),
    ]);
  }
}

/** Writes the scenario's images, also when a step fails, and returns the errors that occurred. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  viewportName: ViewportName,
): Promise<string[]> {
  const viewport = VIEWPORTS[viewportName];
  const deviceScaleFactor = viewport.width > VIEWPORTS.phone.width ? 1 : PHONE_PIXEL_RATIO;
  const deviceOptions = scenario.isTv ? TV_DEVICE_OPTIONS : TOUCH_DEVICE_OPTIONS;
  const openApp = scenario.isTv ? openTvPreview : openPreview;
  const insets = viewportName === 'phone' ? 'phone' : 'compact';
  const page = await browser.newPage({ ...deviceOptions, viewport, deviceScaleFactor });
  const errorMessages = collectPageErrors(page);

  async function saveImage(imageName: string) {
    const imagePath = path.join(OUTPUT_DIRECTORY, viewportName, `${imageName}.png`);
    await page.screenshot({ path: imagePath });
    console.log(imagePath);
  }

  try {
    await scenario.preparePage?.(page);
    await openApp(page, { insets, ...scenario.query });
    await scenario.runSteps?.(page, (suffix) => saveImage(`${scenario.name}-${suffix}`));
    await waitForEntranceAnimations(page);
  } catch (error) {
    errorMessages.push(String(error));
  }
  await saveImage(scenario.name);
  await page.close();
  return errorMessages;
}
