import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PedestalLabel } from '@/components/PedestalLabel';
import { TapTarget } from '@/design-system';
import { listEarnedBadges } from '@/domain/badges';
import type { Robot } from '@/domain/records';
import { PEDESTAL_DEPTH_CM } from '@/rendering/showroom/recordPedestal';
import {
  MAX_ROBOT_HEIGHT_CM,
  PEDESTAL_SIZE,
  type ShowroomLayout,
} from '@/rendering/showroom/showroomLayout';

import { UndoDeletionButton } from './UndoDeletionButton';

const HEIGHT_CM = MAX_ROBOT_HEIGHT_CM + PEDESTAL_SIZE.heightCm + PEDESTAL_DEPTH_CM;

type Props = {
  slot: number;
  layout: ShowroomLayout;
  robot: Robot | undefined;
  isPlaceholder: boolean;
  /** False hides the controls from screen readers. */
  isVisible: boolean;
  onTouchChange: (slot: number, isTouched: boolean) => void;
  onOpenRobot: (robotId: string) => void;
  onStartNewRobot: () => void;
};

/** Covers one pedestal and the space above it. */
export const PedestalControls = memo(function PedestalControls(props: Props) {
  const { slot, layout, robot, isPlaceholder, isVisible, onTouchChange } = props;
  const { t } = useTranslation(['showroom', 'arena']);
  const number = slot + 1;
  const badgeIds = robot?.lastTest && !robot.deleted ? listEarnedBadges(robot.lastTest) : [];
  const bounds = {
    left: slot * layout.slotWidth,
    top: layout.originY - MAX_ROBOT_HEIGHT_CM * layout.scale,
    width: layout.slotWidth,
    height: HEIGHT_CM * layout.scale,
  };

  return (
    <View
      aria-hidden={!isVisible}
      onTouchStart={() => onTouchChange(slot, true)}
      onTouchEnd={() => onTouchChange(slot, false)}
      onTouchCancel={() => onTouchChange(slot, false)}
      style={[styles.slot, bounds]}
    >
      <View style={styles.robotSpace}>
        {robot?.deleted && <UndoDeletionButton robot={robot} scale={layout.scale} />}
      </View>
      <PedestalLabel number={number} name={robot?.name} badgeIds={badgeIds} scale={layout.scale} />
      {robot && !robot.deleted && (
        <TapTarget
          accessibilityLabel={t('robotOnPedestal', { name: robot.name, number })}
          accessibilityHint={badgeIds.map((badgeId) => t(`arena:badges.${badgeId}`)).join(', ')}
          onPress={() => props.onOpenRobot(robot.id)}
          pressedScale={1}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPlaceholder && (
        <TapTarget
          accessibilityLabel={t('freePedestal', { number })}
          onPress={props.onStartNewRobot}
          pressedScale={1}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute', alignItems: 'center' },
  robotSpace: { flex: 1, justifyContent: 'center' },
});
