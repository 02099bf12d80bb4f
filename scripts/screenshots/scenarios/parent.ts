import type { Page } from '@playwright/test';

import { MAX_GATE_FAILURES } from '@/domain/gateLock';

import { failParentGate, findGateCard } from '../../../e2e/support/parentGate';
import { startTouch } from '../../../e2e/support/touch';
import type { Scenario } from '../Scenario';
import { installClock, pauseClock } from '../steppedClock';
import { tapLabel } from '../tapLabel';

async function openGate(page: Page, failureCount = 0) {
  await tapLabel(page, ({ profiles }) => profiles.picker.parentArea);
  for (let failureIndex = 0; failureIndex < failureCount; failureIndex += 1) {
    await failParentGate(page);
  }
}

export const SCENARIOS: Scenario[] = [
  { name: 'gate-open', query: { sample: true }, runSteps: (page) => openGate(page) },
  {
    name: 'gate-hold',
    query: { sample: true },
    preparePage: installClock,
    runSteps: async (page) => {
      await openGate(page);
      const card = await findGateCard(page, true);
      await card.tap({ trial: true });
      await pauseClock(page);
      await startTouch(page, card);
    },
  },
  {
    name: 'gate-failure',
    query: { sample: true },
    runSteps: (page) => openGate(page, MAX_GATE_FAILURES - 1),
  },
  {
    name: 'gate-locked',
    query: { sample: true },
    runSteps: (page) => openGate(page, MAX_GATE_FAILURES),
  },
  { name: 'area', query: { sample: true, screen: 'ParentArea' } },
  { name: 'privacy', query: { sample: true, screen: 'PrivacyNotice' } },
];
