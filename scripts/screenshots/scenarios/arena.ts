import type { Page } from '@playwright/test';

import type { ArenaId } from '@/domain/records';
import en from '@/services/i18n/locales/en/arena.json';
import es from '@/services/i18n/locales/es/arena.json';

import { startTouch } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';

/** The longest frames that a scene's clock and a spring animation accept. */
const SCENE_FRAME_MS = 250;
const SPRING_FRAME_MS = 64;
const CLOCK_START_TIME = '2026-03-14T09:00:00';
const CLOCK_PAUSE_TIME = '2026-03-14T10:00:00';

const GO_LABEL = new RegExp(`${en.go}|${es.go}`);

function setRasterizerDiscard(page: Page, method: 'enable' | 'disable'): Promise<unknown> {
  return page.evaluate(`{
    const gl = document.querySelector('[data-testid=ArenaScreen] canvas').getContext('webgl2');
    gl.${method}(gl.RASTERIZER_DISCARD);
  }`);
}

async function stepFrames(page: Page, frameCount: number, frameDurationMs: number): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await page.clock.fastForward(frameDurationMs);
  }
}

/** Advances by `durationMs` and one more second. Software WebGL rasterizes only the last frames. */
async function advanceScene(page: Page, durationMs: number): Promise<void> {
  await setRasterizerDiscard(page, 'enable');
  await stepFrames(page, durationMs / SCENE_FRAME_MS, SCENE_FRAME_MS);
  // Layout events follow the browser's real frames, which the stepped clock does not drive.
  await page.evaluate(
    'new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body))',
  );
  await stepFrames(page, 3, SCENE_FRAME_MS);
  await stepFrames(page, 2, SPRING_FRAME_MS);
  await setRasterizerDiscard(page, 'disable');
  await stepFrames(page, 2, SPRING_FRAME_MS);
}

/** Captures the ready, countdown and run phases on a stepped clock, and ends on the result. */
function createScenario(name: string, profile: string, robot: string, arena: ArenaId): Scenario {
  return {
    name,
    query: { sample: true, screen: 'Arena', profile, robot, arena },
    preparePage: (page) => page.clock.install({ time: CLOCK_START_TIME }),
    async runSteps(page, captureFrame) {
      await page.clock.pauseAt(CLOCK_PAUSE_TIME);
      await advanceScene(page, 0);
      await captureFrame('ready');
      const touch = await startTouch(page, page.getByRole('button', { name: GO_LABEL }));
      await touch.release();
      await advanceScene(page, 250);
      await captureFrame('countdown');
      await advanceScene(page, 6250);
      await captureFrame('run');
      await advanceScene(page, 5000);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('flat', 'Mia', 'Dash', 'flat'),
  createScenario('stairs', 'Mia', 'Boing', 'stairs'),
  createScenario('gap', 'Mia', 'Clanky', 'gap'),
  createScenario('ramp', 'Mia', 'Rumble', 'ramp'),
  createScenario('sky', 'Mia', 'Flappy', 'sky'),
  createScenario('icons', 'Theo', 'Beep', 'gap'),
];
