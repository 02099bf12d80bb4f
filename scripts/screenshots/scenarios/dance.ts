import type { Page } from '@playwright/test';

import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { installClock } from '../steppedClock';

const QUERY = { sample: true, screen: 'Dance', profile: 'Mia' } as const;

function selectMusic(page: Page, name: string) {
  return page.getByRole('radio', { name }).tap();
}

export const SCENARIOS: Scenario[] = [
  { name: 'calypso', query: { ...QUERY, robot: 'Blub' } },
  {
    name: 'boogie',
    query: { ...QUERY, profile: 'Theo', robot: 'Pip' },
    runSteps: (page) => selectMusic(page, 'Boogie'),
  },
  {
    name: 'surf',
    query: { ...QUERY, robot: 'Zoom' },
    runSteps: (page) => selectMusic(page, 'Surf'),
  },
  {
    name: 'disco',
    query: { ...QUERY, robot: 'Clanky' },
    runSteps: (page) => selectMusic(page, 'Disco'),
  },
  {
    name: 'tap-hint',
    query: { ...QUERY, robot: 'Rumble' },
    preparePage: installClock,
    async runSteps(page) {
      await page.getByText(matchLabel(({ dance }) => dance.tapHint)).waitFor();
      await page.clock.pauseAt(await page.evaluate<number>('Date.now() + 1000'));
    },
  },
];
