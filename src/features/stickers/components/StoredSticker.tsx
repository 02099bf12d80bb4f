import { useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useWindowLayout } from '@/design-system';
import type { Robot } from '@/domain/records';
import { STICKER_SIZE_PX } from '@/rendering/stickers/renderSticker';
import { useServices } from '@/services/ServicesContext';
import type { RobotSticker } from '@/state/profileData';
import { useStores } from '@/state/StoresProvider';

import { useStickerImage } from '../hooks/useStickerImage';
import { StickerPlaceholder } from './StickerPlaceholder';
import { StickerView, type StickerViewHandle } from './StickerView';

type Props = { robot: Robot; sticker: RobotSticker };

/** Displays a sticker's file, and replaces a file that is stale or unreadable. */
export function StoredSticker({ robot, sticker }: Props) {
  const { fileStore } = useServices();
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  if (sticker.isStale || sticker.imagePath === unreadablePath) {
    return <RedrawnSticker robot={robot} sticker={sticker} />;
  }
  return (
    <Image
      testID="stored-sticker"
      source={{ uri: fileStore.resolveUri(sticker.imagePath) }}
      // Keeping the first path prevents a loop when its replacement is unreadable too.
      onError={() => setUnreadablePath((path) => path ?? sticker.imagePath)}
      style={styles.image}
    />
  );
}

function RedrawnSticker({ robot, sticker: { pose, hasNameBanner } }: Props) {
  const { stickers } = useStores();
  const { sizes } = useWindowLayout();
  const viewRef = useRef<StickerViewHandle>(null);
  const subject = { type: 'robot', robot, pose } as const;
  const { image, reportLoadError } = useStickerImage(subject, STICKER_SIZE_PX);

  async function replaceFile() {
    try {
      const pngBytes = await viewRef.current?.capturePng();
      const result = pngBytes && (await stickers.saveSticker(robot, pose, pngBytes, hasNameBanner));
      if (result?.status === 'failed') {
        throw result.error;
      }
    } catch (error) {
      // The record stays stale, so the next visit tries again. The old file is never sent.
      console.warn(`Replacing the "${pose}" sticker of robot ${robot.id} failed`, error);
    }
  }

  if (image.status !== 'drawn') {
    return <StickerPlaceholder status={image.status} diameter={sizes.control} />;
  }
  return (
    <StickerView
      ref={viewRef}
      uri={image.uri}
      bannerName={hasNameBanner ? robot.name : null}
      onLoad={() => void replaceFile()}
      onError={reportLoadError}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
