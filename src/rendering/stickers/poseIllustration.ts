import type { Illustration, PropLayer, RobotLayer } from '@/domain/illustrations';
import type { Robot, StickerPose } from '@/domain/records';
import { buildSkeleton, convertAngle } from '@/domain/skeleton';
import type { PlacementSlot } from '@/domain/slots';

import type { Bounds } from '../bounds';
import type { Graphics } from '../graphics';
import { computeRotatedPose } from '../illustrations/drawIllustration';
import { recordRobotArt, type RobotArt } from '../robot/robotArt';
import { computeArtBounds } from '../robot/robotBounds';

// A pose also tilts the whole robot and adds motion lines, so it differs for a body without limbs.

type Gesture = Pick<RobotLayer, 'posture' | 'expression' | 'rotate'>;

const STAND_GESTURE: Gesture = { posture: {}, expression: { gazeX: 0 }, rotate: 0 };

const RIGHT_WAVE_GESTURE: Gesture = {
  posture: {
    torsoLean: -0.07,
    headTilt: -0.12,
    rightArmRaise: 1.35,
    rightArmBend: 1.1,
    wingLift: 0.15,
    sway: -0.1,
  },
  expression: { gazeX: 0.8 },
  rotate: -4,
};

const LEFT_WAVE_GESTURE: Gesture = {
  posture: {
    torsoLean: 0.07,
    headTilt: 0.12,
    leftArmRaise: 1.35,
    leftArmBend: 1.1,
    wingLift: 0.15,
    sway: 0.1,
  },
  expression: { gazeX: -0.8 },
  rotate: 4,
};

const JUMP_GESTURE: Gesture = {
  posture: {
    headTilt: 0.08,
    leftArmRaise: 1.45,
    leftArmBend: 0.8,
    rightArmRaise: 1.45,
    rightArmBend: 0.8,
    leftLegLift: 0.3,
    rightLegLift: 1,
    wingLift: 0.4,
    sway: -0.15,
  },
  expression: { gazeX: 0.5, gazeY: -0.9 },
  rotate: 10,
};

const IDENTITY_PLACEMENT: Omit<PropLayer, 'prop' | 'colorScheme'> = {
  translate: [0, 0],
  rotate: 0,
  scale: 1,
  mirrored: false,
};

/** The first filled slot waves. */
const WAVING_SLOTS = ['armR', 'armL', 'head'] as const;
const WAVE_LINES_TILT_DEG = 25;
/** From the top of the waving part down to the center of its motion lines. */
const WAVE_LINES_OFFSET_CM = 8;

function findWavingSlot({ bodies }: RobotArt): PlacementSlot {
  return WAVING_SLOTS.find((slot) => bodies.some((body) => body.slot === slot)) ?? 'torso';
}

/** Returns the bounds of the posed robot, or of its part in `slot`. */
function measureLayer({ rig, bodies }: RobotArt, layer: RobotLayer, slot?: PlacementSlot): Bounds {
  const pose = computeRotatedPose(rig, layer.posture, convertAngle(layer.rotate, false));
  return computeArtBounds(slot ? bodies.filter((body) => body.slot === slot) : bodies, pose);
}

export function createPoseIllustration(
  graphics: Graphics,
  { parts, colorScheme }: Pick<Robot, 'parts' | 'colorScheme'>,
  pose: StickerPose,
): Illustration {
  const art = recordRobotArt(graphics, buildSkeleton(parts), colorScheme);
  const baseLayer = { ...IDENTITY_PLACEMENT, colorScheme };
  const createRobotLayer = (gesture: Gesture): RobotLayer => ({
    ...baseLayer,
    ...gesture,
    parts: [...parts],
    attachments: [],
  });

  switch (pose) {
    case 'stand':
      return [createRobotLayer(STAND_GESTURE)];
    case 'wave': {
      const slot = findWavingSlot(art);
      const isLeft = slot === 'armL';
      const robotLayer = createRobotLayer(isLeft ? LEFT_WAVE_GESTURE : RIGHT_WAVE_GESTURE);
      const { left, top, right } = measureLayer(art, robotLayer, slot);
      const linesLayer: PropLayer = {
        ...baseLayer,
        prop: 'waveLines',
        translate: [isLeft ? left : right, top + WAVE_LINES_OFFSET_CM],
        rotate: isLeft ? WAVE_LINES_TILT_DEG : -WAVE_LINES_TILT_DEG,
        mirrored: isLeft,
      };
      return [robotLayer, linesLayer];
    }
    case 'jump': {
      const robotLayer = createRobotLayer(JUMP_GESTURE);
      const { bottom } = measureLayer(art, robotLayer);
      return [{ ...baseLayer, prop: 'jumpLines', translate: [0, bottom] }, robotLayer];
    }
  }
}
