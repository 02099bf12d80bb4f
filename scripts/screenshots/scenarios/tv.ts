import type { Page } from '@playwright/test';

import type { PreviewQuery } from '../../../dev/previewQuery';
import { answerGateOnTv, enterCodeOnTv, pressKeys, selectControl } from '../../../e2e/support/tv';
import { waitForEntranceAnimations } from '../waitForFrames';
import type { Scenario } from '../Scenario';

/** Still scenes, because software rendering is slow at these sizes. */
async function prepareStillPage(page: Page): Promise<void> {
  await setDaytime(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
}

function setDaytime(page: Page): Promise<void> {
  return page.clock.setSystemTime('2026-03-14T09:00:00');
}

/** Calls a control of the sample account, such as `deleteRobot("Blub")`, and syncs the TV. */
function changeAccount(page: Page, call: string): Promise<unknown> {
  return page.evaluate(`sampleAccount.${call}; sampleAccount.requestSync()`);
}

async function openShowroom(page: Page, nickname: string): Promise<void> {
  await selectControl(page, nickname);
  await page.getByRole('switch').waitFor();
}

function createScenario(
  name: string,
  account: PreviewQuery['account'],
  runSteps?: Scenario['runSteps'],
): Scenario {
  const query: PreviewQuery = account ? { sample: true, account } : { sample: true };
  return {
    name,
    isTv: true,
    query,
    preparePage: prepareStillPage,
    runSteps: async (page, captureFrame) =>
      runSteps?.(page, async (suffix) => {
        await waitForEntranceAnimations(page);
        await captureFrame(suffix);
      }),
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('sign-in', 'signedOut', async (page, captureFrame) => {
    await captureFrame('email');
    await pressKeys(page, 'Enter');
    await page.keyboard.insertText('parent@boltlings');
    await pressKeys(page, 'Enter');
    await captureFrame('invalid-email');
    await pressKeys(page, 'Enter', 'End');
    await page.keyboard.insertText('.test');
    await pressKeys(page, 'Enter');
    await enterCodeOnTv(page, '482');
    await captureFrame('code');
    await enterCodeOnTv(page, '256');
  }),
  createScenario('loading', 'loading'),
  createScenario('no-data', 'empty', async (page, captureFrame) => {
    await captureFrame('empty');
    await changeAccount(page, 'setFault("network")');
    await captureFrame('offline');
    await changeAccount(page, 'setFault("unauthorized")');
  }),
  createScenario('profiles', undefined, async (page, captureFrame) => {
    await captureFrame('online');
    await changeAccount(page, 'setFault("network")');
    await pressKeys(page, 'ArrowRight');
  }),
  createScenario('sign-out', undefined, async (page, captureFrame) => {
    await pressKeys(page, 'ArrowDown', 'Enter');
    await answerGateOnTv(page, false);
    await captureFrame('gate');
    await answerGateOnTv(page, false);
    await answerGateOnTv(page, false);
  }),
  createScenario('hall', undefined, async (page, captureFrame) => {
    await openShowroom(page, 'Mia');
    await captureFrame('first');
    await pressKeys(page, 'ArrowRight', 'ArrowRight', 'ArrowRight');
    await captureFrame('day');
    await pressKeys(page, 'ArrowUp', 'Enter');
    await captureFrame('switch');
    await pressKeys(page, 'ArrowDown');
  }),
  createScenario('changes', undefined, async (page, captureFrame) => {
    await pressKeys(page, 'ArrowRight');
    await openShowroom(page, 'Theo');
    await captureFrame('icons');
    await changeAccount(page, 'deleteRobot("Beep")');
    await captureFrame('robot-deleted');
    await changeAccount(page, 'deleteRobot("Pip")');
    await captureFrame('empty');
    await changeAccount(page, 'deleteProfile("Theo")');
  }),
  {
    ...createScenario('dance', undefined, async (page) => {
      await openShowroom(page, 'Mia');
      await pressKeys(page, 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Enter');
    }),
    preparePage: setDaytime,
  },
];
