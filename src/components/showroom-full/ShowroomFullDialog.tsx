import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect } from 'react';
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
import { useDeletions, useShowroomRobots } from '@/state/hooks';

import { FreeSlotCountdown } from './FreeSlotCountdown';
import { FreeSlotIllustration } from './FreeSlotIllustration';
import { ShowroomFullIcon } from './ShowroomFullIcon';

type Props = { onClose: () => void };

/**
 * Shows how to free a slot, and closes once one is free. While an undo period holds that slot it
 * shows a countdown instead, so that the child does not delete a second robot.
 */
export function ShowroomFullDialog({ onClose }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  // Robots merged from two devices can exceed the limit, and then need more than one deletion.
  const excessCount = useShowroomRobots().length - MAX_ROBOTS_PER_PROFILE;
  const freeingDeletion = useDeletions()[excessCount];
  const isFull = excessCount >= 0;
  const textKey = freeingDeletion ? 'freeingSlot' : 'full';
  const prompt = t(`${textKey}.prompt`);
  useSpokenPrompt(isFull ? prompt : null);

  useLayoutEffect(() => {
    if (!isFull) {
      onClose();
    }
  }, [isFull, onClose]);

  return (
    // The undo toast would cover a centered countdown on a small phone.
    <ModalOverlay variant={freeingDeletion ? 'sheet' : 'card'} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <View accessible role="alert" accessibilityLabel={prompt} style={styles.content}>
          {freeingDeletion ? (
            <FreeSlotCountdown purgeAt={freeingDeletion.purgeAt} />
          ) : (
            <View style={styles.count}>
              <IconBadge icon={ShowroomFullIcon} tone="selected" diameter={sizes.mainAction} />
              <AppText variant="display">{MAX_ROBOTS_PER_PROFILE}</AppText>
            </View>
          )}
          {hasLabels && (
            <AppText variant="heading" isCentered>
              {t(`${textKey}.title`)}
            </AppText>
          )}
          {!freeingDeletion && <FreeSlotIllustration />}
          {hasLabels && (
            <AppText color="textSubtle" isCentered>
              {t(`${textKey}.message`)}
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
