import path from 'node:path';

import type { Page } from '@playwright/test';

import { READING_MODE_EVENT_NAME } from '../../dev/previewQuery';
import { VIEWPORTS, type ViewportName } from '../../e2e/support/browser';
import { waitForFrames } from './waitForFrames';
import { writeOverviewImage } from './writeOverviewImage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const RELAYOUT_FRAME_COUNT = 4;
/** A browser has no system text size, so this stands in for one. */
const LARGE_TEXT_CSS = 'div[dir=auto], h1[dir=auto], input { zoom: 1.3 }';

export type CaptureOptions = {
  /** The size at which the scenario's steps run. */
  baseViewportName: ViewportName;
  viewportNames: ViewportName[];
  hasReadingModes: boolean;
};

function toggleReadingMode(page: Page): Promise<unknown> {
  return page.evaluate(`dispatchEvent(new Event('${READING_MODE_EVENT_NAME}'))`);
}

/** Captures the current state at every size and in both reading modes, then restores the page. */
export async function captureState(page: Page, name: string, options: CaptureOptions) {
  const rows: [Buffer[], Buffer[]] = [[], []];
  for (const viewportName of options.viewportNames) {
    const captureImage = async (suffix: string, frameCount: number) => {
      await waitForFrames(page, frameCount);
      const imagePath = path.join(OUTPUT_DIRECTORY, viewportName, `${name}${suffix}.png`);
      return page.screenshot({ path: imagePath });
    };
    await page.setViewportSize(VIEWPORTS[viewportName]);
    rows[0].push(await captureImage('', RELAYOUT_FRAME_COUNT));
    if (viewportName === 'small') {
      const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
      rows[0].push(await captureImage('-large-text', 1));
      await styleTag.evaluate((element: Element) => element.remove());
    }
    if (options.hasReadingModes) {
      await toggleReadingMode(page);
      rows[1].push(await captureImage('-other-mode', 1));
      await toggleReadingMode(page);
    }
  }
  await page.setViewportSize(VIEWPORTS[options.baseViewportName]);
  await waitForFrames(page, RELAYOUT_FRAME_COUNT);
  await writeOverviewImage(path.join(OUTPUT_DIRECTORY, `${name}.png`), rows);
}
