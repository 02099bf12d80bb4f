import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  ConfirmDialog,
  Icon,
  RADII,
  SHADOWS,
  SPACING,
  useWindowLayout,
} from '@/design-system';
import type { RobotDesign } from '@/domain/robotRules';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { DialogName } from '../hooks/useRecorder';
import { getPortraitParts } from '../scene/portrait';
import { RECORDER_COLORS } from '../scene/recorderColors';

type Props = {
  name: DialogName;
  design: RobotDesign;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export function KeepRecordingDialog({ name, design, onKeep, onDiscard, onClose }: Props) {
  const { t } = useTranslation(['recorder', 'common']);
  const { sizes } = useWindowLayout();
  useSpokenPrompt(t(`dialogs.${name}.prompt`));

  const illustration = (
    <View style={styles.illustration}>
      <RobotThumbnail
        parts={getPortraitParts(design)}
        colorScheme={design.colorScheme}
        size={2 * sizes.mainAction}
      />
      <View style={styles.bubble}>
        <Icon icon={AudioLines} size={sizes.control - SPACING.sm} color={RECORDER_COLORS.teal} />
        <AppText variant="title" color="textSubtle" allowFontScaling={false}>
          ?
        </AppText>
      </View>
    </View>
  );

  return (
    <ConfirmDialog
      title={t(`dialogs.${name}.question`)}
      message={t(`dialogs.${name}.message`)}
      illustration={illustration}
      secondaryAnswer={{ icon: Trash2, label: t('discard'), onPress: onDiscard }}
      primaryAnswer={{ icon: Check, label: t('keep'), onPress: onKeep }}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.md },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    borderTopLeftRadius: SPACING.xxs,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
