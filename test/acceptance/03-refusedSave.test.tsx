import { screen } from '@testing-library/react-native';

import { CHILD_COLORS } from '@/design-system';

import { renderBuilder, tapTile } from '../features/builder/renderBuilder';
import { advanceAnimations, createSquareBounds, readColors } from '../features/builder/scenePixels';
import { getSocketPoint } from '../features/builder/touchActions';
import { pressButton } from '../support/userActions';

const SAMPLE_COUNT = 8;
const SAMPLE_INTERVAL_MS = 100;

jest.useFakeTimers();

/** The halo is translucent coral, whereas everything else in the empty torso is white or brown. */
function isHaloColor(color: string): boolean {
  const red = parseInt(color.slice(1, 3), 16);
  const green = parseInt(color.slice(3, 5), 16);
  return red > 250 && green < 220;
}

function readTorsoSocketColors(): string[] {
  return readColors('workshop', createSquareBounds(getSocketPoint('Body'), 42));
}

describe('check 3: saving a robot that has only a head', () => {
  test('is refused', async () => {
    const { listSavedRobots, services } = await renderBuilder();
    await tapTile('Heads', 'Telly');

    await pressButton('Save');

    expect(listSavedRobots()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Body: needs a part' })).toBeOnTheScreen();
    expect(services.audioPlayback.state.playedEffectIds.at(-1)).toBe('refused');
  });

  test('makes the torso socket pulse', async () => {
    await renderBuilder();
    await tapTile('Heads', 'Telly');

    await pressButton('Save');

    const haloAreasPx: number[] = [];
    for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
      await advanceAnimations(SAMPLE_INTERVAL_MS);
      haloAreasPx.push(readTorsoSocketColors().filter(isHaloColor).length);
    }
    expect(readTorsoSocketColors()).toContain(CHILD_COLORS.danger);
    expect(Math.min(...haloAreasPx)).toBeGreaterThan(500);
    expect(Math.max(...haloAreasPx)).toBeGreaterThan(2 * Math.min(...haloAreasPx));
  });
});
