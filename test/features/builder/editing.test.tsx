import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { canSaveRobot } from '@/domain/robotRules';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { createTestPlacement } from '../../support/recordFactories';
import { pressButton } from '../../support/userActions';
import { renderBuilderOnly, tapTile } from './renderBuilder';
import { getSocketPoint, tapScene, WALL_POINT } from './touchActions';

const { walker, wheeled } = SAMPLE_BUILDS;

jest.useFakeTimers();

describe('tapping a tile', () => {
  test('places its part', async () => {
    const { getPartIds } = await renderBuilderOnly();

    await tapTile('Heads', 'Telly');

    expect(getPartIds()).toEqual({ head: 'head-screen' });
  });

  test('plays a sound and a haptic', async () => {
    const { services } = await renderBuilderOnly();

    await tapTile('Heads', 'Telly');

    expect(services.audioPlayback.state.playedEffectIds).toEqual(['snap']);
    expect(services.haptics.playedPatterns).toEqual(['impact']);
  });

  test('fills both arm sockets and then replaces the older arm', async () => {
    const { getPartIds } = await renderBuilderOnly();

    await tapTile('Arms', 'Pincher');
    await tapTile('Arms', 'Floaty pup');
    await tapTile('Arms', 'Snip snap');

    expect(getPartIds()).toEqual({ armR: 'arm-crab', armL: 'arm-balloon' });
  });

  test('offers to remove a placed part that the torso hides', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: wheeled });

    await tapTile('Backs', 'Rocket');
    await pressButton('Remove Rocket');

    expect(getPartIds()).not.toHaveProperty('back');
  });
});

describe('tapping the workshop', () => {
  test('on a part offers to flip it', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });

    await tapScene(getSocketPoint('Legs'));
    await pressButton('Flip Plodders');

    expect(getDesign().parts).toContainEqual({
      partId: 'legs-piston',
      slot: 'legs',
      flipped: true,
    });
  });

  test('on the wall closes the menu', async () => {
    await renderBuilderOnly({ savedParts: walker });
    await tapScene(getSocketPoint('Head'));
    const flipButton = screen.getByRole('button', { name: 'Flip Telly' });

    await tapScene(WALL_POINT);

    expect(flipButton).not.toBeOnTheScreen();
  });

  test('on an empty socket opens its tab', async () => {
    await renderBuilderOnly();

    await tapScene(getSocketPoint('Left arm'));

    expect(screen.getByRole('tab', { name: 'Arms' })).toBeSelected();
  });
});

describe('undo', () => {
  test('is disabled until the first edit', async () => {
    await renderBuilderOnly();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('reverts only the latest edit', async () => {
    const { getPartIds } = await renderBuilderOnly();
    await tapTile('Heads', 'Telly');
    await tapTile('Heads', 'Kitty');

    await pressButton('Undo');

    expect(getPartIds()).toEqual({ head: 'head-screen' });
  });

  test('skips an action that changed nothing', async () => {
    const { getDesign } = await renderBuilderOnly();
    await pressButton('Colours');
    await pressButton('Grape purple', 'radio');
    await pressButton('Grape purple', 'radio');

    await pressButton('Undo');

    expect(getDesign().colorScheme).toBe(0);
  });

  test('restores the build that a random robot replaced', async () => {
    const { getPartIds } = await renderBuilderOnly();
    await tapTile('Heads', 'Telly');
    await pressButton('Surprise robot');

    await pressButton('Undo');

    expect(getPartIds()).toEqual({ head: 'head-screen' });
  });
});

describe('the random robot', () => {
  test('can be saved', async () => {
    const { getDesign } = await renderBuilderOnly();

    await pressButton('Surprise robot');

    expect(canSaveRobot(getDesign().parts)).toBe(true);
  });

  test('is not offered for a saved robot', async () => {
    await renderBuilderOnly({ savedParts: walker });

    expect(screen.queryByRole('button', { name: 'Surprise robot' })).toBeNull();
  });
});

describe('an unknown part', () => {
  const unknownPlacement = createTestPlacement('back', 'back-from-a-newer-version');

  test('survives the saved edit of another slot', async () => {
    const { listSavedRobots } = await renderBuilderOnly({
      savedParts: [...walker, unknownPlacement],
    });

    await tapTile('Heads', 'Kitty');
    await pressButton('Save');

    expect(listSavedRobots()[0]?.parts).toEqual(
      expect.arrayContaining([unknownPlacement, createTestPlacement('head', 'head-cat')]),
    );
  });

  test('is replaced by a part in its slot', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: [...walker, unknownPlacement] });

    await tapTile('Backs', 'Rocket');

    expect(getPartIds().back).toBe('back-rocket');
  });
});

describe('a screen reader', () => {
  test.each(['accessibilityTap', 'accessibilityAction'])(
    'flips a part after %s',
    async (eventName) => {
      await renderBuilderOnly({ savedParts: walker });

      await fireEventAsync(screen.getByRole('button', { name: 'Head: Telly' }), eventName);
      await pressButton('Flip Telly');

      expect(screen.getByRole('button', { name: 'Head: Telly, flipped' })).toBeSelected();
    },
  );

  test('announces which part was added', async () => {
    await renderBuilderOnly();

    await tapTile('Heads', 'Kitty');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added: Kitty');
  });
});
