import { getColorScheme } from '@/domain/colorSchemes';
import { illustrationSchema } from '@/domain/illustrations';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform } from '@/domain/poses/pose';
import { buildRig } from '@/domain/poses/rig';
import { resolveShapes } from '@/domain/resolveShapes';
import type { Shape } from '@/domain/shapes';
import { buildSkeleton } from '@/domain/skeleton';
import { createPlacements } from '@/domain/slots';

import { PICTURES } from '../../server/pages/pictures';
import { estimateBounds } from '../../server/pages/svg/estimateBounds';
import { resolveIllustration } from '../../server/pages/svg/resolvePictures';

const RECTANGLE: Shape = { type: 'rect', box: [1, 2, 10, 20] };

test.each<[string, Shape, number[]]>([
  ['an ellipse', { type: 'ellipse', center: [10, 20], radii: [4, 2] }, [6, 14, 18, 22]],
  ['relative commands', { type: 'path', d: 'm1 1 2 2h3v-5zl-4.5.5' }, [-3.5, 6, -2, 3]],
  ['a counterclockwise arc', { type: 'path', d: 'M0 0a5 5 0 0 0 10 0' }, [0, 10, 0, 5]],
  ['a stroke', { type: 'path', d: 'M0 0H8', stroke: 'dark', strokeWidth: 2 }, [-1, 9, -1, 1]],
  ['a rotated group', { type: 'group', shapes: [RECTANGLE], rotate: 90 }, [-22, -2, 1, 11]],
  ['a clipped group', { type: 'group', shapes: [], clip: RECTANGLE }, [1, 11, 2, 22]],
])('estimates the bounds of %s', (_description, shape, expectedBounds) => {
  const { x, y } = estimateBounds(resolveShapes([shape], getColorScheme(0)));

  expect([x.min, x.max, y.min, y.max]).toEqual(
    expectedBounds.map((bound) => expect.closeTo(bound)),
  );
});

test('renders every picture with a path and finite coordinates', () => {
  const pictures = PICTURES.map(({ id, renderPicture }) => ({ id, svg: renderPicture() }));

  const invalidPictures = pictures.filter(
    ({ svg }) => !svg.includes('<path') || /NaN|Infinity|undefined/.test(svg),
  );
  expect(invalidPictures.map(({ id }) => id)).toEqual([]);
});

test('attaches a held prop to the posed body', () => {
  const parts = { torso: 'torso-egg', armR: 'arm-claw' };
  const posture = { rightArmRaise: 2 };
  const attachment = { prop: 'trophy', colorScheme: 'tomato', slot: 'armR', body: 'forearm' };
  const layer = { colorScheme: 'tomato', parts, posture, attachments: [attachment] };
  const skeleton = buildSkeleton(createPlacements(parts));
  const bodyIndex = skeleton.bodies.findIndex((body) => body.definition.name === attachment.body);
  const { x, y } = getBodyTransform(computePose(buildRig(skeleton), posture), bodyIndex);

  const [robot] = resolveIllustration(illustrationSchema.parse([layer]));

  // The prop's group follows those of the bodies.
  expect(robot).toHaveProperty(
    ['shapes', skeleton.bodies.length, 'translate'],
    [100 * x, -100 * y],
  );
});
