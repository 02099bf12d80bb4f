import { expect, type Page } from '@playwright/test';

import { getItem } from '../../src/domain/arrays';
import { GATE_HOLD_DURATION_MS } from '../../src/domain/gateChallenge';
import { createRandomGenerator, generateRandomInteger } from '../../src/physics/random';
import { isGateTarget } from './parentGate';
import { dragByTouch, startTouch, type Point } from './touch';

type Control = Point & { label: string };

const CRASH_BUTTON_LABEL = 'Back to the start';
const PICKER_BUTTON_LABEL = 'Add a builder';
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
const ACTIONS = ['tap', 'tap', 'tap', 'tap', 'doubleTap', 'tapAnywhere', 'drag', 'exit'] as const;
const TYPED_TEXTS = ['Zoë', 'Max 2', ' ', '🤖', 'A name that is far too long'];
/** Allows for timers that fire late under software rendering. */
const GATE_TOUCH_DURATION_MS = GATE_HOLD_DURATION_MS + 1000;

/** Runs in the page. Returns the controls that a touch on their center reaches. */
function listReachableControls(): Control[] {
  const selector = 'button, input, [role=button], [role=radio], [role=switch], [role=tab]';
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

function findExitControl(controls: Control[]): Control | undefined {
  return EXIT_LABELS.flatMap((exitLabel) => controls.filter(({ label }) => label === exitLabel))[0];
}

/** Returns the card that the parent gate asks for, or undefined when the gate is closed. */
async function findGateTarget(page: Page, controls: Control[]): Promise<Control | undefined> {
  const [instruction = ''] = await page.getByTestId('gate-instruction').allInnerTexts();
  return controls.find(({ label }) => isGateTarget(instruction, label));
}

async function holdGateCard(page: Page, card: Control): Promise<void> {
  const touch = await startTouch(page, card);
  await page.waitForTimeout(GATE_TOUCH_DURATION_MS);
  await touch.release();
}

/** Taps, drags, types and answers the parent gate without waiting for animations. */
export async function performRandomActions(page: Page, seed: number, actionCount: number) {
  const generator = createRandomGenerator(seed);
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const usedLabels = new Set<string>();
  const pickItem = <Item>(items: readonly Item[]) =>
    getItem(items, generateRandomInteger(generator, items.length));
  const pickPoint = () => ({
    x: generateRandomInteger(generator, width),
    y: generateRandomInteger(generator, height),
  });
  const tapPoint = ({ x, y }: Point) => page.touchscreen.tap(x, y);

  for (let actionIndex = 0; actionIndex < actionCount; actionIndex += 1) {
    const controls = await waitForControls(page);
    const gateTarget = await findGateTarget(page, controls);
    // Listing the unused controls twice leads to more screens.
    const unusedControls = controls.filter(({ label }) => !usedLabels.has(label));
    const control = pickItem([...controls, ...unusedControls]);
    usedLabels.add(control.label);
    switch (pickItem(ACTIONS)) {
      case 'tap':
        await (gateTarget ? holdGateCard(page, gateTarget) : tapPoint(control));
        break;
      case 'doubleTap':
        await tapPoint(control);
        await tapPoint(control);
        break;
      case 'tapAnywhere':
        await tapPoint(pickPoint());
        break;
      case 'drag':
        await dragByTouch(page, control, pickPoint());
        break;
      case 'exit':
        await tapPoint(findExitControl(controls) ?? control);
    }
    if (await page.locator('input:focus').isVisible()) {
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.insertText(pickItem(TYPED_TEXTS));
    }
  }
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
    const exitControl = findExitControl(controls);
    if (exitControl) {
      await page.touchscreen.tap(exitControl.x, exitControl.y);
    }
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
  throw new Error(`Dead end at a state with the controls: ${labels.join('; ')}`);
}
