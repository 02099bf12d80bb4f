import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { recordParticleArt } from '@/rendering/dance/particles';
import { createFillPaint, createStrokePaint, parsePath } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { PEDESTAL_DEPTH_CM } from '@/rendering/showroom/recordPedestal';
import { PEDESTAL_SIZE, type ShowroomLayout } from '@/rendering/showroom/showroomLayout';

// Scene coordinates: centimeters, y down, with the origin on top of the focused pedestal.

const DANCE_COLORS = ['#FF7BC1', CHILD_COLORS.selected, CHILD_COLORS.success, CHILD_COLORS.info];
const DIMMING_COLOR = '#1F0F63';
const SPOTLIGHT_COLOR = '#FFE9C2';
/** The ellipse that the spotlight casts on the floor. */
const LIGHT_POOL = { centerY: 74, radiusX: 104, radiusY: 24 };
/** Points down from its lamp, and ends outside the viewport at any angle. */
const BEAM_PATH = 'M-4 0H4L84 900H-84Z';

export type ForegroundArt = ReturnType<typeof recordForegroundArt>;

function formatPedestalOutline(): string {
  const { radiusCm, heightCm } = PEDESTAL_SIZE;
  const arc = `A${radiusCm} ${PEDESTAL_DEPTH_CM} 0 0 1`;
  return `M${-radiusCm} 0${arc} ${radiusCm} 0V${heightCm}${arc} ${-radiusCm} ${heightCm}Z`;
}

/** Only brightens what it covers. */
function createLightPaint(graphics: Graphics, color: string) {
  const paint = createFillPaint(graphics, color);
  paint.setBlendMode(graphics.BlendMode.Screen);
  return paint;
}

export function recordForegroundArt(graphics: Graphics, layout: ShowroomLayout) {
  const ceilingY = -layout.originY / layout.scale;
  const { centerY, radiusX, radiusY } = LIGHT_POOL;
  const spotlightOutline = `M-16 ${ceilingY}H16L${radiusX} ${centerY}A${radiusX} ${radiusY} 0 0 1 ${-radiusX} ${centerY}Z`;

  return {
    ceilingY,
    dimmingPaint: createFillPaint(graphics, DIMMING_COLOR),
    spotlightPath: parsePath(graphics, spotlightOutline),
    spotlightPaint: createLightPaint(graphics, SPOTLIGHT_COLOR),
    beamPath: parsePath(graphics, BEAM_PATH),
    beamPaints: DANCE_COLORS.map((color) => createLightPaint(graphics, color)),
    ringPath: parsePath(graphics, formatPedestalOutline()),
    /** A dark and a bright stroke, so that one of them stands out in either lighting. */
    ringPaints: [
      createStrokePaint(graphics, CHILD_COLORS.text, 15),
      createStrokePaint(graphics, CHILD_COLORS.selected, 9),
    ],
    particles: recordParticleArt(graphics, DANCE_COLORS, CHILD_COLORS.text),
  };
}
