import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from '@/components/CountdownRing';
import { CHILD_COLORS, IconBadge, RADII, SHADOWS, TapTarget } from '@/design-system';
import type { Robot } from '@/domain/records';
import { UNDO_DURATION_MS } from '@/domain/robotRules';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';
import { useDeletions } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

const SIZES_CM = { button: 116, thumbnail: 72, badge: 46 };

type Props = {
  robot: Robot;
  /** Points per centimeter. */
  scale: number;
};

export function UndoDeletionButton({ robot, scale }: Props) {
  const { t } = useTranslation('showroom');
  const { robots } = useStores();
  const deletion = useDeletions().find(({ robotId }) => robotId === robot.id);
  const size = SIZES_CM.button * scale;

  return (
    <TapTarget
      accessibilityLabel={t('undo.restore', { name: robot.name })}
      onPress={() => robots.undoDeletion(robot.id)}
      style={[styles.button, { width: size, height: size }]}
    >
      {deletion && (
        <CountdownRing
          durationMs={UNDO_DURATION_MS}
          deadline={deletion.purgeAt}
          color={CHILD_COLORS.primary}
          trackColor={CHILD_COLORS.surfaceMuted}
        />
      )}
      <RobotThumbnail
        parts={robot.parts}
        colorScheme={robot.colorScheme}
        size={SIZES_CM.thumbnail * scale}
      />
      <View style={styles.badge}>
        <IconBadge icon={Undo2} tone="success" diameter={SIZES_CM.badge * scale} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  badge: {
    position: 'absolute',
    right: '-6%',
    bottom: '-6%',
    borderWidth: 4,
    borderColor: CHILD_COLORS.surface,
    borderRadius: RADII.pill,
  },
});
