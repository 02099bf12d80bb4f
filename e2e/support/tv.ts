import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewQuery } from '../../dev/previewQuery';
import { GATE_STEP_COUNT } from '../../src/domain/gateChallenge';
import { findGateCard } from './parentGate';
import { loadPreview } from './preview';

const KEYPAD = { layout: '123456789 0 ', columnCount: 3 };
const GATE_COLUMN_COUNT = 4;

export async function openTvPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  await loadPreview(page, '/tv', query);
  await page.getByRole('heading').waitFor();
}

export function getFocusedControl(page: Page): Locator {
  return page.locator(':focus');
}

export async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Waits until the control named `name` has the focus, then presses the remote's select key. */
export async function selectControl(page: Page, name: string | RegExp): Promise<void> {
  await page.getByLabel(name).and(getFocusedControl(page)).waitFor();
  await pressKeys(page, 'Enter');
}

function listGridKeys(fromIndex: number, toIndex: number, columnCount: number): string[] {
  const rowOffset = Math.floor(toIndex / columnCount) - Math.floor(fromIndex / columnCount);
  const columnOffset = (toIndex % columnCount) - (fromIndex % columnCount);
  return [
    ...Array<string>(Math.abs(rowOffset)).fill(rowOffset > 0 ? 'ArrowDown' : 'ArrowUp'),
    ...Array<string>(Math.abs(columnOffset)).fill(columnOffset > 0 ? 'ArrowRight' : 'ArrowLeft'),
  ];
}

export async function enterEmailOnTv(page: Page, email: string): Promise<void> {
  await selectControl(page, 'E-mail address');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.insertText(email);
  await pressKeys(page, 'Enter');
}

export async function enterCodeOnTv(page: Page, code: string): Promise<void> {
  for (const digit of code) {
    const focusedDigit = await page.getByLabel(/^\d$/).and(getFocusedControl(page)).innerText();
    const { layout, columnCount } = KEYPAD;
    const arrowKeys = listGridKeys(
      layout.indexOf(focusedDigit),
      layout.indexOf(digit),
      columnCount,
    );
    await pressKeys(page, ...arrowKeys, 'Enter');
  }
}

export async function answerGateOnTv(page: Page, isCorrect: boolean): Promise<void> {
  const cards = page.getByTestId('gate-cards').getByRole('button');
  const findIndex = async (card: Locator) =>
    cards.evaluateAll(
      (elements, label) => elements.findIndex(({ ariaLabel }) => ariaLabel === label),
      await card.getAttribute('aria-label'),
    );
  for (let stepIndex = 0; stepIndex < GATE_STEP_COUNT; stepIndex += 1) {
    const fromIndex = await findIndex(cards.and(getFocusedControl(page)));
    const toIndex = await findIndex(await findGateCard(page, isCorrect));
    await pressKeys(page, ...listGridKeys(fromIndex, toIndex, GATE_COLUMN_COUNT), 'Enter');
  }
}
