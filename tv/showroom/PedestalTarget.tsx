import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PedestalLabel } from '@/components/PedestalLabel';
import { listEarnedBadges } from '@/domain/badges';
import type { Robot } from '@/domain/records';
import { useRobotVoice } from '@/hooks/useRobotVoice';
import type { RobotVoice } from '@/services/audio/AudioPlayback';
import { EMPTY_DESIGN } from '@/state/profileData';

import { FocusTarget } from '../focus/FocusTarget';

type Props = {
  slot: number;
  robot: Robot | undefined;
  /** Points per centimeter. */
  scale: number;
  isPreferred: boolean;
  onFocus: () => void;
  onRobotPress: (robotId: string, voice: RobotVoice) => void;
};

/** Covers a pedestal. An empty one is focusable too, so that the remote can cross any gap. */
export function PedestalTarget({ slot, robot, scale, onRobotPress, ...focusProps }: Props) {
  const { t } = useTranslation(['tv', 'showroom', 'arena']);
  const voice = useRobotVoice(robot ?? EMPTY_DESIGN);
  const number = slot + 1;
  const badgeIds = robot?.lastTest ? listEarnedBadges(robot.lastTest) : [];
  const label = robot
    ? t('showroom:robotOnPedestal', { name: robot.name, number })
    : t('showroom.emptyPedestal', { number });

  return (
    <FocusTarget
      accessibilityLabel={label}
      accessibilityHint={badgeIds.map((badgeId) => t(`arena:badges.${badgeId}`)).join(', ')}
      isSilent={robot !== undefined}
      onPress={() => robot && onRobotPress(robot.id, voice)}
      style={styles.target}
      {...focusProps}
    >
      <PedestalLabel number={number} name={robot?.name} badgeIds={badgeIds} scale={scale} />
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'flex-end' },
});
