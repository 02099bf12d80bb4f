import type { GroundSpan } from './groundSpans';
import type { LandscapeShape, ThemeColors } from './palette';

/** The horizontal period of `farShapes` and `nearShapes`. */
export const BACKDROP_PERIOD_CM = 900;

/** The look of a landscape, for any terrain. Each shape of a list is culled on its own. */
export type LandscapeTheme = {
  colors: ThemeColors;
  /** In these three, x = 0 is the center of a view of the start. */
  sun: LandscapeShape;
  farShapes: LandscapeShape[];
  nearShapes: LandscapeShape[];
  /** A leaf, petal or flake that the wind carries. */
  windParticle: LandscapeShape;
  /** Scattered on the ground. The origin of each is its base. */
  surfaceProps: LandscapeShape[];
  /** Scattered in the soil. The origin of each is its center. */
  buriedProps: LandscapeShape[];
  createSurface: (span: GroundSpan) => LandscapeShape[];
  /** True for a span that gets no surface and no props, because equipment covers it. */
  isBare?: (span: GroundSpan) => boolean;
  /** Draws the terrain above y = 0 as a structure on level ground. Without it, the soil rises. */
  createStructure?: (spans: readonly GroundSpan[]) => LandscapeShape[];
};
