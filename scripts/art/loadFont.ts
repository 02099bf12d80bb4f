import type { SkFont } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

import type { Graphics } from '@/rendering/graphics';

export function loadFont(
  { Skia }: Graphics,
  weight: '700Bold' | '800ExtraBold',
  size: number,
): SkFont {
  const fontPath = require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`);
  const fontData = Skia.Data.fromBytes(readFileSync(fontPath));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (typeface === null) {
    throw new Error(`cannot decode the font at fontPath ${fontPath}`);
  }
  return Skia.Font(typeface, size);
}
