import type { Page } from '@playwright/test';

import { tapButton } from '../../../e2e/support/touch';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { installClock, pauseClock, tapAndAdvance } from '../steppedClock';
import { waitForEntranceAnimations, waitForFrames } from '../waitForFrames';

const LABELS = {
  continue: matchLabel(({ recorder }) => recorder.permission.continue),
  open: matchLabel(({ recorder }) => recorder.open),
  record: matchLabel(({ recorder }) => recorder.record),
  keep: matchLabel(({ recorder }) => recorder.keep),
  back: matchLabel(({ common }) => common.back),
  nothingHeard: matchLabel(({ recorder }) => recorder.messages.nothingHeard),
  interrupted: matchLabel(({ recorder }) => recorder.messages.interrupted),
  saveFailure: matchLabel(({ common }) => common.saveFailure.message),
  reset: matchLabel(({ recorder }) => recorder.useDefaultSound),
  torso: matchLabel(({ manualContent }) => manualContent.parts['torso-boiler'].name),
};

const QUERY = { sample: true, screen: 'Recorder', profile: 'Mia', robot: 'Clanky' } as const;
/** Enough for the level bars to fill. */
const MID_CAPTURE_FRAME_COUNT = 12;

async function startCapture(page: Page) {
  await tapButton(page, LABELS.continue);
  await tapButton(page, LABELS.record);
}

async function openReview(page: Page) {
  await startCapture(page);
  await page.getByRole('radiogroup').waitFor();
  // Outlasts the guard against a double tap on Stop.
  await waitForEntranceAnimations(page);
}

export const SCENARIOS: Scenario[] = [
  { name: 'asking', query: QUERY },
  {
    name: 'recording',
    query: QUERY,
    preparePage: installClock,
    async runSteps(page) {
      await tapButton(page, LABELS.continue);
      await page.getByRole('button', { name: LABELS.record }).waitFor();
      await pauseClock(page);
      await tapAndAdvance(page, LABELS.record);
      await waitForFrames(page, MID_CAPTURE_FRAME_COUNT);
    },
  },
  {
    name: 'review',
    query: { ...QUERY, profile: 'Theo', robot: 'Pip' },
    async runSteps(page, captureFrame) {
      await openReview(page);
      await page.getByRole('radio', { name: 'Robot' }).tap();
      await captureFrame('filters');
      await tapButton(page, LABELS.back);
    },
  },
  {
    name: 'ready-headless',
    query: { sample: true, screen: 'Builder', profile: 'Theo' },
    async runSteps(page) {
      await tapButton(page, LABELS.torso);
      await tapButton(page, LABELS.open);
      await tapButton(page, LABELS.continue);
    },
  },
  {
    name: 'denied',
    query: { ...QUERY, robot: 'Boing', microphone: 'denied' },
    runSteps: (page) => tapButton(page, LABELS.continue),
  },
  { name: 'blocked', query: { ...QUERY, robot: 'Zoom', microphone: 'blocked' } },
  {
    name: 'nothing-heard',
    query: { ...QUERY, robot: 'Blub', microphone: 'silent' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText(LABELS.nothingHeard).waitFor();
    },
  },
  {
    name: 'interrupted',
    query: { ...QUERY, robot: 'Wobble', microphone: 'interrupted' },
    async runSteps(page) {
      await startCapture(page);
      await page.getByText(LABELS.interrupted).waitFor();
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
      await page.getByText(LABELS.saveFailure).waitFor();
    },
  },
  {
    name: 'reset',
    query: QUERY,
    async runSteps(page, captureFrame) {
      await openReview(page);
      await tapButton(page, LABELS.keep);
      await tapButton(page, LABELS.open);
      await captureFrame('ready');
      await tapButton(page, LABELS.reset);
    },
  },
];
