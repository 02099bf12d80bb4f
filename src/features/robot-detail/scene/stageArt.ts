import type { SkCanvas } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { getColorScheme } from '@/domain/colorSchemes';
import type { Posture } from '@/domain/poses/posture';
import type { Robot } from '@/domain/records';
import type { Shape } from '@/domain/shapes';
import type { ViewTransform } from '@/rendering/bounds';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Drawing } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import type { Graphics } from '@/rendering/graphics';
import { mixColors } from '@/rendering/mixColors';
import { recordPedestal } from '@/rendering/showroom/recordPedestal';
import {
  drawStandingRobot,
  recordStandingRobot,
  type StandingRobot,
} from '@/rendering/showroom/standingRobot';

import { LOW_PEDESTAL_SIZE, ROBOT_SPACE } from './stageLayout';

type StageArt = {
  rays: Drawing;
  pedestal: Drawing;
  robot: StandingRobot;
};

const RAY_COUNT = 12;
const RAY_TURNS_PER_S = 0.006;

/** Wedges of 15 degrees that reach past the corners of every window. */
const RAY_SHAPES: Shape<'surface'>[] = [
  {
    type: 'group',
    translate: [0, -ROBOT_SPACE.heightCm / 2],
    animation: { type: 'spin', driver: 'time', rate: RAY_TURNS_PER_S },
    shapes: [
      ...Array.from({ length: RAY_COUNT }, (_, index): Shape<'surface'> => ({
        type: 'group',
        rotate: (360 * index) / RAY_COUNT,
        shapes: [{ type: 'path', d: 'M0 0L-118 -900H118Z', fill: 'surface', opacity: 0.4 }],
      })),
      { type: 'circle', center: [0, 0], radius: 84, fill: 'surface', opacity: 0.25 },
      { type: 'circle', center: [0, 0], radius: 62, fill: 'surface', opacity: 0.3 },
    ],
  },
];

export function recordStageArt(
  graphics: Graphics,
  robot: Pick<Robot, 'parts' | 'colorScheme'>,
): StageArt {
  const { primary, primaryShade } = getColorScheme(robot.colorScheme);
  const { surface } = CHILD_COLORS;
  const standingRobot = recordStandingRobot(graphics, robot, ROBOT_SPACE, 'day');
  return {
    rays: recordDrawing(graphics, RAY_SHAPES, { surface }),
    pedestal: recordPedestal(graphics, LOW_PEDESTAL_SIZE, {
      pedestalTop: surface,
      pedestalRim: primaryShade,
      pedestalSide: mixColors(surface, primary, 0.04),
      pedestalShade: mixColors(surface, primary, 0.16),
      shadow: primaryShade,
    }),
    robot: standingRobot,
  };
}

type StageFrame = { view: ViewTransform; timeS: number; addedPosture: Posture };

export function drawStage(canvas: SkCanvas, art: StageArt, frame: StageFrame): void {
  'worklet';
  const { view, timeS, addedPosture } = frame;
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  renderDrawing(canvas, art.rays, { ...STATIC_ART_STATE, time: timeS });
  renderDrawing(canvas, art.pedestal, STATIC_ART_STATE);
  drawStandingRobot(canvas, art.robot, timeS, addedPosture);
  canvas.restore();
}
