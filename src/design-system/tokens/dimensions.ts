// All values are in points.

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { card: 28, tile: 22, chip: 18, group: 14, pill: 999 } as const;

export const PHONE_SIZES = {
  /** Distance between a control and the edge of the safe area. */
  gutter: 16,
  control: 56,
  largeControl: 64,
  mainAction: 72,
  trayTile: 96,
  icon: 28,
};

export const TABLET_SIZES: typeof PHONE_SIZES = {
  gutter: 28,
  control: 72,
  largeControl: 84,
  mainAction: 88,
  trayTile: 136,
  icon: 36,
};

export const PARENT_CONTROL_SIZE = 48;

/** Width limit of forms, lists and sheets, which would otherwise stretch across a tablet. */
export const MAX_CONTENT_WIDTH = 600;
