import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  IconBadge,
  RADII,
  SHADOWS,
  SPACING,
  ThemeScope,
  useLabelVisibility,
} from '@/design-system';

import type { RowPositions } from '../focus/useRowPositions';
import { createScaledStyles, OVERSCAN, useTvScale } from '../layout/tvScale';

const BADGE_DIAMETER = 36;
const ICON_SIZE = 22;

type ContentProps = {
  slot: number;
  hasRobot: boolean;
  deletedRobotName: string | undefined;
  isDancing: boolean;
};

type Props = ContentProps & { positions: RowPositions; slotWidth: number };

/** Follows the focused pedestal, and says what a press does or why the pedestal is empty. */
export function FocusCaption({ positions, slotWidth, ...contentProps }: Props) {
  const styles = useStyles();
  const { focusPosition, scrollPosition } = positions;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (focusPosition.get() - scrollPosition.get()) * slotWidth }],
  }));

  return (
    <ThemeScope theme="child">
      <Animated.View aria-live="polite" style={[styles.pill, offsetStyle]}>
        {contentProps.hasRobot ? (
          <PressHint {...contentProps} />
        ) : (
          <EmptyPedestalNotice {...contentProps} />
        )}
      </Animated.View>
    </ThemeScope>
  );
}

function PressHint({ isDancing }: ContentProps) {
  const { t } = useTranslation('tv');
  const scale = useTvScale();
  const hasLabels = useLabelVisibility();

  return (
    <>
      <IconBadge icon={CircleDot} tone="selected" diameter={BADGE_DIAMETER * scale} />
      {hasLabels ? (
        <AppText variant="bodyStrong">
          {t(isDancing ? 'showroom.specialMove' : 'showroom.dance')}
        </AppText>
      ) : (
        <>
          <Icon icon={ArrowRight} size={ICON_SIZE * scale} color={CHILD_COLORS.outline} />
          <Icon icon={isDancing ? Sparkles : Music} size={ICON_SIZE * scale} />
        </>
      )}
    </>
  );
}

function EmptyPedestalNotice({ slot, deletedRobotName }: ContentProps) {
  const { t } = useTranslation('tv');
  const styles = useStyles();
  const scale = useTvScale();
  const isDeleted = deletedRobotName !== undefined;

  return (
    <>
      <IconBadge
        icon={isDeleted ? Trash : CircleDashed}
        tone="infoSoft"
        diameter={BADGE_DIAMETER * scale}
      />
      <AppText variant="label" style={styles.notice}>
        {isDeleted
          ? t('showroom.robotDeleted', { name: deletedRobotName })
          : t('showroom.emptyPedestal', { number: slot + 1 })}
      </AppText>
    </>
  );
}

const useStyles = createScaledStyles({
  pill: {
    position: 'absolute',
    bottom: OVERSCAN.vertical,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 304,
    minHeight: 50,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md + SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  notice: { flexShrink: 1 },
});
