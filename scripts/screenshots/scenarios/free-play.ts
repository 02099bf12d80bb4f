import type { Page } from '@playwright/test';

import { startTouch } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { advanceFreePlay, advanceScene, installClock, pauseClock } from '../steppedClock';

/** The screen's buttons in document order, which does not depend on the language. */
const BUTTON_IDS = ['robot', 'back', 'wind', 'left', 'right', 'lift'] as const;
const GRAVITY_INDICES = { moon: 0, heavy: 2 };

function holdButton(page: Page, buttonId: (typeof BUTTON_IDS)[number]) {
  const buttons = page.getByTestId('FreePlayScreen').getByRole('button');
  return startTouch(page, buttons.nth(BUTTON_IDS.indexOf(buttonId)));
}

async function pressButton(page: Page, buttonId: (typeof BUTTON_IDS)[number], durationMs = 0) {
  const touch = await holdButton(page, buttonId);
  await advanceFreePlay(page, durationMs);
  await touch.release();
}

async function selectGravity(page: Page, gravityId: keyof typeof GRAVITY_INDICES) {
  const touch = await startTouch(
    page,
    page.getByTestId('FreePlayScreen').getByRole('radio').nth(GRAVITY_INDICES[gravityId]),
  );
  await touch.release();
  await advanceFreePlay(page, 0);
}

/** Returns the point at fractions of the stage's width and height. */
async function getStagePoint(page: Page, fractionX: number, fractionY: number) {
  const box = await page.getByTestId('free-play-stage').boundingBox();
  if (box === null) {
    throw new Error('free-play-stage is not visible');
  }
  return { x: box.x + fractionX * box.width, y: box.y + fractionY * box.height };
}

function createScenario(
  name: string,
  robot: string,
  runSteps: NonNullable<Scenario['runSteps']>,
): Scenario {
  return {
    name,
    query: { sample: true, screen: 'Arena', profile: 'Mia', robot },
    preparePage: installClock,
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      const touch = await startTouch(page, page.getByRole('radiogroup').getByRole('button'));
      await touch.release();
      await advanceFreePlay(page, 0);
      await page.getByTestId('FreePlayScreen').locator('canvas').waitFor();
      await advanceScene(page, 0);
      await runSteps(page, captureFrame);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('throw', 'Clanky', async (page, captureFrame) => {
    await captureFrame('intro');
    const touch = await startTouch(page, await getStagePoint(page, 0.53, 0.79));
    await touch.moveTo(await getStagePoint(page, 0.7, 0.45));
    await advanceFreePlay(page, 700);
    await captureFrame('held');
    await touch.moveTo(await getStagePoint(page, 0.5, 0.42));
    await advanceFreePlay(page, 0);
    await touch.moveTo(await getStagePoint(page, 0.15, 0.4));
    await advanceFreePlay(page, 0);
    await touch.release();
    await advanceFreePlay(page, 4000);
  }),
  createScenario('trampoline', 'Blub', async (page) => {
    await pressButton(page, 'right', 2400);
    await pressButton(page, 'lift', 1500);
  }),
  createScenario('heavy', 'Rumble', async (page) => {
    await selectGravity(page, 'heavy');
    await holdButton(page, 'left');
    await advanceFreePlay(page, 3000);
  }),
  createScenario('fallen', 'Wobble', async (page) => {
    await selectGravity(page, 'heavy');
    await pressButton(page, 'left', 4000);
  }),
  createScenario('flight', 'Zoom', async (page) => {
    await pressButton(page, 'wind');
    await holdButton(page, 'lift');
    await advanceFreePlay(page, 2000);
  }),
  createScenario('moon', 'Boing', async (page) => {
    await selectGravity(page, 'moon');
    await pressButton(page, 'lift', 900);
  }),
];
