import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { Graphics } from '@/rendering/graphics';

/** Loads Skia's CanvasKit build for drawing in plain Node. */
export async function loadHeadlessGraphics(): Promise<Graphics> {
  await LoadSkiaWeb();
  // The CommonJS build has its own copy of the declarations, whose const enums are distinct types.
  const Skia = headlessSkia.getSkiaExports().Skia as unknown as Graphics['Skia'];
  return { ...headlessSkia, Skia };
}
