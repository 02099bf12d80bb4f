import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { seedFullShowroom } from '../seedFullShowroom';
import { installClock, pauseClock } from '../steppedClock';
import { tapLabel } from '../tapLabel';

const QUERY = { sample: true, screen: 'Showroom', profile: 'Mia' } as const;
const CLOCK_STEP_MS = 200;

const setDayClock = (page: Page) => page.clock.setFixedTime('2026-06-01T12:00');
const setNightClock = (page: Page) => page.clock.setFixedTime('2026-06-01T21:00');

function prepareFullShowroom(page: Page) {
  return Promise.all([setDayClock(page), seedFullShowroom(page, QUERY.profile)]);
}

async function advanceClock(page: Page, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.clock.fastForward(CLOCK_STEP_MS);
  }
}

async function deleteRobot(page: Page) {
  await tapLabel(page, ({ robotDetail }) => robotDetail.delete.open);
  // Slow rendering would otherwise use up the undo period.
  await pauseClock(page);
  await tapLabel(page, ({ robotDetail }) => robotDetail.delete.confirm);
  await advanceClock(page, 3000);
}

export const SCENARIOS: Scenario[] = [
  { name: 'day', query: { ...QUERY, robot: 'Dash' }, preparePage: setDayClock },
  { name: 'night', query: QUERY, preparePage: setNightClock },
  { name: 'empty', query: { ...QUERY, profile: 'Zoë' }, preparePage: setDayClock },
  {
    name: 'drawer',
    query: QUERY,
    preparePage: setDayClock,
    runSteps: (page) => tapLabel(page, ({ showroom }) => showroom.profiles.open),
  },
  {
    name: 'overview-few',
    query: QUERY,
    preparePage: setNightClock,
    runSteps: (page) => tapLabel(page, ({ showroom }) => showroom.allRobots),
  },
  {
    name: 'overview',
    query: QUERY,
    preparePage: prepareFullShowroom,
    runSteps: (page) => tapLabel(page, ({ showroom }) => showroom.allRobots),
  },
  {
    name: 'full',
    query: QUERY,
    preparePage: prepareFullShowroom,
    async runSteps(page, captureFrame) {
      await captureFrame('button');
      await tapLabel(page, ({ showroom }) => showroom.full.button);
    },
  },
  {
    name: 'full-countdown',
    query: QUERY,
    preparePage: (page) => Promise.all([installClock(page), seedFullShowroom(page, QUERY.profile)]),
    async runSteps(page) {
      await tapButton(page, /pedestal 1$/);
      await deleteRobot(page);
      await tapLabel(page, ({ showroom }) => showroom.full.button);
      await advanceClock(page, 600);
    },
  },
  {
    name: 'undo',
    query: { ...QUERY, screen: 'RobotDetail', robot: 'Blub' },
    preparePage: installClock,
    runSteps: deleteRobot,
  },
  {
    name: 'long-nickname',
    query: { ...QUERY, screen: 'ProfileEditor' },
    preparePage: setDayClock,
    async runSteps(page) {
      await page.getByRole('textbox').fill('Maximiliano');
      await tapLabel(page, ({ profiles }) => profiles.editor.save);
      await tapButton(page, 'Maximiliano');
    },
  },
];
