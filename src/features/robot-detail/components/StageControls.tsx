import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CloudStatusIcon } from '@/components/CloudStatusIcon';
import { AppText, TapTarget, useWindowLayout } from '@/design-system';
import type { Robot } from '@/domain/records';
import type { ViewTransform } from '@/rendering/bounds';
import { PEDESTAL_DEPTH_CM, PEDESTAL_RIM_HEIGHT_CM } from '@/rendering/showroom/recordPedestal';

import { LOW_PEDESTAL_SIZE } from '../scene/stageLayout';

const NUMBER_FONT_SIZE_CM = 13.5;

type Props = Pick<ViewProps, 'onLayout' | 'style'> & {
  robot: Robot;
  /** Maps stage coordinates to this view. Null until it has been measured. */
  view: ViewTransform | null;
  onPressRobot: () => void;
};

/** Reserves the stage's area, which `StageScene` draws, and adds the tap target and the number. */
export function StageControls({ robot, view, onPressRobot, onLayout, style }: Props) {
  const { t } = useTranslation('robotDetail');
  const { sizes } = useWindowLayout();
  const number = robot.showroomSlot + 1;
  const sideBounds = view && {
    top: view.y + (PEDESTAL_DEPTH_CM + PEDESTAL_RIM_HEIGHT_CM) * view.scale,
    height: (LOW_PEDESTAL_SIZE.heightCm - PEDESTAL_RIM_HEIGHT_CM) * view.scale,
  };

  return (
    <View testID="stage" onLayout={onLayout} style={[styles.stage, style]}>
      <TapTarget
        accessibilityLabel={t('greet', { name: robot.name })}
        isSilent
        onPress={onPressRobot}
        pressedScale={1}
        style={StyleSheet.absoluteFill}
      />
      <CloudStatusIcon
        profileId={robot.profileId}
        style={{ width: sizes.control, marginLeft: sizes.gutter }}
      />
      {view && (
        <View style={[styles.pedestalSide, sideBounds]}>
          <AppText
            variant="heading"
            color="textSubtle"
            accessibilityLabel={t('pedestal', { number })}
            allowFontScaling={false}
            style={{ fontSize: NUMBER_FONT_SIZE_CM * view.scale }}
          >
            {number}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  pedestalSide: { position: 'absolute', alignSelf: 'center', justifyContent: 'center' },
});
