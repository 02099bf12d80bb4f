// Usage: npm run inspect:part -- <partId>...
// Writes one row of views for each part.
import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { DEGREES_PER_RADIAN } from '@/domain/math';
import { getPart } from '@/domain/partCatalog';
import type { PartDef } from '@/domain/partDef';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Posture } from '@/domain/poses/posture';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildPartSkeleton, buildSkeleton, type Skeleton } from '@/domain/skeleton';
import { MATCHING_SLOTS, type PartPlacement } from '@/domain/slots';
import { fitBounds } from '@/rendering/bounds';
import { STATIC_ART_STATE, type ArtState } from '@/rendering/drawing/artState';
import type { Lighting } from '@/rendering/drawing/drawing';
import { createStrokePaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

const CELL_SIZE_PX = 300;
const FRAME = { left: 16, top: 16, right: CELL_SIZE_PX - 16, bottom: CELL_SIZE_PX - 16 };
const NIGHT_COLOR = '#33285C';
const COLLIDER_COLOR = '#0050FF';
const COLLIDER_STROKE_WIDTH_M = 0.005;

const ACTIVE_POSTURE: Posture = {
  headTilt: 0.15,
  leftArmRaise: 0.7,
  rightArmRaise: 1,
  rightArmBend: 0.9,
  crouch: 0.4,
  rightLegLift: 0.6,
  wingLift: 0.3,
  sway: 0.15,
  waveAmplitude: 0.15,
};
const ACTIVE_ART_STATE: ArtState = {
  ...STATIC_ART_STATE,
  time: 0.37,
  travel: 0.13,
  wind: 0.41,
  motor: 0.23,
  thrustLevel: 1,
  eyeOpenness: 0.3,
};

type PartView = {
  label: string;
  skeleton: Skeleton;
  isActive?: boolean;
  hasColliders?: boolean;
  lighting?: Lighting;
};

function buildSkeletonWithPart(build: readonly PartPlacement[], part: PartDef): Skeleton {
  const slots = MATCHING_SLOTS[part.slot];
  return buildSkeleton([
    ...build.filter(({ slot }) => !slots.includes(slot)),
    ...slots.map((slot) => ({ partId: part.id, slot, flipped: false })),
  ]);
}

function listViews(part: PartDef): PartView[] {
  const { walker, tracked, tentacled } = SAMPLE_BUILDS;
  return [
    { label: part.id, skeleton: buildPartSkeleton(part) },
    { label: 'colliders', skeleton: buildPartSkeleton(part), hasColliders: true },
    { label: 'mounted', skeleton: buildSkeletonWithPart(walker, part) },
    { label: 'active', skeleton: buildSkeletonWithPart(tracked, part), isActive: true },
    { label: 'night', skeleton: buildSkeletonWithPart(tentacled, part), lighting: 'night' },
  ];
}

function drawColliders(graphics: Graphics, canvas: SkCanvas, skeleton: Skeleton, pose: Pose): void {
  const paint = createStrokePaint(graphics, COLLIDER_COLOR, COLLIDER_STROKE_WIDTH_M);
  canvas.scale(CENTIMETERS_PER_METER, -CENTIMETERS_PER_METER);
  skeleton.bodies.forEach(({ colliders }, bodyIndex) => {
    const { x, y, angle } = getBodyTransform(pose, bodyIndex);
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(angle * DEGREES_PER_RADIAN, 0, 0);
    for (const collider of colliders) {
      if (collider.type === 'circle') {
        canvas.drawCircle(collider.center.x, collider.center.y, collider.radius, paint);
      } else {
        canvas.drawPath(graphics.Skia.Path.Polygon(collider.vertices, true), paint);
      }
    }
    canvas.restore();
  });
}

function createCell(graphics: Graphics, view: PartView, colorScheme: number): GridCell {
  const { label, skeleton, isActive, hasColliders, lighting } = view;
  const art = recordRobotArt(graphics, skeleton, colorScheme, lighting);
  const pose = computePose(art.rig, isActive ? ACTIVE_POSTURE : {});
  const { x, y, scale } = fitBounds(computeArtBounds(art.bodies, pose), FRAME);
  const drawContent = (canvas: SkCanvas) => {
    if (lighting === 'night') {
      canvas.drawColor(graphics.Skia.Color(NIGHT_COLOR));
    }
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    drawRobot(canvas, art, pose, isActive ? ACTIVE_ART_STATE : STATIC_ART_STATE);
    if (hasColliders) {
      drawColliders(graphics, canvas, skeleton, pose);
    }
  };
  return { label, drawContent };
}

async function main(): Promise<void> {
  const partIds = process.argv.slice(2);
  if (partIds.length === 0) {
    throw new Error('expected at least one partId argument');
  }
  const graphics = await loadHeadlessGraphics();
  const cells = partIds
    .flatMap((partId) => listViews(getPart(partId)))
    .map((view, index) => createCell(graphics, view, index % COLOR_SCHEMES.length));
  writeGridImage(graphics, `screenshots/parts/${partIds[0]}.png`, cells, {
    columnCount: cells.length / partIds.length,
    cellWidthPx: CELL_SIZE_PX,
    cellHeightPx: CELL_SIZE_PX,
  });
}

void main();
