import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { HintCallout, IconBadge, SPACING, SPRINGS, useWindowLayout } from '@/design-system';

import type { StickerImage } from '../hooks/useStickerImage';
import { StickerPlaceholder } from './StickerPlaceholder';
import { StickerView } from './StickerView';

const START_SCALE = 0.7;
const START_TILT_DEG = -16;
const REST_TILT_DEG = -2;

type StickerProps = Omit<ComponentProps<typeof StickerView>, 'onLoad'>;

type Props = Omit<StickerProps, 'uri'> & {
  image: StickerImage;
  accessibilityLabel: string;
  hasFailed: boolean;
};

export function StickerStage({ image, accessibilityLabel, hasFailed, ...stickerProps }: Props) {
  const { t } = useTranslation('stickers');
  const { sizes, isTablet } = useWindowLayout();

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}
        aria-busy={image.status === 'drawing'}
        style={[styles.fill, { margin: isTablet ? SPACING.xl : SPACING.xxs }]}
      >
        {image.status === 'drawn' ? (
          <AnimatedSticker key={accessibilityLabel} uri={image.uri} {...stickerProps} />
        ) : (
          <StickerPlaceholder status={image.status} diameter={1.5 * sizes.trayTile} />
        )}
      </View>
      {hasFailed && (
        <HintCallout
          message={t('failure')}
          pictogram={<IconBadge icon={TriangleAlert} tone="selected" diameter={SPACING.xxl} />}
          tailEdge="top"
          style={styles.callout}
        />
      )}
    </View>
  );
}

/** Springs into view once its image has loaded. */
function AnimatedSticker(props: StickerProps) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [START_SCALE, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [START_TILT_DEG, REST_TILT_DEG])}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.fill, entranceStyle]}>
      <StickerView {...props} onLoad={() => progress.set(withSpring(1, SPRINGS.bouncy))} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  callout: { marginTop: SPACING.xxs, marginBottom: SPACING.sm },
});
