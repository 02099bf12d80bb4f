import type { Scenario } from '../Scenario';
import { advanceScene, installClock, pauseClock, tapAndAdvance } from '../steppedClock';

const IDLE_DURATION_MS = 8000;
const STEP_NAMES = [
  'showroom',
  'torso',
  'legs-tab',
  'legs',
  'head-tab',
  'head',
  'save',
  'test',
  'go',
];

export const SCENARIOS: Scenario[] = [
  {
    name: 'first-visit',
    query: { sample: true, screen: 'Showroom', profile: 'Zoë' },
    preparePage: installClock,
    // Each tap lands on the fingertip, so the last image shows a countdown only if every step is
    // aimed right.
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      for (const stepName of STEP_NAMES) {
        await page.clock.fastForward(IDLE_DURATION_MS);
        await advanceScene(page, 0);
        await captureFrame(stepName);
        await tapAndAdvance(page, page.getByTestId('tutorial-pointer'));
      }
    },
  },
];
