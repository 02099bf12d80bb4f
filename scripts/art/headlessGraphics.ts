import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { Graphics } from '@/rendering/graphics';

/** Loads Skia's CanvasKit build for drawing in plain Node. */
export async function loadHeadlessGraphics(): Promise<Graphics> {
  await LoadSkiaWeb();
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
}
