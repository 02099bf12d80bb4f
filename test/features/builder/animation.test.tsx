import { screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { FLIGHT_DURATION_MS } from '@/features/builder/scene/drawDetachedParts';

import { pressButton } from '../../support/userActions';
import { renderBuilderOnly, tapTile } from './renderBuilder';
import { advanceAnimations, createSquareBounds, readColors } from './scenePixels';
import { getSocketPoint, startTileDrag, WALL_POINT } from './touchActions';

const { walker, flyer } = SAMPLE_BUILDS;
const LIT_SOCKET_COLOR = '#14996B';
const TRAY_BOUNDS = { left: 0, top: 600, right: 390, bottom: 844 };

jest.useFakeTimers();
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function readSocketColors(socketName: string): string[] {
  return readColors('workshop', createSquareBounds(getSocketPoint(socketName), 20));
}

test('lights only the sockets that match the dragged part', async () => {
  await renderBuilderOnly();
  await pressButton('Arms', 'tab');

  const drag = await startTileDrag('arm-claw');
  await drag.moveTo(WALL_POINT);

  const litSockets = ['Head', 'Body', 'Left arm', 'Right arm', 'Legs'].filter((socketName) =>
    readSocketColors(socketName).includes(LIT_SOCKET_COLOR),
  );
  expect(litSockets).toEqual(['Left arm', 'Right arm']);
});

test('flies a replaced part to the tray', async () => {
  await renderBuilderOnly({ savedParts: walker });

  await tapTile('Heads', 'Kitty');
  await advanceAnimations(0.9 * FLIGHT_DURATION_MS);

  expect(readColors('detachedParts', TRAY_BOUNDS)).not.toHaveLength(0);
});

test('draws nothing above the screen after a flight', async () => {
  await renderBuilderOnly({ savedParts: walker });

  await tapTile('Heads', 'Kitty');
  await advanceAnimations(1.1 * FLIGHT_DURATION_MS);

  expect(readColors('detachedParts')).toHaveLength(0);
});

test.each([
  { behavior: 'moves', isMotionReduced: false },
  { behavior: 'stands still under Reduce Motion', isMotionReduced: true },
])('the idle robot $behavior', async ({ isMotionReduced }) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderBuilderOnly({ savedParts: walker });
  const initialColors = readSocketColors('Head');

  await advanceAnimations(600);

  expect(readSocketColors('Head').join() === initialColors.join()).toBe(isMotionReduced);
});

test.each([
  { side: 'weight', savedParts: walker, label: /nothing lifts/, expectedAngle: /^-\d/ },
  { side: 'lift', savedParts: flyer, label: /enough lift to fly/, expectedAngle: /^[1-9]/ },
])(
  'the thrust-to-weight indicator tilts to $side',
  async ({ savedParts, label, expectedAngle }) => {
    await renderBuilderOnly({ savedParts });

    expect(screen.getByRole('img', { name: label })).toBeOnTheScreen();
    expect(getAnimatedStyle(screen.getByTestId('balance-beam'))).toMatchObject({
      transform: [{ rotate: expect.stringMatching(expectedAngle) }],
    });
  },
);
