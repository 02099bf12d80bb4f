import type { Browser } from '@playwright/test';

import {
  TOUCH_DEVICE_OPTIONS,
  TV_DEVICE_OPTIONS,
  VIEWPORTS,
  type ViewportName,
} from '../../e2e/support/browser';
import { collectPageErrors, openPreview } from '../../e2e/support/preview';
import { openTvPreview } from '../../e2e/support/tv';
import { captureState, type CaptureOptions } from './captureState';
import type { Scenario } from './Scenario';
import { waitForEntranceAnimations } from './waitForFrames';

const DEVICES = {
  phone: { pageOptions: TOUCH_DEVICE_OPTIONS, openApp: openPreview },
  tv: { pageOptions: TV_DEVICE_OPTIONS, openApp: openTvPreview },
};

/** Writes the scenario's images, also when a step fails, and returns the errors that occurred. */
export async function captureScenario(
  browser: Browser,
  { name, query, isTv = false, hasMotion = false, preparePage, runSteps }: Scenario,
  viewportNames: ViewportName[],
): Promise<string[]> {
  const baseViewportName = isTv ? 'tv' : 'phone';
  const options: CaptureOptions = {
    baseViewportName,
    viewportNames: viewportNames.filter((viewportName) => viewportName.startsWith('tv') === isTv),
    hasReadingModes: !isTv && query.profile !== undefined,
  };
  if (options.viewportNames.length === 0) {
    return [];
  }
  const { pageOptions, openApp } = DEVICES[baseViewportName];
  const page = await browser.newPage({
    ...pageOptions,
    viewport: VIEWPORTS[baseViewportName],
    reducedMotion: hasMotion ? 'no-preference' : 'reduce',
  });
  const errorMessages = collectPageErrors(page);

  try {
    await preparePage?.(page);
    await openApp(page, { insets: true, ...query });
    await runSteps?.(page, (suffix) => captureState(page, `${name}-${suffix}`, options));
    await waitForEntranceAnimations(page);
  } catch (error) {
    errorMessages.push(String(error));
  }
  await captureState(page, name, options);
  await page.close();
  return errorMessages;
}
