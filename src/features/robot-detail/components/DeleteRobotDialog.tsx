import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Heart from 'lucide-react-native/icons/heart';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, CHILD_COLORS, ConfirmDialog, Icon, useWindowLayout } from '@/design-system';
import type { Posture } from '@/domain/poses/posture';
import type { Robot } from '@/domain/records';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';
import { useStores } from '@/state/StoresProvider';

const SHRUGGING_POSTURE: Posture = { headTilt: 0.16, leftArmBend: 1.5, rightArmBend: 1.5 };

type Props = { robot: Robot; onClose: () => void };

export function DeleteRobotDialog({ robot, onClose }: Props) {
  const { t } = useTranslation(['robotDetail', 'common']);
  const { sizes } = useWindowLayout();
  const { robots } = useStores();
  const playEffect = useSoundEffect();
  useSpokenPrompt(t('delete.prompt'));

  function deleteRobot() {
    playEffect('remove');
    robots.deleteRobot(robot.id);
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('delete.question', { name: robot.name })}
      illustration={
        <View style={styles.illustration}>
          <RobotThumbnail
            parts={robot.parts}
            colorScheme={robot.colorScheme}
            posture={SHRUGGING_POSTURE}
            size={sizes.trayTile + sizes.control}
          />
          <View style={[styles.arrow, { height: sizes.control }]}>
            <Icon icon={ArrowRight} color={CHILD_COLORS.textSubtle} />
          </View>
          <View>
            <AppText variant="title" color="textSubtle" isCentered allowFontScaling={false}>
              ?
            </AppText>
            <Icon icon={Trash2} size={sizes.control} color={CHILD_COLORS.textSubtle} />
          </View>
        </View>
      }
      secondaryAnswer={{ icon: Trash2, label: t('delete.confirm'), onPress: deleteRobot }}
      primaryAnswer={{ icon: Heart, label: t('delete.keep'), onPress: onClose }}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end' },
  arrow: { justifyContent: 'center' },
});
