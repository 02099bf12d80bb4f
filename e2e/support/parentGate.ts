import type { Locator, Page } from '@playwright/test';

import { startTouch } from './touch';

const STEP_COUNT = 2;

/** Reads the instruction, in any language, and returns the card that it names or another one. */
export async function findGateCard(page: Page, isCorrect: boolean): Promise<Locator> {
  const instruction = await page.getByTestId('gate-instruction').innerText();
  const cards = page.getByTestId('gate-cards').getByRole('button');
  const labels = await cards.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  return cards.nth(
    labels.findIndex((label) => `${instruction} `.includes(` ${label} `) === isCorrect),
  );
}

async function answerGate(page: Page, isCorrect: boolean): Promise<void> {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const card = await findGateCard(page, isCorrect);
    // A trial tap waits until the entrance animation has ended, without touching the card.
    await card.tap({ trial: true });
    const cardElement = await card.elementHandle();
    const touch = await startTouch(page, card);
    await cardElement?.waitForElementState('hidden');
    await touch.release();
  }
}

/** Holds both cards that the open gate asks for. */
export function passParentGate(page: Page): Promise<void> {
  return answerGate(page, true);
}

export function failParentGate(page: Page): Promise<void> {
  return answerGate(page, false);
}
