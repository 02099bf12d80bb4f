import type { SkImage } from '@shopify/react-native-skia';

/** Encodes `image` as a PNG for an `Image` component, and disposes of it. */
export function convertToDataUri(image: SkImage): string {
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}
