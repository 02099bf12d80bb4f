import type { Page } from '@playwright/test';

import { passParentGate } from '../../../e2e/support/parentGate';
import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { LONGEST_ROBOT_NAME, seedFullShowroom } from '../seedFullShowroom';

const QUERY = { sample: true, screen: 'StickerMaker', profile: 'Mia', robot: 'Clanky' } as const;

async function sendSticker(page: Page) {
  await tapButton(page, 'Send');
  await passParentGate(page);
}

export const SCENARIOS: Scenario[] = [
  { name: 'maker', query: QUERY },
  {
    name: 'long-name',
    query: { sample: true, screen: 'Showroom', profile: 'Mia' },
    preparePage: (page) => seedFullShowroom(page, 'Mia'),
    async runSteps(page) {
      await tapButton(page, `${LONGEST_ROBOT_NAME}, pedestal 1`);
      await tapButton(page, 'Sticker');
      await page.getByRole('switch', { name: /^Show the name/ }).tap();
    },
  },
  {
    name: 'stock',
    query: QUERY,
    async runSteps(page, captureFrame) {
      await page.getByRole('switch', { name: /^Show the name/ }).tap();
      await tapButton(page, 'All stickers');
      const stockTile = page.getByRole('radio', { name: /asleep on the moon/ });
      await stockTile.tap({ trial: true });
      await captureFrame('list');
      await stockTile.tap();
    },
  },
  {
    name: 'drawing',
    query: QUERY,
    async runSteps(page) {
      await page.getByTestId('sticker-image').waitFor();
      // A sticker is drawn from a timer, so without timers its placeholder stays.
      await page.evaluate('void (window.setTimeout = () => 0)');
      await page.getByRole('radio', { name: 'Jumping' }).tap();
    },
  },
  { name: 'failed', query: { ...QUERY, capture: 'failed' }, runSteps: sendSticker },
  {
    name: 'preparing',
    query: { ...QUERY, profile: 'Theo', robot: 'Beep', capture: 'pending' },
    async runSteps(page) {
      await page.getByRole('radio', { name: 'Jumping' }).tap();
      await sendSticker(page);
    },
  },
];
