import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Bird from 'lucide-react-native/icons/bird';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS, SPACING, useWindowLayout, type IconComponent } from '@/design-system';
import type { LiftAction } from '@/simulation/free-play/abilities';

import type { ControlId, PressType } from '../session/controls';
import { HoldButton } from './HoldButton';
import { StandUpIcon, WiggleIcon } from './icons';

const BUTTON_SIZES = { phone: 84, tablet: 112 };
const LIFT_BUTTON_ASPECT_RATIO = 1.45;

const LIFT_ICONS: Record<LiftAction | 'standUp', IconComponent> = {
  jump: ArrowBigUp,
  fly: Bird,
  wiggle: WiggleIcon,
  standUp: StandUpIcon,
};

type Props = {
  liftAction: keyof typeof LIFT_ICONS;
  onPress: (controlId: ControlId, type: PressType) => void;
  onRelease: (controlId: ControlId) => void;
};

/** Steering for the left thumb and lift for the right. */
export function ControlRow({ liftAction, onPress, onRelease }: Props) {
  const { t } = useTranslation('freePlay');
  const { isTablet, sizes } = useWindowLayout();
  const size = BUTTON_SIZES[isTablet ? 'tablet' : 'phone'];
  const getButtonProps = (controlId: ControlId) => ({
    testID: controlId,
    width: size,
    height: size,
    color: CHILD_COLORS.info,
    onPress: (type: PressType) => onPress(controlId, type),
    onRelease: () => onRelease(controlId),
  });

  return (
    <View style={[styles.row, { marginHorizontal: sizes.gutter, marginBottom: sizes.gutter }]}>
      <HoldButton icon={ArrowBigLeft} label={t('controls.left')} {...getButtonProps('left')} />
      <HoldButton icon={ArrowBigRight} label={t('controls.right')} {...getButtonProps('right')} />
      <View style={styles.spacer} />
      <HoldButton
        icon={LIFT_ICONS[liftAction]}
        label={t(`controls.${liftAction}`)}
        {...getButtonProps('lift')}
        width={size * LIFT_BUTTON_ASPECT_RATIO}
        color={liftAction === 'standUp' ? CHILD_COLORS.selected : CHILD_COLORS.primary}
        hasCaption
        isHighlighted={liftAction === 'standUp'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  spacer: { flex: 1 },
});
