import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  IconBadge,
  ModalOverlay,
  PrimaryButton,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';

import { FreeSlotIllustration } from './FreeSlotIllustration';
import { ShowroomFullIcon } from './ShowroomFullIcon';

type Props = { onClose: () => void };

export function ShowroomFullDialog({ onClose }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  useSpokenPrompt(t('full.prompt'));

  return (
    <ModalOverlay onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <View accessible role="alert" accessibilityLabel={t('full.prompt')} style={styles.content}>
          <View style={styles.count}>
            <IconBadge icon={ShowroomFullIcon} tone="selected" diameter={sizes.mainAction} />
            <AppText variant="display">{MAX_ROBOTS_PER_PROFILE}</AppText>
          </View>
          {hasLabels && (
            <AppText variant="heading" isCentered>
              {t('full.title')}
            </AppText>
          )}
          <FreeSlotIllustration />
          {hasLabels && (
            <AppText color="textSubtle" isCentered>
              {t('full.message')}
            </AppText>
          )}
        </View>
      </ScrollView>
      <PrimaryButton
        icon={Check}
        tone="success"
        label={t('full.dismiss')}
        onPress={onClose}
        style={styles.button}
      />
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.md },
  count: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: SPACING.sm },
  button: { margin: SPACING.md + SPACING.xxs },
});
