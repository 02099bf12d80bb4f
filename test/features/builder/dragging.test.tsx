import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { addPoints, interpolatePoint } from '@/features/builder/scene/geometry';

import { startCommitCounter } from '../../support/commitCounter';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { pressButton } from '../../support/userActions';
import { renderBuilderOnly, tapTile } from './renderBuilder';
import { advanceAnimations, createSquareBounds, getDrawFunction, readColors } from './scenePixels';
import {
  dragInScene,
  dragTile,
  getSocketPoint,
  startSceneTouch,
  startTileDrag,
  TRAY_POINT,
  WALL_POINT,
} from './touchActions';

const { walker } = SAMPLE_BUILDS;

jest.useFakeTimers();

describe('a drag from the tray', () => {
  test('places a part that is dropped near its socket', async () => {
    const { getPartIds } = await renderBuilderOnly();

    await dragTile('torso-boiler', addPoints(getSocketPoint('Body'), [45, 45]));

    expect(getPartIds()).toEqual({ torso: 'torso-boiler' });
  });

  test('chooses the nearer of two matching sockets', async () => {
    const { getPartIds } = await renderBuilderOnly();
    await pressButton('Arms', 'tab');

    await dragTile('arm-claw', getSocketPoint('Left arm'));

    expect(getPartIds()).toEqual({ armL: 'arm-claw' });
  });

  test('replaces the part in a filled socket', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: walker });

    await dragTile('head-cat', getSocketPoint('Head'));

    expect(getPartIds().head).toBe('head-cat');
  });

  test('changes nothing when it ends on a socket that does not match', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });

    await dragTile('head-cat', getSocketPoint('Legs'));

    expect(getDesign().parts).toEqual(walker);
  });

  test('changes nothing when the system cancels it over the socket', async () => {
    const { getPartIds } = await renderBuilderOnly();
    const drag = await startTileDrag('torso-boiler');
    await drag.moveTo(getSocketPoint('Body'));

    await drag.cancel();

    expect(getPartIds()).toEqual({});
  });

  test('counts as a tap when the finger only slides a little', async () => {
    const { getPartIds } = await renderBuilderOnly();

    await dragTile('torso-boiler', addPoints(TRAY_POINT, [3, -9]));

    expect(getPartIds()).toEqual({ torso: 'torso-boiler' });
  });

  test('plays one sound on pickup and one on attachment', async () => {
    const { services } = await renderBuilderOnly();

    await dragTile('torso-boiler', getSocketPoint('Body'));

    expect(services.audioPlayback.state.playedEffectIds).toEqual(['pickUp', 'snap']);
  });
});

describe('a drag of a placed part', () => {
  test('removes a part that is dropped away from its socket', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });

    await dragInScene(getSocketPoint('Body'), WALL_POINT);

    expect(getDesign().parts).toEqual(walker.filter(({ slot }) => slot !== 'torso'));
  });

  test('moves an arm to the other socket', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: walker });

    await dragInScene(getSocketPoint('Right arm'), getSocketPoint('Left arm'));

    expect([getPartIds().armL, getPartIds().armR]).toEqual(['arm-magnet', undefined]);
  });

  test('keeps a part that is dropped near its own socket', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });

    await dragInScene(getSocketPoint('Head'), addPoints(getSocketPoint('Head'), [40, 0]));

    expect(getDesign().parts).toEqual(walker);
  });

  test('changes nothing when the system cancels it', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });
    const touch = await startSceneTouch(getSocketPoint('Head'));
    await touch.moveTo(WALL_POINT);

    await touch.cancel();

    expect(getDesign().parts).toEqual(walker);
  });
});

describe('a second finger', () => {
  test('that rests on the robot does not block a drag', async () => {
    const { getDesign } = await renderBuilderOnly({ savedParts: walker });
    await startSceneTouch(getSocketPoint('Legs'), 1);

    await dragInScene(getSocketPoint('Head'), WALL_POINT);

    expect(getDesign().parts).toEqual(walker.filter(({ slot }) => slot !== 'head'));
  });

  test('drags another part at the same time', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: walker });
    const drag = await startTileDrag('head-cat');
    await drag.moveTo(getSocketPoint('Head'));

    await dragInScene(getSocketPoint('Left arm'), WALL_POINT);
    await drag.release();

    expect([getPartIds().head, getPartIds().armL]).toEqual(['head-cat', undefined]);
  });

  test('keeps the part that it puts in the socket of a dragged part', async () => {
    const { getPartIds } = await renderBuilderOnly({ savedParts: walker });
    const touch = await startSceneTouch(getSocketPoint('Head'));
    await touch.moveTo(WALL_POINT);

    await tapTile('Heads', 'Kitty');
    await touch.release();

    expect(getPartIds().head).toBe('head-cat');
  });

  test('that changes the tab leaves no dragged part on the screen', async () => {
    await renderBuilderOnly();
    const drag = await startTileDrag('torso-boiler');
    await drag.moveTo(getSocketPoint('Body'));

    await pressButton('Legs', 'tab');
    await advanceAnimations(50);

    expect(readColors('detachedParts')).toHaveLength(0);
  });
});

describe('the UI thread', () => {
  test('draws the dragged part over the tray', async () => {
    await renderBuilderOnly();
    const drag = await startTileDrag('torso-boiler');

    await drag.moveTo(addPoints(TRAY_POINT, [0, -20]));

    expect(readColors('detachedParts', createSquareBounds(TRAY_POINT, 40))).not.toHaveLength(0);
  });

  test('moves a part for 60 frames without a React commit', async () => {
    await renderBuilderOnly({ savedParts: walker });
    const headPoint = getSocketPoint('Head');
    await advanceAnimations(500);
    const getCommitCount = startCommitCounter();

    const drag = await startTileDrag('head-cat');
    for (let frameIndex = 1; frameIndex <= 60; frameIndex++) {
      await drag.moveTo(interpolatePoint(TRAY_POINT, headPoint, frameIndex / 60));
      await advanceAnimations(17);
    }

    expect(getCommitCount()).toBe(0);
  });

  test.each(['workshop', 'drag-head-cat'])(
    'can run the callbacks of gesture %s',
    async (testId) => {
      await renderBuilderOnly({ savedParts: walker });

      expect(findWorkletViolations(getByGestureTestId(testId).handlers)).toEqual([]);
    },
  );

  test.each(['workshop', 'detachedParts'] as const)('can draw the %s layer', async (layerName) => {
    await renderBuilderOnly({ savedParts: walker });

    await tapTile('Heads', 'Kitty');

    expect(findWorkletViolations(getDrawFunction(layerName))).toEqual([]);
  });
});
