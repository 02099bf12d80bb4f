import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LightingIndicator } from '@/components/LightingIndicator';
import { ProfileAvatar } from '@/components/ProfileAvatar';
import {
  AppText,
  CHILD_COLORS,
  NIGHT_COLORS,
  RADII,
  SHADOWS,
  SPACING,
  useLabelVisibility,
} from '@/design-system';
import type { Profile } from '@/domain/records';
import type { Lighting } from '@/state/sessionStore';
import { useStores } from '@/state/StoresProvider';

import { FocusCard } from '../focus/FocusCard';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

/** The avatar's head and the switch's thumb. */
const CONTENT_SIZE = 40;
const CONTENT_PADDING = 6;

type Props = {
  profile: Profile;
  lighting: Lighting;
  /** True while a dance darkens the wall behind the title. */
  isDimmed?: boolean;
  onSwitchFocus?: () => void;
};

export function ShowroomHeader({ profile, lighting, isDimmed, onSwitchFocus }: Props) {
  const { t } = useTranslation(['tv', 'showroom']);
  const styles = useStyles();
  const contentSize = CONTENT_SIZE * useTvScale();
  const hasLabels = useLabelVisibility();
  const { session } = useStores();
  const { nickname, avatarColor } = profile;
  const isNight = lighting === 'night';

  return (
    <FocusGroup isRow style={styles.header}>
      <View style={[styles.pill, styles.avatar]}>
        <ProfileAvatar avatarColor={avatarColor} variant="head" size={contentSize} />
      </View>
      <AppText
        variant="heading"
        role="heading"
        style={[styles.title, isDimmed && styles.lightTitle]}
      >
        {hasLabels ? t('showroom.title', { nickname }) : nickname}
      </AppText>
      <FocusCard
        role="switch"
        accessibilityLabel={t('showroom:night')}
        aria-checked={isNight}
        onFocus={onSwitchFocus}
        onPress={() => session.overrideLighting(isNight ? 'day' : 'night')}
        style={styles.pill}
      >
        <LightingIndicator lighting={lighting} thumbDiameter={contentSize} />
      </FocusCard>
    </FocusGroup>
  );
}

const useStyles = createScaledStyles({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pill: { padding: CONTENT_PADDING, borderRadius: RADII.pill },
  avatar: { backgroundColor: CHILD_COLORS.surface, boxShadow: SHADOWS.control },
  title: { flex: 1, fontSize: 26 },
  lightTitle: { color: NIGHT_COLORS.text },
});
