import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { CHILD_COLORS, ConfirmDialog, useWindowLayout } from '@/design-system';
import type { RobotDesign } from '@/domain/robotRules';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import { SHRUG_POSTURE } from '../scene/reactions';

const ROBOT_HEIGHT_FRACTION = 0.3;

type Props = {
  design: RobotDesign;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export function UnsavedChangesDialog({ design, onKeep, onDiscard, onClose }: Props) {
  const { t } = useTranslation(['builder', 'common']);
  const size = Math.round(ROBOT_HEIGHT_FRACTION * useWindowLayout().height);
  useSpokenPrompt(t('unsavedChanges.prompt'));

  const illustration = (
    <View>
      <RobotThumbnail
        parts={design.parts}
        colorScheme={design.colorScheme}
        posture={SHRUG_POSTURE}
        size={size}
      />
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d="M8 8C7 2 17 0 18.5 6C19.5 10 14 11.5 15 15.5"
          fill="none"
          stroke={CHILD_COLORS.textSubtle}
          strokeWidth={3.4}
          strokeLinecap="round"
        />
        <Circle cx={16} cy={21} r={2.1} fill={CHILD_COLORS.textSubtle} />
      </Svg>
    </View>
  );

  return (
    <ConfirmDialog
      title={t('unsavedChanges.title')}
      illustration={illustration}
      secondaryAnswer={{ icon: Trash, label: t('unsavedChanges.discard'), onPress: onDiscard }}
      primaryAnswer={{ icon: Check, label: t('unsavedChanges.keep'), onPress: onKeep }}
      closeLabel={t('common:close')}
      onClose={onClose}
    />
  );
}
