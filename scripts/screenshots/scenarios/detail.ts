import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { LONGEST_ROBOT_NAME, seedFullShowroom } from '../seedFullShowroom';

const TEXT_QUERY = { sample: true, screen: 'RobotDetail', profile: 'Mia', robot: 'Blub' } as const;
const ICONS_QUERY = { ...TEXT_QUERY, profile: 'Theo', robot: 'Beep' };

async function typeName(page: Page, name: string) {
  await tapButton(page, /^Rename/);
  await page.getByRole('textbox').fill(name);
}

export const SCENARIOS: Scenario[] = [
  { name: 'result', query: TEXT_QUERY },
  { name: 'icons', query: ICONS_QUERY },
  { name: 'retest', query: { ...TEXT_QUERY, robot: 'Rumble', arena: 'stairs' } },
  {
    name: 'long-name',
    query: { sample: true, screen: 'Showroom', profile: 'Mia' },
    preparePage: (page) => seedFullShowroom(page, 'Mia'),
    runSteps: (page) => tapButton(page, `${LONGEST_ROBOT_NAME}, pedestal 1`),
  },
  { name: 'rename-refused', query: TEXT_QUERY, runSteps: (page) => typeName(page, 'Blub $') },
  {
    name: 'rename-close',
    query: TEXT_QUERY,
    async runSteps(page) {
      await typeName(page, 'Professor Blub');
      await tapButton(page, 'Close');
    },
  },
  { name: 'delete-text', query: TEXT_QUERY, runSteps: (page) => tapButton(page, 'Delete robot') },
  { name: 'delete-icons', query: ICONS_QUERY, runSteps: (page) => tapButton(page, 'Delete robot') },
];
