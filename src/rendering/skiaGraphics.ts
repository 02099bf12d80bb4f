import {
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathOp,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type { Graphics } from './graphics';

export const SKIA_GRAPHICS: Graphics = {
  Skia,
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathOp,
  StrokeCap,
  StrokeJoin,
  TileMode,
};
