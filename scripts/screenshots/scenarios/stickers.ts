import type { Page } from '@playwright/test';

import { passParentGate } from '../../../e2e/support/parentGate';
import { tapButton } from '../../../e2e/support/touch';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { LONGEST_ROBOT_NAME, seedFullShowroom } from '../seedFullShowroom';

const LABELS = {
  send: matchLabel(({ stickers }) => stickers.send),
  open: matchLabel(({ stickers }) => stickers.open),
  list: matchLabel(({ stickers }) => stickers.pack.title),
  stockSticker: matchLabel(({ stickers }) => stickers.stock.sleepy),
  jump: matchLabel(({ stickers }) => stickers.poses.jump),
};

const QUERY = { sample: true, screen: 'StickerMaker', profile: 'Mia', robot: 'Clanky' } as const;

async function sendSticker(page: Page) {
  await tapButton(page, LABELS.send);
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
      await tapButton(page, LABELS.open);
      await page.getByRole('switch').tap();
    },
  },
  {
    name: 'stock',
    query: QUERY,
    async runSteps(page, captureFrame) {
      await page.getByRole('switch').tap();
      await tapButton(page, LABELS.list);
      const stockTile = page.getByRole('radio', { name: LABELS.stockSticker });
      await stockTile.tap({ trial: true });
      await captureFrame('list');
      await stockTile.tap();
    },
  },
  {
    name: 'sent',
    query: QUERY,
    async runSteps(page) {
      await page.getByRole('switch').tap();
      await sendSticker(page);
      await page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button').tap();
      await tapButton(page, LABELS.list);
    },
  },
  {
    name: 'drawing',
    query: QUERY,
    async runSteps(page) {
      await page.getByTestId('sticker-image').waitFor();
      // A sticker is drawn from a timer, so without timers its placeholder stays.
      await page.evaluate('void (window.setTimeout = () => 0)');
      await page.getByRole('radio', { name: LABELS.jump }).tap();
    },
  },
  { name: 'failed', query: { ...QUERY, capture: 'failed' }, runSteps: sendSticker },
  {
    name: 'preparing',
    query: { ...QUERY, profile: 'Theo', robot: 'Beep', capture: 'pending' },
    async runSteps(page) {
      await page.getByRole('radio', { name: LABELS.jump }).tap();
      await sendSticker(page);
    },
  },
];
