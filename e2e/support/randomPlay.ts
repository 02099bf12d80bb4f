import { expect, type Page } from '@playwright/test';

import { getItem } from '../../src/domain/arrays';
import { createRandomGenerator, generateRandomInteger } from '../../src/physics/random';
import { VIEWPORTS } from './browser';
import { dragByTouch } from './touch';

type Control = { label: string; x: number; y: number };

const CRASH_BUTTON_LABEL = 'Back to the start';
const PICKER_BUTTON_LABEL = 'For grown-ups';
/** The controls that lead towards the Profile Picker, in order of preference. */
const EXIT_LABELS = [
  'Throw away',
  'Discard',
  'Old name',
  'Start screen',
  'Close',
  'Close the replay',
  'Back',
  'Switch profile',
];
const MAX_EXIT_TAP_COUNT = 25;

/** Runs in the page. Returns the controls that a touch on their center reaches. */
function listReachableControls(): Control[] {
  const selector = ':is([role=button], [role=radio], [role=switch], [role=tab])';
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const x = left + width / 2;
    const y = top + height / 2;
    const isReachable = element.contains(document.elementFromPoint(x, y));
    return isReachable ? [{ label: String(element.ariaLabel), x, y }] : [];
  });
}

/** Fails on the crash screen, and on a screen that has no reachable control. */
async function waitForControls(page: Page): Promise<Control[]> {
  let controls: Control[] = [];
  await expect
    .poll(async () => {
      controls = await page.evaluate(listReachableControls);
      return controls;
    })
    .not.toEqual([]);
  expect(controls.map(({ label }) => label)).not.toContain(CRASH_BUTTON_LABEL);
  return controls;
}

/** Taps, double-taps and drags without waiting for animations. Returns the tapped labels. */
export async function playRandomly(page: Page, seed: number, actionCount: number) {
  const generator = createRandomGenerator(seed);
  const tappedLabels: string[] = [];
  const pickItem = <Item>(items: Item[]) =>
    getItem(items, generateRandomInteger(generator, items.length));
  const pickPoint = () => ({
    x: generateRandomInteger(generator, VIEWPORTS.phone.width),
    y: generateRandomInteger(generator, VIEWPORTS.phone.height),
  });

  for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
    const controls = await waitForControls(page);
    // Listing the untapped controls twice leads to more screens.
    const newControls = controls.filter(({ label }) => !tappedLabels.includes(label));
    const control = pickItem([...controls, ...newControls]);
    const action = pickItem(['tap', 'tap', 'tap', 'tap', 'doubleTap', 'tapAnywhere', 'drag']);
    if (action === 'drag') {
      await dragByTouch(page, control, pickPoint());
    } else if (action === 'tapAnywhere') {
      const { x, y } = pickPoint();
      await page.touchscreen.tap(x, y);
    } else {
      tappedLabels.push(control.label);
      await page.touchscreen.tap(control.x, control.y);
    }
    if (action === 'doubleTap') {
      await page.touchscreen.tap(control.x, control.y);
    }
  }
  return tappedLabels;
}

/** Throws at a dead end: a state from which the exit controls do not reach the Profile Picker. */
export async function returnToProfilePicker(page: Page): Promise<void> {
  let labels: string[] = [];
  for (let tapIndex = 0; tapIndex < MAX_EXIT_TAP_COUNT; tapIndex += 1) {
    const controls = await waitForControls(page);
    labels = controls.map(({ label }) => label);
    if (labels.includes(PICKER_BUTTON_LABEL)) {
      return;
    }
    const exitLabel = EXIT_LABELS.find((label) => labels.includes(label));
    const exitControl = controls.find(({ label }) => label === exitLabel);
    if (exitControl) {
      await page.touchscreen.tap(exitControl.x, exitControl.y);
    }
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  throw new Error(`Dead end at a state with the controls: ${labels.join('; ')}`);
}
