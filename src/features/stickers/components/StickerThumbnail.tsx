import { Image, PixelRatio, StyleSheet } from 'react-native';

import { useWindowLayout } from '@/design-system';
import type { StickerSubject } from '@/rendering/stickers/renderSticker';

import { useStickerImage } from '../hooks/useStickerImage';
import { StickerPlaceholder } from './StickerPlaceholder';

/** The widest tile of each layout, in points. */
const MAX_SIZE = { phone: 128, tablet: 180 };

type Props = { subject: StickerSubject; isFaded?: boolean };

/** Fills a `StickerTile`. */
export function StickerThumbnail({ subject, isFaded }: Props) {
  const { isTablet, sizes } = useWindowLayout();
  const sizePx = PixelRatio.getPixelSizeForLayoutSize(MAX_SIZE[isTablet ? 'tablet' : 'phone']);
  const { image } = useStickerImage(subject, sizePx);

  return image.status === 'drawn' ? (
    <Image source={{ uri: image.uri }} style={[styles.image, isFaded && styles.faded]} />
  ) : (
    <StickerPlaceholder status={image.status} diameter={sizes.control} />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  faded: { opacity: 0.35 },
});
