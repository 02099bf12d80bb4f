import type { Locator, Page } from '@playwright/test';

import { GATE_STEP_COUNT } from '../../src/domain/gateChallenge';
import { startTouch } from './touch';

export function isGateTarget(instruction: string, cardLabel: string | null): boolean {
  return `${instruction} `.includes(` ${cardLabel} `);
}

/** Reads the instruction, in any language, and returns the card that it names or another one. */
export async function findGateCard(page: Page, isCorrect: boolean): Promise<Locator> {
  const instruction = await page.getByTestId('gate-instruction').innerText();
  const cards = page.getByTestId('gate-cards').getByRole('button');
  const labels = await cards.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  return cards.nth(labels.findIndex((label) => isGateTarget(instruction, label) === isCorrect));
}

async function answerGate(page: Page, isCorrect: boolean): Promise<void> {
  for (let stepIndex = 0; stepIndex < GATE_STEP_COUNT; stepIndex += 1) {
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
