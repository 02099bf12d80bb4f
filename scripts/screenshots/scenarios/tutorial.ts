import type { Page } from '@playwright/test';

import type { Scenario } from '../Scenario';
import { advanceScene, installClock, pauseClock, tapAndAdvance } from '../steppedClock';

const IDLE_DURATION_MS = 8000;
/** The frame name of each step before Go. A step that looks like an earlier one has none. */
const STEP_FRAME_NAMES = ['showroom', 'tile', 'tab', null, null, null, 'save', 'test'];

async function waitForPointer(page: Page) {
  await page.clock.fastForward(IDLE_DURATION_MS);
  await advanceScene(page, 0);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'first-visit',
    query: { sample: true, screen: 'Showroom', profile: 'Zoë' },
    preparePage: installClock,
    // Each tap lands on the fingertip, so the Arena opens only if every step hits its control.
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      for (const frameName of STEP_FRAME_NAMES) {
        await waitForPointer(page);
        if (frameName !== null) {
          await captureFrame(frameName);
        }
        await tapAndAdvance(page, page.getByTestId('tutorial-pointer'));
      }
      await waitForPointer(page);
    },
  },
];
