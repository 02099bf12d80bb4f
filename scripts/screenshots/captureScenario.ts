import path from 'node:path';

import type { Browser } from '@playwright/test';

import { TOUCH_DEVICE_OPTIONS, VIEWPORTS, type ViewportName } from '../../e2e/support/browser';
import { collectPageErrors, openPreview } from '../../e2e/support/preview';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ENTRANCE_ANIMATION_DURATION_MS = 900;

const INSETS_BY_VIEWPORT = {
  small: 'compact',
  phone: 'phone',
  landscape: 'compact',
  portrait: 'compact',
} as const;

/** Writes the scenario's images, also when a step fails, and returns the errors that occurred. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  viewportName: ViewportName,
): Promise<string[]> {
  const viewport = VIEWPORTS[viewportName];
  const deviceScaleFactor = viewport.width > VIEWPORTS.phone.width ? 1 : 2;
  const page = await browser.newPage({ ...TOUCH_DEVICE_OPTIONS, viewport, deviceScaleFactor });
  const errorMessages = collectPageErrors(page);

  async function saveImage(imageName: string) {
    const imagePath = path.join(OUTPUT_DIRECTORY, viewportName, `${imageName}.png`);
    await page.screenshot({ path: imagePath });
    console.log(imagePath);
  }

  try {
    await scenario.preparePage?.(page);
    await openPreview(page, { insets: INSETS_BY_VIEWPORT[viewportName], ...scenario.query });
    await scenario.runSteps?.(page, (suffix) => saveImage(`${scenario.name}-${suffix}`));
    await page.waitForTimeout(ENTRANCE_ANIMATION_DURATION_MS);
  } catch (error) {
    errorMessages.push(String(error));
  }
  await saveImage(scenario.name);
  await page.close();
  return errorMessages;
}
