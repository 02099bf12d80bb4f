import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from '@/components/CountdownRing';
import {
  AttentionRings,
  CHILD_COLORS,
  Icon,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import { MAX_SOUND_DURATION_MS } from '@/domain/records';

import { RECORDER_COLORS } from '../scene/recorderColors';

// Relative to the button's diameter.
const RING_SCALE = 1.3;
const ICON_SCALE = 0.48;

type Props = { isRecording: boolean; onStart: () => void; onStop: () => void };

export function CaptureButton({ isRecording, onStart, onStop }: Props) {
  const { t } = useTranslation('recorder');
  const { sizes, isLandscape, isTablet } = useWindowLayout();
  const diameter = (isLandscape && isTablet ? 3 : 2) * sizes.largeControl;

  return (
    <View style={[styles.ring, { width: RING_SCALE * diameter, height: RING_SCALE * diameter }]}>
      {isRecording && (
        <CountdownRing
          durationMs={MAX_SOUND_DURATION_MS}
          color={RECORDER_COLORS.teal}
          trackColor={CHILD_COLORS.successSoft}
        />
      )}
      <View style={{ width: diameter, height: diameter }}>
        {!isRecording && <AttentionRings />}
        <TapTarget
          accessibilityLabel={t(isRecording ? 'stop' : 'record')}
          isSilent
          onPress={isRecording ? onStop : onStart}
          style={styles.button}
        >
          {isRecording ? (
            <View style={styles.stopSquare} />
          ) : (
            <Icon icon={Mic} size={ICON_SCALE * diameter} />
          )}
        </TapTarget>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.primary,
    boxShadow: SHADOWS.control,
  },
  stopSquare: {
    width: '34%',
    height: '34%',
    borderRadius: SPACING.sm,
    backgroundColor: CHILD_COLORS.text,
  },
});
