import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
  type IconComponent,
} from '@/design-system';

type Props = {
  title: string;
  /** Displayed in place of `title` while labels are hidden. */
  icon: IconComponent;
  onClose: () => void;
};

export function OverlayHeader({ title, icon, onClose }: Props) {
  const { t } = useTranslation();
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();

  return (
    <View style={[styles.row, { paddingHorizontal: sizes.gutter }]}>
      <View accessible role="heading" accessibilityLabel={title} style={styles.title}>
        {hasLabels ? <AppText variant="heading">{title}</AppText> : <Icon icon={icon} />}
      </View>
      <IconButton icon={X} accessibilityLabel={t('close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
