import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { LONGEST_ROBOT_NAME, seedFullShowroom } from '../seedFullShowroom';
import { tapLabel } from '../tapLabel';

const QUERY = { sample: true, screen: 'RobotDetail', profile: 'Mia', robot: 'Blub' } as const;

async function typeName(page: Page, name: string) {
  await tapLabel(page, ({ robotDetail }) => robotDetail.rename.open);
  await page.getByRole('textbox').fill(name);
}

export const SCENARIOS: Scenario[] = [
  { name: 'result', query: QUERY },
  { name: 'retest', query: { ...QUERY, robot: 'Rumble', arena: 'stairs' } },
  {
    name: 'long-name',
    query: { sample: true, screen: 'Showroom', profile: 'Mia' },
    preparePage: (page) => seedFullShowroom(page, 'Mia'),
    runSteps: (page) => tapButton(page, `${LONGEST_ROBOT_NAME}, pedestal 1`),
  },
  {
    name: 'rename-open',
    query: QUERY,
    runSteps: (page) => tapLabel(page, ({ robotDetail }) => robotDetail.rename.open),
  },
  { name: 'rename-refused', query: QUERY, runSteps: (page) => typeName(page, 'Blub $') },
  {
    name: 'rename-close',
    query: QUERY,
    async runSteps(page) {
      await typeName(page, 'Professor Blub');
      await tapLabel(page, ({ common }) => common.close);
    },
  },
  {
    name: 'delete',
    query: QUERY,
    runSteps: (page) => tapLabel(page, ({ robotDetail }) => robotDetail.delete.open),
  },
  {
    name: 'save-failure',
    query: { ...QUERY, storage: 'full' },
    async runSteps(page) {
      await typeName(page, 'Professor Blub');
      await page.keyboard.press('Enter');
    },
  },
];
