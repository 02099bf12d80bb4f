import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaygroundPictogram } from '@/components/PlaygroundPictogram';
import {
  HintCallout,
  IconBadge,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { HintId } from '../hooks/useTimedHint';
import { StandUpIcon } from './icons';

const HAND_TO_PICTURE_RATIO = 0.62;

type Props = { hintId: HintId; robot: Robot };

function HintPicture({ hintId, robot }: Props) {
  const { sizes } = useWindowLayout();
  const size = useLabelVisibility() ? sizes.control : sizes.mainAction;

  switch (hintId) {
    case 'intro':
    case 'noLegs':
      return (
        <View style={styles.row}>
          <View style={styles.thrownRobot}>
            <RobotThumbnail parts={robot.parts} colorScheme={robot.colorScheme} size={size} />
          </View>
          <IconBadge icon={Pointer} tone="selected" diameter={size * HAND_TO_PICTURE_RATIO} />
        </View>
      );
    case 'fallen':
      return <IconBadge icon={StandUpIcon} tone="selected" diameter={size} />;
    case 'cannotJump':
      return <PlaygroundPictogram pictogramId="trampoline" size={size} />;
    case 'needsWind':
      return <PlaygroundPictogram pictogramId="right" size={size} />;
    default:
      return <PlaygroundPictogram pictogramId={hintId} size={size} />;
  }
}

export function FreePlayHint(props: Props) {
  const { t } = useTranslation('freePlay');

  return (
    <HintCallout
      message={t(`hints.${props.hintId}`)}
      pictogram={<HintPicture {...props} />}
      style={styles.callout}
    />
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  thrownRobot: { marginRight: -SPACING.xs, transform: [{ rotate: '20deg' }] },
});
