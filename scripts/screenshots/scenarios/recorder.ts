import type { Page } from '@playwright/test';

import manualContent from '@assets/manual/en.json';

import { getTile } from '../../../e2e/support/builder';
import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { installClock, pauseClock, tapAndAdvance } from '../steppedClock';
import { waitForFrames } from '../waitForFrames';

const QUERY = { sample: true, screen: 'Recorder', profile: 'Mia', robot: 'Clanky' } as const;
const TORSO_NAME = manualContent.parts['torso-boiler'].name;
/** Enough for the level bars to fill. */
const MID_CAPTURE_FRAME_COUNT = 12;

async function startCapture(page: Page) {
  await tapButton(page, 'Continue');
  await tapButton(page, 'Record');
}

export const SCENARIOS: Scenario[] = [
  { name: 'asking', query: QUERY },
  {
    name: 'recording',
    query: QUERY,
    preparePage: installClock,
    async runSteps(page) {
      await tapButton(page, 'Continue');
      await page.getByRole('button', { name: 'Record', exact: true }).waitFor();
      await pauseClock(page);
      await tapAndAdvance(page, /^Record$/);
      await waitForFrames(page, MID_CAPTURE_FRAME_COUNT);
    },
  },
  {
    name: 'review',
    query: { ...QUERY, profile: 'Theo', robot: 'Pip' },
    async runSteps(page, captureFrame) {
      await startCapture(page);
      await page.getByRole('radio', { name: 'Robot' }).tap();
      await captureFrame('filters');
      await tapButton(page, 'Back');
    },
  },
  {
    name: 'ready-headless',
    query: { sample: true, screen: 'Builder', profile: 'Theo' },
    async runSteps(page) {
      await getTile(page, TORSO_NAME).tap();
      await tapButton(page, 'Record a sound');
      await tapButton(page, 'Continue');
    },
  },
  {
    name: 'denied',
    query: { ...QUERY, robot: 'Boing', microphone: 'denied' },
    runSteps: (page) => tapButton(page, 'Continue'),
  },
  { name: 'blocked', query: { ...QUERY, robot: 'Zoom', microphone: 'blocked' } },
  {
    name: 'nothing-heard',
    query: { ...QUERY, robot: 'Blub', microphone: 'silent' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText('Too quiet').waitFor();
    },
  },
  {
    name: 'interrupted',
    query: { ...QUERY, robot: 'Wobble', microphone: 'interrupted' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText('Oops').waitFor();
    },
  },
  {
    name: 'write-failed',
    query: QUERY,
    async runSteps(page) {
      // The preview keeps its files in Cache Storage.
      await page.evaluate(
        'void (Cache.prototype.put = () => Promise.reject(new Error("Disk full")))',
      );
      await startCapture(page);
      await page.getByText("Couldn't save").waitFor();
    },
  },
  {
    name: 'reset',
    query: QUERY,
    async runSteps(page) {
      await startCapture(page);
      await tapButton(page, 'Keep');
      await tapButton(page, 'Record a sound');
      await tapButton(page, "Go back to the robot's own sound");
    },
  },
];
