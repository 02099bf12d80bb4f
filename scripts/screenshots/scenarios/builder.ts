import type { Page } from '@playwright/test';

import { startTouch, tapButton } from '../../../e2e/support/touch';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';

const QUERY = { sample: true, screen: 'Builder', profile: 'Mia' } as const;
const SAVE_LABEL = matchLabel(({ builder }) => builder.save);
const RANDOMIZE_LABEL = matchLabel(({ builder }) => builder.randomize);
const ARM_SOCKET_LABEL = matchLabel(({ builder }) => `${builder.sockets.armR}: .*`);
const ARM_TAB_LABEL = matchLabel(({ builder }) => builder.tabs.arm);
const REMOVE_LABEL = matchLabel(({ builder }) => builder.removePart);
const COLORS_LABEL = matchLabel(({ builder }) => builder.colors);
const SCHEME_LABEL = matchLabel(({ builder }) => builder.colorSchemes.lagoon);
const BACK_LABEL = matchLabel(({ common }) => common.back);
/** Inside the stage at every size. */
const DRAG_POINT = { x: 320, y: 400 };

function getTileAt(page: Page, index: number) {
  return page.getByTestId('part-tray').getByRole('button').nth(index);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'new',
    query: QUERY,
    async runSteps(page, captureFrame) {
      await captureFrame('empty');
      await tapButton(page, SAVE_LABEL);
      await captureFrame('needs-torso');
      await getTileAt(page, 0).tap();
      await tapButton(page, SAVE_LABEL);
      await captureFrame('needs-second-part');
      await tapButton(page, RANDOMIZE_LABEL);
    },
  },
  { name: 'can-fly', query: { ...QUERY, robot: 'Flappy' } },
  {
    name: 'edit',
    query: { ...QUERY, robot: 'Clanky' },
    async runSteps(page, captureFrame) {
      const armSocket = page.getByRole('button', { name: ARM_SOCKET_LABEL });
      await (await startTouch(page, armSocket)).release();
      await page.getByRole('tab', { name: ARM_TAB_LABEL }).tap();
      await captureFrame('selected');
      await tapButton(page, REMOVE_LABEL);

      const drag = await startTouch(page, getTileAt(page, 1));
      await drag.moveTo(DRAG_POINT);
      await captureFrame('dragging');
      // The capture rotates the window, which cancels the drag.
      await drag.release();
      await getTileAt(page, 1).tap();

      await tapButton(page, COLORS_LABEL);
      await page.getByRole('radio', { name: SCHEME_LABEL }).tap();
      await captureFrame('colors');
      await tapButton(page, BACK_LABEL);
    },
  },
];
