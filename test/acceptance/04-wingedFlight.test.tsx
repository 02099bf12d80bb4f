import { screen } from '@testing-library/react-native';

import { getPart } from '@/domain/partCatalog';
import { createPlacements } from '@/domain/slots';
import { computeThrustToWeight } from '@/domain/thrustToWeight';

import { COUNTDOWN_DURATION_MS, renderArena, RUN_DURATION_MS } from '../support/arena';
import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

test('check 4: wings with thrust above weight earn flew and not tipped in the sky arena', async () => {
  const parts = createPlacements({
    head: 'head-screen',
    torso: 'torso-egg',
    legs: 'legs-piston',
    back: 'back-wings',
  });
  expect(computeThrustToWeight(parts.map(({ partId }) => getPart(partId))).canFly).toBe(true);
  await renderArena({ parts });

  await pressButton('Sky course', 'radio');
  await pressButton('Go!');
  await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

  expect(screen.getByRole('img', { name: 'Flew' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Tipped: not this time' })).toBeOnTheScreen();
});
