import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';

type Props = { name: string; isChecked: boolean; onPress: () => void };

export function NameBannerSwitch({ name, isChecked, onPress }: Props) {
  const { t } = useTranslation('stickers');
  const { sizes } = useWindowLayout();
  const backgroundColor = isChecked ? CHILD_COLORS.selected : CHILD_COLORS.surface;

  return (
    <TapTarget
      role="switch"
      accessibilityLabel={t('nameBanner', { name })}
      isChecked={isChecked}
      onPress={onPress}
      style={[styles.pill, { minHeight: sizes.control, backgroundColor }]}
    >
      <Icon icon={isChecked ? Check : Tag} />
      <AppText variant="bodyStrong" numberOfLines={2} adjustsFontSizeToFit style={styles.name}>
        {name}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
  name: { flexShrink: 1 },
});
