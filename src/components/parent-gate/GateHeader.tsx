import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  PARENT_COLORS,
  RADII,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';

import { AdultIllustration } from './AdultIllustration';

type Props = { status: string; onClose: () => void };

/** The part of the gate that addresses the child, so its close button has a child's size. */
export function GateHeader({ status, onClose }: Props) {
  const { t } = useTranslation(['parent', 'common']);
  const { sizes } = useWindowLayout();

  return (
    <View style={styles.header}>
      <AdultIllustration size={sizes.largeControl} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" role="heading">
          {t('gate.title')}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {status}
        </AppText>
      </View>
      <TapTarget
        accessibilityLabel={t('common:close')}
        onPress={onClose}
        style={[styles.closeButton, { width: sizes.control, height: sizes.control }]}
      >
        <Icon icon={X} color={PARENT_COLORS.textSubtle} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
  closeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PARENT_COLORS.backgroundStrong,
  },
});
