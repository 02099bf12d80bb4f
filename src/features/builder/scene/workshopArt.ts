import type { SkPaint } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import type { Shape } from '@/domain/shapes';
import type { Drawing } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import type { Graphics } from '@/rendering/graphics';

import { recordBackdrop } from './recordBackdrop';
import type { WorkshopLayout } from './workshopLayout';

const PALETTE = {
  ...CHILD_COLORS,
  floorShadow: '#DDAE7F',
  turntableTop: '#DADCEC',
  turntableRing: '#E9EAF5',
  turntableSide: '#9A9CBD',
  emptyStroke: '#A58D6B',
  matchingStroke: '#14996B',
};

type Role = keyof typeof PALETTE;

export type MarkerStyle = 'empty' | 'matching' | 'pulsing' | 'hinted';

/** Everything in the workshop except the robot. */
export type WorkshopArt = {
  /** In window points. */
  backdrop: Drawing;
  /** In scene centimeters. */
  turntable: Drawing;
  hoverBeam: Drawing;
  contactShadow: Drawing;
  /** In points, about their own centers. */
  markers: Record<MarkerStyle, { halo: Drawing; socket: Drawing }>;
  sparkles: Drawing[];
  /** Turns a layer into a silhouette in the selection color. */
  selectionPaint: SkPaint;
};

const TURNTABLE_SHAPES: Shape<Role>[] = [
  { type: 'ellipse', center: [0, 13], radii: [68, 8.5], fill: 'floorShadow' },
  { type: 'path', d: 'M-62 0V8A62 8.5 0 0 0 62 8V0Z', fill: 'turntableSide' },
  { type: 'ellipse', center: [0, 0], radii: [62, 8.5], fill: 'turntableTop' },
  { type: 'ellipse', center: [0, -0.3], radii: [52, 6], stroke: 'turntableRing', strokeWidth: 1 },
  ...[-54, -31, 0, 31, 54].map((x): Shape<Role> => {
    // The lamps follow the ellipse of the rim.
    const y = 4 + 8.5 * Math.sqrt(1 - (x / 62) ** 2);
    return { type: 'circle', center: [x, y], radius: 1.6, fill: 'selected' };
  }),
];

const HOVER_BEAM_SHAPES: Shape<Role>[] = [
  { type: 'path', d: 'M-30 0L-19 -50H19L30 0A30 4 0 0 1 -30 0Z', fill: 'info', opacity: 0.16 },
  { type: 'ellipse', center: [0, 0], radii: [30, 4], fill: 'infoSoft' },
  {
    type: 'group',
    clip: { type: 'rect', box: [-30, -48, 60, 48] },
    animation: { type: 'scroll', driver: 'time', rate: 0.3, translate: [0, -48] },
    shapes: [0, 48].flatMap((y): Shape<Role>[] => [
      { type: 'circle', center: [-16, y - 8], radius: 1.8, fill: 'info', opacity: 0.5 },
      { type: 'circle', center: [15, y - 19], radius: 2.2, fill: 'info', opacity: 0.5 },
      { type: 'circle', center: [-12, y - 30], radius: 1.3, fill: 'info', opacity: 0.5 },
      { type: 'circle', center: [11, y - 42], radius: 1.4, fill: 'info', opacity: 0.5 },
    ]),
  },
];

const CONTACT_SHADOW_SHAPES: Shape<Role>[] = [
  { type: 'ellipse', center: [0, 0], radii: [36, 4.2], fill: 'text', opacity: 0.14 },
];

const SPARKLE_PATH = 'M0 -15Q3 -3 15 0Q3 3 0 15Q-3 3 -15 0Q-3 -3 0 -15Z';
const SPARKLE_COLORS: Role[] = ['selected', 'info', 'selected', 'success', 'primary'];

function listSocketShapes(stroke: Role): Shape<Role>[] {
  return [
    { type: 'circle', center: [0, 0], radius: 15, fill: 'surface', opacity: 0.9 },
    // Eight dashes span the circumference exactly.
    { type: 'circle', center: [0, 0], radius: 15, stroke, strokeWidth: 3, dash: [7.28, 4.5] },
    { type: 'path', d: 'M-5 0H5M0 -5V5', stroke, strokeWidth: 2.4 },
  ];
}

function createHalo(fill: Role, amplitude: number): Shape<Role> {
  return {
    type: 'group',
    animation: { type: 'oscillate', driver: 'time', rate: 1.3, scale: [amplitude, amplitude] },
    shapes: [
      { type: 'circle', center: [0, 0], radius: 34, fill, opacity: 0.3 },
      { type: 'circle', center: [0, 0], radius: 24, fill, opacity: 0.5 },
      { type: 'circle', center: [0, 0], radius: 24, stroke: 'surface', strokeWidth: 2 },
    ],
  };
}

export function recordWorkshopArt(graphics: Graphics, layout: WorkshopLayout): WorkshopArt {
  const { Skia, BlendMode } = graphics;
  const { artScale } = layout;
  const recordShapes = (shapes: Shape<Role>[]) => recordDrawing(graphics, shapes, PALETTE);
  const recordScaledShapes = (shapes: Shape<Role>[]) =>
    recordShapes([{ type: 'group', scale: [artScale, artScale], shapes }]);

  const selectionPaint = Skia.Paint();
  const selectionColor = Skia.Color(PALETTE.selected);
  selectionPaint.setColorFilter(Skia.ColorFilter.MakeBlend(selectionColor, BlendMode.SrcIn));

  return {
    backdrop: recordBackdrop(graphics, layout),
    turntable: recordShapes(TURNTABLE_SHAPES),
    hoverBeam: recordShapes(HOVER_BEAM_SHAPES),
    contactShadow: recordShapes(CONTACT_SHADOW_SHAPES),
    markers: {
      empty: { halo: [], socket: recordScaledShapes(listSocketShapes('emptyStroke')) },
      matching: {
        halo: recordScaledShapes([createHalo('success', 0.08)]),
        socket: recordScaledShapes(listSocketShapes('matchingStroke')),
      },
      hinted: {
        halo: recordScaledShapes([createHalo('info', 0.24)]),
        socket: recordScaledShapes(listSocketShapes('text')),
      },
      pulsing: {
        halo: recordScaledShapes([createHalo('primary', 0.24)]),
        socket: recordScaledShapes(listSocketShapes('danger')),
      },
    },
    sparkles: SPARKLE_COLORS.map((fill) =>
      recordScaledShapes([{ type: 'path', d: SPARKLE_PATH, fill }]),
    ),
    selectionPaint,
  };
}
