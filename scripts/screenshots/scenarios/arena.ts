import type { Page } from '@playwright/test';

import type { ArenaId } from '@/domain/records';
import en from '@/services/i18n/locales/en/arena.json';
import es from '@/services/i18n/locales/es/arena.json';

import { startTouch } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';

/** The longest frame that a scene's clock accepts, so a run takes the fewest rendered frames. */
const FRAME_DURATION_MS = 250;
const CLOCK_START_TIME = '2026-03-14T09:00:00';
const CLOCK_PAUSE_TIME = '2026-03-14T10:00:00';

const GO_LABEL = new RegExp(`${en.go}|${es.go}`);

async function advanceClock(page: Page, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    await page.clock.fastForward(FRAME_DURATION_MS);
  }
}

/** Layout events follow the browser's real frames, which the stepped clock does not drive. */
async function flushLayout(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body))',
  );
  await advanceClock(page, 4 * FRAME_DURATION_MS);
}

/** Captures the ready, countdown and run phases on a stepped clock, and ends on the result. */
function createScenario(name: string, profile: string, robot: string, arena: ArenaId): Scenario {
  return {
    name,
    query: { sample: true, screen: 'Arena', profile, robot, arena },
    preparePage: (page) => page.clock.install({ time: CLOCK_START_TIME }),
    async runSteps(page, captureFrame) {
      await page.clock.pauseAt(CLOCK_PAUSE_TIME);
      await flushLayout(page);
      await captureFrame('ready');
      const touch = await startTouch(page, page.getByRole('button', { name: GO_LABEL }));
      await touch.release();
      await advanceClock(page, 250);
      await flushLayout(page);
      // Springs advance by at most 64 ms in a frame.
      await page.clock.runFor(150);
      await captureFrame('countdown');
      await advanceClock(page, 7250);
      await captureFrame('run');
      await advanceClock(page, 5000);
      await flushLayout(page);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('flat', 'Mia', 'Dash', 'flat'),
  createScenario('stairs', 'Mia', 'Boing', 'stairs'),
  createScenario('gap', 'Mia', 'Dash', 'gap'),
  createScenario('ramp', 'Mia', 'Rumble', 'ramp'),
  createScenario('sky', 'Mia', 'Flappy', 'sky'),
  createScenario('icons', 'Theo', 'Pip', 'stairs'),
];
