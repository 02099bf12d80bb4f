import type * as SkiaModule from '@shopify/react-native-skia';

/**
 * The runtime exports of Skia. Code that creates Skia objects takes them as a parameter, so that it
 * also runs in plain Node, which cannot import the package root. The app passes `SKIA_GRAPHICS`.
 */
export type Graphics = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'BlendMode'
  | 'BlurStyle'
  | 'ClipOp'
  | 'FilterMode'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'PathOp'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TileMode'
>;
