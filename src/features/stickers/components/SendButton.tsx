import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpinnerIcon } from '@/components/SpinnerIcon';
import { IconBadge, PrimaryButton, SPACING, useWindowLayout } from '@/design-system';
import type { ShareAnchor } from '@/services/sharing/ShareSheet';

import type { SharingStatus } from '../hooks/useStickerSharing';

const APPEARANCES = {
  idle: { icon: Send, labelKey: 'send', tone: 'primary' },
  preparing: { icon: SpinnerIcon, labelKey: 'preparing', tone: 'selected' },
  failed: { icon: RefreshCw, labelKey: 'common:retry', tone: 'primary' },
} as const;

type Props = {
  status: SharingStatus;
  onPress: () => void;
  onMeasure: (anchor: ShareAnchor) => void;
};

export function SendButton({ status, onPress, onMeasure }: Props) {
  const { t } = useTranslation(['stickers', 'common']);
  const { sizes } = useWindowLayout();
  const viewRef = useRef<View>(null);
  const { icon, labelKey, tone } = APPEARANCES[status];

  function handlePress() {
    // Not on layout: resizing the window can move the panel without changing the button's frame.
    viewRef.current?.measureInWindow((x, y, width, height) => onMeasure({ x, y, width, height }));
    onPress();
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.container}>
      <PrimaryButton icon={icon} label={t(labelKey)} tone={tone} onPress={handlePress} />
      {status === 'idle' && (
        <View style={styles.lock}>
          <IconBadge icon={Lock} tone="surface" diameter={sizes.mainAction / 2} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  lock: { position: 'absolute', right: SPACING.md, opacity: 0.8, pointerEvents: 'none' },
});
