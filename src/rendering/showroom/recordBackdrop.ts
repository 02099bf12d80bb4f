import type { SkPicture, SkShader } from '@shopify/react-native-skia';

import type { Drawing, Lighting } from '../drawing/drawing';
import { parsePath } from '../drawing/paths';
import { recordDrawing, recordPicture } from '../drawing/recordDrawing';
import type { Graphics } from '../graphics';
import {
  createSectionShapes,
  PLACEHOLDER_SHAPES,
  PLANT_SHAPES,
  WINDOW_BOTTOM_CM,
} from './interiorShapes';
import {
  CLOUD_SHAPES,
  createStarShapes,
  FAR_HILL_SHAPES,
  MOON_SHAPES,
  NEAR_HILL_SHAPES,
  SUN_SHAPES,
} from './landscapeShapes';
import { recordPedestal } from './recordPedestal';
import { PEDESTAL_SIZE, SLOT_WIDTH_CM, type ShowroomLayout } from './showroomLayout';
import { SHOWROOM_PALETTES, type ShowroomShape } from './showroomPalettes';

type LandscapeLayer = {
  tile: Drawing;
  /** The layer's speed as a fraction of the wall's. */
  parallax: number;
  driftCmPerS: number;
};

/** Everything in the scene that does not depend on a robot. */
export type Backdrop = {
  sky: SkPicture;
  sunOrMoon: Drawing;
  landscape: LandscapeLayer[];
  section: Drawing;
  plant: Drawing;
  emptyPedestal: Drawing;
  placeholder: Drawing;
  spotlight: SkPicture;
  /** Lightens the area behind a robot, which separates its dark parts from the night wall. */
  backlight: SkPicture;
};

const WINDOW_MARGIN_CM = 20;
/** Stars fill this fraction of a window's height; the hills cover the rest. */
const STAR_FIELD_FRACTION = 0.7;
const BACKLIGHT = { centerY: -62, radius: SLOT_WIDTH_CM / 2 };
/** Hexadecimal alpha of the `light` color where it is brightest. */
const LIGHT_ALPHAS = {
  day: { spotlight: '66', backlight: '20' },
  night: { spotlight: '2C', backlight: '22' },
};

function recordShadedPath(graphics: Graphics, pathData: string, shader: SkShader): SkPicture {
  const paint = graphics.Skia.Paint();
  paint.setAntiAlias(true);
  paint.setShader(shader);
  return recordPicture(graphics, (canvas) => canvas.drawPath(parsePath(graphics, pathData), paint));
}

function createVerticalGradient(graphics: Graphics, top: number, bottom: number, colors: string[]) {
  const { Skia, TileMode } = graphics;
  const stops = colors.map((color) => Skia.Color(color));
  const [start, end] = [Skia.Point(0, top), Skia.Point(0, bottom)];
  return Skia.Shader.MakeLinearGradient(start, end, stops, null, TileMode.Clamp);
}

function recordLights(graphics: Graphics, layout: ShowroomLayout, lighting: Lighting) {
  const { Skia, TileMode } = graphics;
  const { light } = SHOWROOM_PALETTES[lighting];
  const alphas = LIGHT_ALPHAS[lighting];
  const top = -layout.originY / layout.scale;
  const beam = createVerticalGradient(graphics, top, 60, [light + alphas.spotlight, `${light}00`]);
  const { centerY, radius } = BACKLIGHT;
  const halo = Skia.Shader.MakeRadialGradient(
    Skia.Point(0, centerY),
    radius,
    [alphas.backlight, alphas.backlight, '00'].map((alpha) => Skia.Color(light + alpha)),
    [0, 0.4, 1],
    TileMode.Clamp,
  );
  const haloSquare = `M${-radius} ${centerY - radius}H${radius}V${centerY + radius}H${-radius}Z`;
  return {
    spotlight: recordShadedPath(graphics, `M-14 ${top}H14L100 60H-100Z`, beam),
    backlight: recordShadedPath(graphics, haloSquare, halo),
  };
}

export function recordBackdrop(
  graphics: Graphics,
  layout: ShowroomLayout,
  lighting: Lighting,
): Backdrop {
  const palette = SHOWROOM_PALETTES[lighting];
  const recordShapes = (shapes: ShowroomShape[], y = 0) =>
    recordDrawing(graphics, [{ type: 'group', translate: [0, y], shapes }], palette);
  const top = WINDOW_MARGIN_CM - layout.wallHeightCm;
  const bottom = WINDOW_BOTTOM_CM;
  const right = layout.width / layout.scale / 2;
  const skyShader = createVerticalGradient(graphics, top, bottom, [
    palette.zenith,
    palette.horizon,
  ]);
  const isDay = lighting === 'day';
  const skyShapes = isDay ? CLOUD_SHAPES : createStarShapes(STAR_FIELD_FRACTION * (bottom - top));

  return {
    sky: recordShadedPath(graphics, `M${-right} ${top}H${right}V${bottom}H${-right}Z`, skyShader),
    sunOrMoon: recordShapes(isDay ? SUN_SHAPES : MOON_SHAPES, top),
    landscape: [
      {
        tile: recordShapes(skyShapes, top),
        parallax: isDay ? 0.15 : 0,
        driftCmPerS: isDay ? 2 : 0,
      },
      { tile: recordShapes(FAR_HILL_SHAPES, bottom), parallax: 0.3, driftCmPerS: 0 },
      { tile: recordShapes(NEAR_HILL_SHAPES, bottom), parallax: 0.5, driftCmPerS: 0 },
    ],
    section: recordShapes(createSectionShapes(top, lighting)),
    plant: recordShapes(PLANT_SHAPES),
    emptyPedestal: recordPedestal(graphics, PEDESTAL_SIZE, palette),
    placeholder: recordShapes(PLACEHOLDER_SHAPES),
    ...recordLights(graphics, layout, lighting),
  };
}
