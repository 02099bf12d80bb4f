import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  PARENT_COLORS,
  RADII,
  SPACING,
  useScreenReaderAnnouncement,
} from '@/design-system';
import { GATE_LOCK_DURATION_MS } from '@/domain/gateLock';
import { useGateState } from '@/state/hooks';

import { CountdownRing } from '../CountdownRing';

const DIAL_SIZE = 168;
const ICON_SIZE = 28;

type Props = {
  remainingS: number;
  /** Enlarges the dial. */
  scale?: number;
};

export function LockCountdown({ remainingS, scale = 1 }: Props) {
  const { t } = useTranslation('parent');
  const { lockedUntil } = useGateState();
  const message = t('gate.lock.message');
  const dialSize = { width: DIAL_SIZE * scale, height: DIAL_SIZE * scale };
  useScreenReaderAnnouncement(message);

  return (
    <View style={styles.content}>
      <View
        accessible
        role="timer"
        accessibilityLabel={t('gate.lock.countdown', { seconds: remainingS })}
        style={[styles.dial, dialSize]}
      >
        <CountdownRing
          durationMs={GATE_LOCK_DURATION_MS}
          deadline={lockedUntil}
          color={PARENT_COLORS.primary}
          trackColor={PARENT_COLORS.border}
        />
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
    borderRadius: RADII.pill,
    backgroundColor: PARENT_COLORS.surface,
  },
});
