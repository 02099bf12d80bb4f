import type { Page } from '@playwright/test';

import { getSocket, openTab } from '../../../e2e/support/builder';
import { startTouch, tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';

const REACTION_DURATION_MS = 1700;
const QUERY = { sample: true, screen: 'Builder' } as const;

async function captureAfterReaction(
  page: Page,
  captureFrame: (suffix: string) => Promise<void>,
  suffix: string,
) {
  await page.waitForTimeout(REACTION_DURATION_MS);
  await captureFrame(suffix);
}

function getTileAt(page: Page, index: number) {
  return page.getByTestId('part-tray').getByRole('button').nth(index);
}

function createNewRobotScenario(name: string, profile: string): Scenario {
  return {
    name,
    query: { ...QUERY, profile },
    async runSteps(page, captureFrame) {
      await captureAfterReaction(page, captureFrame, 'empty');
      await tapButton(page, 'Save');
      await captureAfterReaction(page, captureFrame, 'needs-torso');
      await getTileAt(page, 0).tap();
      await tapButton(page, 'Save');
      await captureAfterReaction(page, captureFrame, 'needs-second-part');
      await tapButton(page, 'Surprise robot');
      await page.waitForTimeout(REACTION_DURATION_MS);
    },
  };
}

function createEditScenario(name: string, profile: string, robot: string): Scenario {
  return {
    name,
    query: { ...QUERY, profile, robot },
    async runSteps(page, captureFrame) {
      const tap = await startTouch(page, getSocket(page, 'Right arm'));
      await tap.release();
      await openTab(page, 'Arms');
      await captureAfterReaction(page, captureFrame, 'selected');
      await tapButton(page, /^Remove/);

      const legsBox = await getSocket(page, 'Legs').boundingBox();
      const drag = await startTouch(page, getTileAt(page, 1));
      if (legsBox) {
        await drag.moveTo({ x: legsBox.x + 1.6 * legsBox.width, y: legsBox.y + legsBox.height });
      }
      await captureAfterReaction(page, captureFrame, 'dragging');
      await drag.moveTo(getSocket(page, 'Right arm'));
      await drag.release();

      if ((await page.getByRole('radio').count()) === 0) {
        await tapButton(page, 'Colours');
      }
      await page.getByRole('radio', { name: 'Lagoon turquoise' }).tap();
      await captureAfterReaction(page, captureFrame, 'colors');
      await tapButton(page, 'Back');
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createNewRobotScenario('new-text', 'Mia'),
  createNewRobotScenario('new-icons', 'Theo'),
  createEditScenario('edit-text', 'Mia', 'Clanky'),
  createEditScenario('edit-icons', 'Theo', 'Pip'),
];
