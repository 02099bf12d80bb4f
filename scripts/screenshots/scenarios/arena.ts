import type { ArenaId } from '@/domain/records';
import en from '@/services/i18n/locales/en/arena.json';
import es from '@/services/i18n/locales/es/arena.json';

import type { Scenario } from '../Scenario';
import { advanceScene, installClock, pauseClock, tapAndAdvance } from '../steppedClock';

const GO_LABEL = new RegExp(`${en.go}|${es.go}`);

/** Captures the ready, countdown and run phases on a stepped clock, and ends on the result. */
function createScenario(name: string, profile: string, robot: string, arena: ArenaId): Scenario {
  return {
    name,
    query: { sample: true, screen: 'Arena', profile, robot, arena },
    preparePage: installClock,
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      await advanceScene(page, 0);
      await captureFrame('ready');
      await tapAndAdvance(page, GO_LABEL, 250);
      await captureFrame('countdown');
      await advanceScene(page, 6250);
      await captureFrame('run');
      await advanceScene(page, 5000);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('flat', 'Mia', 'Dash', 'flat'),
  createScenario('stairs', 'Mia', 'Boing', 'stairs'),
  createScenario('gap', 'Mia', 'Clanky', 'gap'),
  createScenario('ramp', 'Mia', 'Rumble', 'ramp'),
  createScenario('sky', 'Mia', 'Flappy', 'sky'),
  createScenario('icons', 'Theo', 'Beep', 'gap'),
];
