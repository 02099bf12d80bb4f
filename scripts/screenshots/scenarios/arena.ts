import type { ArenaId } from '@/domain/records';

import { startTouch } from '../../../e2e/support/touch';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { advanceScene, installClock, pauseClock, tapAndAdvance } from '../steppedClock';

const QUERY = { sample: true, screen: 'Arena', profile: 'Mia' } as const;
const GO_LABEL = matchLabel(({ arena }) => arena.go);

function createRunScenario(arena: ArenaId, robot: string): Scenario {
  return {
    name: arena,
    query: { ...QUERY, robot, arena },
    hasMotion: true,
    preparePage: installClock,
    async runSteps(page) {
      await pauseClock(page);
      await tapAndAdvance(page, GO_LABEL, 6000);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'flat',
    query: { ...QUERY, robot: 'Dash', arena: 'flat' },
    preparePage: installClock,
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      await advanceScene(page, 0);
      await captureFrame('ready');
      await (await startTouch(page, page.getByRole('button', { name: GO_LABEL }))).release();
      await captureFrame('countdown');
      await advanceScene(page, 11_000);
    },
  },
  createRunScenario('stairs', 'Boing'),
  createRunScenario('gap', 'Clanky'),
  createRunScenario('ramp', 'Rumble'),
  createRunScenario('sky', 'Flappy'),
];
