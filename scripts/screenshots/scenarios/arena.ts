import type { ArenaId } from '@/domain/records';
import en from '@/services/i18n/locales/en/arena.json';
import es from '@/services/i18n/locales/es/arena.json';

import { tapButton } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';

/** A run is slower than real time when software rendering drops below four frames a second. */
const RUN_TIMEOUT_MS = 120_000;
const RUN_CAPTURE_DELAY_MS = 4500;

const GO_LABEL = new RegExp(`${en.go}|${es.go}`);
const RETRY_LABEL = new RegExp(`${en.retry}|${es.retry}`);

/** Captures the ready, countdown and run phases, and ends on the result. */
function createScenario(name: string, profile: string, robot: string, arena: ArenaId): Scenario {
  return {
    name,
    query: { sample: true, screen: 'Arena', profile, robot, arena },
    async runSteps(page, captureFrame) {
      await page.getByRole('button', { name: GO_LABEL }).tap({ trial: true });
      await captureFrame('ready');
      await tapButton(page, GO_LABEL);
      await page.getByRole('timer').waitFor();
      await captureFrame('countdown');
      await page.getByRole('timer').waitFor({ state: 'detached' });
      await page.waitForTimeout(RUN_CAPTURE_DELAY_MS);
      await captureFrame('run');
      await page.getByRole('button', { name: RETRY_LABEL }).waitFor({ timeout: RUN_TIMEOUT_MS });
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('flat', 'Mia', 'Dash', 'flat'),
  createScenario('stairs', 'Mia', 'Boing', 'stairs'),
  createScenario('gap', 'Mia', 'Clanky', 'gap'),
  createScenario('ramp', 'Mia', 'Rumble', 'ramp'),
  createScenario('sky', 'Mia', 'Flappy', 'sky'),
  createScenario('icons', 'Theo', 'Beep', 'stairs'),
];
