import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { AppText, Icon, PARENT_COLORS, SPACING } from '@/design-system';
import { GATE_LOCK_DURATION_MS } from '@/domain/gateLock';

const DIAL_SIZE = 168;
const ICON_SIZE = 28;
const RING_WIDTH = 12;
const RING_RADIUS = (DIAL_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

type Props = {
  remainingS: number;
  /** Enlarges the dial. */
  scale?: number;
};

export function LockCountdown({ remainingS, scale = 1 }: Props) {
  const { t } = useTranslation('parent');
  const message = t('gate.lock.message');
  const dialSize = { width: DIAL_SIZE * scale, height: DIAL_SIZE * scale };
  const remainingFraction = (remainingS * 1000) / GATE_LOCK_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.content}>
      <View
        accessible
        role="timer"
        accessibilityLabel={t('gate.lock.countdown', { seconds: remainingS })}
        style={[styles.dial, dialSize]}
      >
        <Svg
          {...dialSize}
          viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          <G
            transform={`translate(${DIAL_SIZE / 2} ${DIAL_SIZE / 2}) rotate(-90)`}
            strokeWidth={RING_WIDTH}
          >
            <Circle r={RING_RADIUS} fill={PARENT_COLORS.surface} stroke={PARENT_COLORS.border} />
            <Circle
              r={RING_RADIUS}
              fill="none"
              stroke={PARENT_COLORS.primary}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH * remainingFraction, RING_LENGTH]}
            />
          </G>
        </Svg>
        <Icon icon={Lock} size={ICON_SIZE * scale} color={PARENT_COLORS.textSubtle} />
        <AppText variant="display">{remainingS}</AppText>
      </View>
      <AppText variant="heading" isCentered>
        {t('gate.lock.title')}
      </AppText>
      <AppText color="textSubtle" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.xxs, padding: SPACING.md },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
});
