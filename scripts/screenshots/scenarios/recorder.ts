import type { Page } from '@playwright/test';

import manualContent from '@assets/manual/en.json';

import { getTile } from '../../../e2e/support/builder';
import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';

const TEXT_QUERY = { sample: true, screen: 'Recorder', profile: 'Mia', robot: 'Clanky' } as const;
const ICONS_QUERY = { ...TEXT_QUERY, profile: 'Theo', robot: 'Pip' };
const TORSO_NAME = manualContent.parts['torso-boiler'].name;
/** Long enough for the level bars to fill. */
const MID_CAPTURE_DELAY_MS = 1200;

async function startCapture(page: Page) {
  await tapButton(page, 'Continue');
  await tapButton(page, 'Record');
}

/** Waits for the capture to reach its duration limit. */
function selectRobotFilter(page: Page) {
  return page.getByRole('radio', { name: 'Robot' }).tap();
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'text',
    query: TEXT_QUERY,
    async runSteps(page, captureFrame) {
      await page.getByRole('button', { name: 'Continue' }).tap({ trial: true });
      await captureFrame('asking');
      await tapButton(page, 'Continue');
      await page.getByRole('button', { name: 'Record', exact: true }).tap({ trial: true });
      await captureFrame('ready');
      await tapButton(page, 'Record');
      await page.waitForTimeout(MID_CAPTURE_DELAY_MS);
      await captureFrame('recording');
      await selectRobotFilter(page);
    },
  },
  {
    name: 'icons',
    query: ICONS_QUERY,
    async runSteps(page, captureFrame) {
      await startCapture(page);
      await selectRobotFilter(page);
      await page.waitForTimeout(MID_CAPTURE_DELAY_MS);
      await captureFrame('review');
      await tapButton(page, 'Back');
    },
  },
  {
    name: 'headless',
    query: { sample: true, screen: 'Builder', profile: 'Theo' },
    async runSteps(page) {
      await getTile(page, TORSO_NAME).tap();
      await tapButton(page, 'Record a sound');
      await tapButton(page, 'Continue');
    },
  },
  {
    name: 'denied',
    query: { ...TEXT_QUERY, robot: 'Boing', microphone: 'denied' },
    runSteps: (page) => tapButton(page, 'Continue'),
  },
  { name: 'blocked', query: { ...ICONS_QUERY, robot: 'Beep', microphone: 'blocked' } },
  {
    name: 'nothing-heard',
    query: { ...TEXT_QUERY, robot: 'Blub', microphone: 'silent' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText('Too quiet').waitFor();
    },
  },
  {
    name: 'interrupted',
    query: { ...TEXT_QUERY, robot: 'Wobble', microphone: 'interrupted' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText('Oops').waitFor();
    },
  },
  {
    name: 'write-failed',
    query: TEXT_QUERY,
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
    query: TEXT_QUERY,
    async runSteps(page, captureFrame) {
      await startCapture(page);
      await tapButton(page, 'Keep');
      await page.getByRole('button', { name: 'Record a sound' }).tap({ trial: true });
      await captureFrame('builder');
      await tapButton(page, 'Record a sound');
      await tapButton(page, "Go back to the robot's own sound");
    },
  },
];
