import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdultIllustration } from '@/components/parent-gate/AdultIllustration';
import {
  AppText,
  IconButton,
  LabelVisibilityContext,
  PrimaryButton,
  SPACING,
  useWindowLayout,
} from '@/design-system';

/** Larger text would leave a small phone no room for the robot. */
const MAX_EXPLANATION_SCALE = 1.4;

type Props = {
  status: 'asking' | 'denied';
  canRequestPermission: boolean;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
};

/** Addresses the adult, so it has words in both reading modes. */
export function PermissionControls({
  status,
  canRequestPermission,
  onRequestPermission,
  onOpenSettings,
}: Props) {
  const { t } = useTranslation('recorder');
  const { sizes, isLandscape } = useWindowLayout();

  return (
    <LabelVisibilityContext value>
      <View style={[styles.explanation, !isLandscape && styles.row]}>
        <AdultIllustration
          size={isLandscape ? 2 * sizes.mainAction : sizes.mainAction + sizes.gutter}
        />
        <View style={!isLandscape && styles.fill}>
          <AppText variant="bodyStrong" role="heading" isCentered={isLandscape}>
            {t('permission.title')}
          </AppText>
          <AppText
            variant="caption"
            color="textSubtle"
            isCentered={isLandscape}
            maxFontSizeMultiplier={MAX_EXPLANATION_SCALE}
          >
            {t(`permission.${status}`)}
          </AppText>
        </View>
      </View>
      {status === 'asking' ? (
        <PrimaryButton
          icon={ArrowRight}
          label={t('permission.continue')}
          onPress={onRequestPermission}
        />
      ) : (
        <View style={styles.row}>
          {canRequestPermission && (
            <IconButton
              icon={Mic}
              tone="primary"
              size="mainAction"
              accessibilityLabel={t('permission.askAgain')}
              onPress={onRequestPermission}
            />
          )}
          <PrimaryButton
            icon={Lock}
            tone="info"
            label={t('permission.openSettings')}
            onPress={onOpenSettings}
            style={styles.fill}
          />
        </View>
      )}
    </LabelVisibilityContext>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
