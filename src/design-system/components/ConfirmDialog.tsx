import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenReaderAnnouncement } from '../hooks/useScreenReaderAnnouncement';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../primitives/AppText';
import { Icon, type IconComponent } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { useLabelVisibility } from '../theme/LabelVisibilityContext';
import { PressGuardContext } from '../theme/ScreenContexts';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII, SPACING } from '../tokens/dimensions';
import { DURATIONS_MS } from '../tokens/motion';
import { SHADOWS } from '../tokens/shadows';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

const LABELED_ICON_SCALE = 0.75;

type DialogAnswer = { icon: IconComponent; label: string; onPress: () => void; tone?: Tone };

type Props = {
  /** The question. Screen readers announce it even while labels are hidden. */
  title: string;
  message?: string;
  illustration: ReactNode;
  /** The left answer; its default tone is `surface`. */
  secondaryAnswer: DialogAnswer;
  /** The right answer; its default tone is `success`. */
  primaryAnswer: DialogAnswer;
  closeLabel: string;
  onClose: () => void;
};

/** A question with two answers, open while mounted in the `overlay` slot of `ScreenLayout`. */
export function ConfirmDialog({
  title,
  message,
  illustration,
  secondaryAnswer,
  primaryAnswer,
  closeLabel,
  onClose,
}: Props) {
  const hasLabels = useLabelVisibility();

  useScreenReaderAnnouncement(title);

  return (
    <ModalOverlay onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View accessible role="heading" accessibilityLabel={title} style={styles.question}>
          {illustration}
          {hasLabels && (
            <AppText variant="heading" isCentered>
              {title}
            </AppText>
          )}
        </View>
        {hasLabels && message !== undefined && (
          <AppText color="textSubtle" isCentered>
            {message}
          </AppText>
        )}
      </ScrollView>
      <View style={styles.answers}>
        <AnswerButton {...secondaryAnswer} tone={secondaryAnswer.tone ?? 'surface'} />
        <AnswerButton {...primaryAnswer} tone={primaryAnswer.tone ?? 'success'} />
      </View>
      <IconButton icon={X} accessibilityLabel={closeLabel} onPress={onClose} style={styles.close} />
    </ModalOverlay>
  );
}

function AnswerButton({ icon, label, onPress, tone }: Required<DialogAnswer>) {
  const { sizes } = useWindowLayout();
  const { fillColor, contentColor } = useToneColors(tone);
  const hasLabels = useLabelVisibility();
  const iconSize = sizes.control * (hasLabels ? LABELED_ICON_SCALE : 1);
  const canPressScreen = use(PressGuardContext);
  const [mountTimeMs] = useState(() => performance.now());

  // A destructive answer can open under the finger, where the second tap of a double tap lands.
  const canPress = () =>
    canPressScreen() &&
    (tone !== 'danger' || performance.now() - mountTimeMs >= DURATIONS_MS.doubleTapTimeout);

  return (
    <PressGuardContext value={canPress}>
      <TapTarget
        accessibilityLabel={label}
        onPress={onPress}
        style={[styles.answer, { minHeight: 2 * sizes.control, backgroundColor: fillColor }]}
      >
        <Icon icon={icon} size={iconSize} color={contentColor} />
        {hasLabels && (
          <AppText variant="bodyStrong" isCentered style={{ color: contentColor }}>
            {label}
          </AppText>
        )}
      </TapTarget>
    </PressGuardContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxs, paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  question: { alignItems: 'center', gap: SPACING.sm },
  answers: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md + SPACING.xxs },
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.control,
  },
  close: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
