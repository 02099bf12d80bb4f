import type { Point } from '@/domain/shapes';
import { SPARKLE_PATH } from '@/rendering/dance/particles';
import { computeNoise } from '@/rendering/landscape/curves';

import { HORIZON_Y, type DanceLayout } from './danceLayout';
import { getLightRole, type DancePalette, type DanceShape, type LightRole } from './danceTheme';
import type { Light } from './lightGroups';
import { listIntegers } from './listIntegers';
import { addReflection, oscillateShapes, translateShapes } from './shapeGroups';

/** From the edge of the dance space to the center of a speaker. */
export const SPEAKER_INSET_CM = 16;

const BEAM_INSET_CM = 24;
const BALL_RADIUS_CM = 19;
const FACET_COUNT_PER_AXIS = 7;
const SPARKLE_SPACING_CM = 26;

function createSpeakerCone(y: number, radius: number): DanceShape {
  return translateShapes(
    [0, y],
    [
      oscillateShapes({ rate: 1, scale: [0.09, 0.09] }, [
        {
          type: 'circle',
          center: [0, 0],
          radius,
          fill: 'tile',
          stroke: 'light1',
          strokeWidth: 1.8,
        },
        { type: 'circle', center: [0, 0], radius: 0.4 * radius, fill: 'metal', shade: [1, -1] },
      ]),
    ],
  );
}

export function createSpeakers({ space }: DanceLayout): DanceShape[] {
  return addReflection([
    translateShapes(
      [space.radiusCm - SPEAKER_INSET_CM, HORIZON_Y + 6],
      [
        oscillateShapes({ rate: 1, scale: [0.02, -0.025] }, [
          {
            type: 'rect',
            box: [-14, -46, 28, 46],
            radius: 6,
            fill: 'dark',
            stroke: 'tile',
            strokeWidth: 1.6,
          },
          createSpeakerCone(-35, 5),
          createSpeakerCone(-14.5, 9),
        ]),
      ],
    ),
  ]);
}

/** `side` is -1 for the beam from the upper left and 1 for that from the upper right. */
function createBeam(
  { space, visibleBounds }: DanceLayout,
  side: number,
  fill: LightRole,
): DanceShape {
  const x = side * (space.radiusCm - BEAM_INSET_CM);
  const y = visibleBounds.top - 12;
  const createCone = (radiusCm: number): DanceShape => ({
    type: 'path',
    d: `M-3 0L${-x - radiusCm} ${40 - y}h${2 * radiusCm}L3 0Z`,
    fill,
    opacity: 0.18,
  });
  return translateShapes(
    [x, y],
    [oscillateShapes({ rate: 0.25, rotate: 11 * side }, [createCone(70), createCone(38)])],
  );
}

export function createBeams(layout: DanceLayout): DanceShape[] {
  return [createBeam(layout, -1, 'light3'), createBeam(layout, 1, 'light1')];
}

function createSparkle(center: Point, scale: number, phase: number): DanceShape {
  const sparkle: DanceShape = { type: 'path', d: SPARKLE_PATH, fill: 'white' };
  return {
    type: 'group',
    translate: center,
    scale: [scale, scale],
    shapes: [oscillateShapes({ rate: 0.5, scale: [0.45, 0.45], phase }, [sparkle])],
  };
}

export function createWallSparkles({
  visibleBounds: { left, top, right },
}: DanceLayout): DanceShape[] {
  return listIntegers(0, Math.floor((right - left) / SPARKLE_SPACING_CM)).map((index) => {
    const x = left + (index + 0.5) * SPARKLE_SPACING_CM;
    const y = top * (0.45 + 0.45 * computeNoise(index, 4));
    return createSparkle([x, y], 0.22 + 0.16 * computeNoise(index, 5), 0.25 + index / 2);
  });
}

export function createMirrorBall({ mirrorBallY, visibleBounds }: DanceLayout): DanceShape {
  return translateShapes(
    [0, mirrorBallY],
    [
      oscillateShapes({ rate: 1, scale: [0.07, 0.07] }, [
        {
          type: 'circle',
          center: [0, 0],
          radius: BALL_RADIUS_CM + 6,
          fill: 'white',
          opacity: 0.12,
        },
      ]),
      {
        type: 'path',
        d: `M0 0V${visibleBounds.top - mirrorBallY}`,
        stroke: 'metalShade',
        strokeWidth: 1.8,
      },
      { type: 'rect', box: [-4, -BALL_RADIUS_CM - 3.5, 8, 6], radius: 1.5, fill: 'metalShade' },
      { type: 'circle', center: [0, 0], radius: BALL_RADIUS_CM, fill: 'metal', shade: [4, -4] },
    ],
  );
}

export function createMirrorBallGlints({ mirrorBallY }: DanceLayout): DanceShape[] {
  return [
    createSparkle([12, mirrorBallY - 11], 0.75, 0.25),
    createSparkle([-15, mirrorBallY + 9], 0.45, 0.75),
  ];
}

/** The lit facets move one column to the right on each beat, so the ball appears to turn. */
export function listMirrorBallFacets({ mirrorBallY }: DanceLayout, palette: DancePalette): Light[] {
  const projectCorner = (columnIndex: number, rowIndex: number): Point => {
    const longitudeRad = (Math.PI * columnIndex) / FACET_COUNT_PER_AXIS;
    const polarAngleRad = (Math.PI * rowIndex) / FACET_COUNT_PER_AXIS;
    return [
      -BALL_RADIUS_CM * Math.sin(polarAngleRad) * Math.cos(longitudeRad),
      mirrorBallY - BALL_RADIUS_CM * Math.cos(polarAngleRad),
    ];
  };
  const indices = listIntegers(0, FACET_COUNT_PER_AXIS - 1);
  return indices.flatMap((rowIndex) =>
    indices.map((columnIndex) => ({
      corners: [
        projectCorner(columnIndex, rowIndex),
        projectCorner(columnIndex + 1, rowIndex),
        projectCorner(columnIndex + 1, rowIndex + 1),
        projectCorner(columnIndex, rowIndex + 1),
      ],
      color: columnIndex >= rowIndex ? palette.white : palette[getLightRole(rowIndex % 2)],
      beat: columnIndex + 2 * rowIndex,
    })),
  );
}
