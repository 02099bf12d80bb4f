import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Image, PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { CHILD_COLORS } from '@/design-system';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { isBlankPng } from '@/rendering/stickers/isBlankPng';
import { STICKER_SIZE_PX } from '@/rendering/stickers/renderSticker';
import { useServices } from '@/services/ServicesContext';

import { NameBanner } from './NameBanner';

/** With a banner the image shrinks until only its white edge is covered. */
const IMAGE_SCALE_WITH_BANNER = 0.87;
/** As a fraction of the sticker's side. */
const SHADOW_OFFSET = 0.012;

export type StickerViewHandle = {
  /** Rejects before the image has loaded, and for a capture without any visible pixel. */
  capturePng(): Promise<Uint8Array>;
};

type Props = {
  uri: string;
  bannerName: string | null;
  ref: Ref<StickerViewHandle>;
  onLoad: () => void;
  onError: () => void;
};

/**
 * Displays a sticker as large as its parent allows. The captured view is always laid out at
 * `STICKER_SIZE_PX` and only its parent is scaled, because Android captures a view at its own size.
 */
export function StickerView({ uri, bannerName, ref, onLoad, onError }: Props) {
  const { stickerCapture } = useServices();
  const capturedViewRef = useRef<View>(null);
  const loadedUriRef = useRef<string>(null);
  const [displaySize, setDisplaySize] = useState(0);
  const size = STICKER_SIZE_PX / PixelRatio.get();
  const imageSize = bannerName === null ? size : size * IMAGE_SCALE_WITH_BANNER;
  const imageStyle = { width: imageSize, height: imageSize };

  useImperativeHandle(ref, () => ({
    async capturePng() {
      if (capturedViewRef.current === null || loadedUriRef.current !== uri) {
        throw new Error('The sticker image has not loaded');
      }
      const pngBytes = await stickerCapture.capturePng(capturedViewRef.current, STICKER_SIZE_PX);
      // iOS can report success for a blank capture.
      if (isBlankPng(SKIA_GRAPHICS, pngBytes)) {
        throw new Error('The captured sticker is blank');
      }
      return pngBytes;
    },
  }));

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setDisplaySize(Math.min(layout.width, layout.height));

  const handleLoad = () => {
    loadedUriRef.current = uri;
    onLoad();
  };

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View
        style={[
          styles.scaled,
          { width: size, height: size, transform: [{ scale: displaySize / size }] },
        ]}
      >
        <Image
          source={{ uri }}
          fadeDuration={0}
          tintColor={CHILD_COLORS.text}
          style={[styles.shadow, imageStyle, { top: size * SHADOW_OFFSET }]}
        />
        <View ref={capturedViewRef} testID="sticker" collapsable={false} style={styles.captured}>
          <Image
            testID="sticker-image"
            source={{ uri }}
            // Android's default fade would be captured half transparent.
            fadeDuration={0}
            onLoad={handleLoad}
            onError={onError}
            style={imageStyle}
          />
          {bannerName !== null && <NameBanner name={bannerName} stickerSize={size} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  scaled: { position: 'absolute', alignItems: 'center' },
  shadow: { position: 'absolute', opacity: 0.13 },
  captured: { ...StyleSheet.absoluteFill, alignItems: 'center' },
});
