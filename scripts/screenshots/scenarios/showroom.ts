import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { seedFullShowroom } from '../seedFullShowroom';

const TEXT_QUERY = { sample: true, screen: 'Showroom', profile: 'Mia' } as const;
const ICONS_QUERY = { ...TEXT_QUERY, profile: 'Theo' };

const setDayClock = (page: Page) => page.clock.setFixedTime('2026-06-01T12:00');
const setNightClock = (page: Page) => page.clock.setFixedTime('2026-06-01T21:00');

function prepareFullShowroom(nickname: string) {
  return (page: Page) => Promise.all([setDayClock(page), seedFullShowroom(page, nickname)]);
}

export const SCENARIOS: Scenario[] = [
  { name: 'day', query: { ...TEXT_QUERY, robot: 'Dash' }, preparePage: setDayClock },
  { name: 'night', query: TEXT_QUERY, preparePage: setNightClock },
  { name: 'empty', query: { ...TEXT_QUERY, profile: 'Zoë' }, preparePage: setDayClock },
  {
    name: 'drawer',
    query: TEXT_QUERY,
    preparePage: setDayClock,
    runSteps: (page) => tapButton(page, 'Switch profile'),
  },
  {
    name: 'overview',
    query: TEXT_QUERY,
    preparePage: prepareFullShowroom('Mia'),
    runSteps: (page) => tapButton(page, 'All robots'),
  },
  ...[TEXT_QUERY, ICONS_QUERY].map((query): Scenario => ({
    name: query === TEXT_QUERY ? 'full-text' : 'full-icons',
    query,
    preparePage: prepareFullShowroom(query.profile),
    async runSteps(page, captureFrame) {
      await captureFrame('button');
      await tapButton(page, 'Showroom full');
    },
  })),
  {
    name: 'undo',
    query: { ...TEXT_QUERY, screen: 'RobotDetail', robot: 'Blub' },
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
