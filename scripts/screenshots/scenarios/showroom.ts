import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { seedFullShowroom } from '../seedFullShowroom';

const QUERY = { sample: true, screen: 'Showroom', profile: 'Mia' } as const;

const setDayClock = (page: Page) => page.clock.setFixedTime('2026-06-01T12:00');
const setNightClock = (page: Page) => page.clock.setFixedTime('2026-06-01T21:00');

function prepareFullShowroom(page: Page) {
  return Promise.all([setDayClock(page), seedFullShowroom(page, QUERY.profile)]);
}

export const SCENARIOS: Scenario[] = [
  { name: 'day', query: { ...QUERY, robot: 'Dash' }, preparePage: setDayClock },
  { name: 'night', query: QUERY, preparePage: setNightClock },
  { name: 'empty', query: { ...QUERY, profile: 'Zoë' }, preparePage: setDayClock },
  {
    name: 'drawer',
    query: QUERY,
    preparePage: setDayClock,
    runSteps: (page) => tapButton(page, 'Switch profile'),
  },
  {
    name: 'overview',
    query: QUERY,
    preparePage: prepareFullShowroom,
    runSteps: (page) => tapButton(page, 'All robots'),
  },
  {
    name: 'full',
    query: QUERY,
    preparePage: prepareFullShowroom,
    async runSteps(page, captureFrame) {
      await captureFrame('button');
      await tapButton(page, 'Showroom full');
    },
  },
  {
    name: 'undo',
    query: { ...QUERY, screen: 'RobotDetail', robot: 'Blub' },
    preparePage: (page) => page.clock.install({ time: '2026-06-01T12:00' }),
    async runSteps(page) {
      await tapButton(page, 'Delete robot');
      // Slow rendering would otherwise use up the undo period.
      await page.clock.pauseAt('2026-06-01T12:30');
      await tapButton(page, 'Delete');
      for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 200) {
        await page.clock.fastForward(200);
      }
    },
  },
];
