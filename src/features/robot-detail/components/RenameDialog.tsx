import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  ConfirmDialog,
  IconButton,
  ModalOverlay,
  PrimaryButton,
  RADII,
  SPACING,
  TextField,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import { useRenameForm } from '../hooks/useRenameForm';

/** In a shorter window, the keyboard leaves room only for the field, its error and the buttons. */
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 780;

type Props = { robot: Robot; onClose: () => void };

export function RenameDialog({ robot, onClose }: Props) {
  const { t } = useTranslation(['robotDetail', 'common']);
  const { sizes, height, isLandscape } = useWindowLayout();
  const form = useRenameForm(robot, onClose);
  const picture = (
    <View style={styles.picture}>
      <RobotThumbnail parts={robot.parts} colorScheme={robot.colorScheme} size={sizes.trayTile} />
    </View>
  );

  if (form.isConfirmingClose) {
    return (
      <ConfirmDialog
        title={t('rename.question')}
        illustration={
          <>
            {picture}
            <AppText variant="heading" numberOfLines={1} style={styles.nameTag}>
              {form.text}
            </AppText>
          </>
        }
        secondaryAnswer={{ icon: Undo2, label: t('rename.discard'), onPress: onClose }}
        primaryAnswer={{ icon: Check, label: t('rename.keep'), onPress: form.submitName }}
        closeLabel={t('common:close')}
        onClose={form.resumeEditing}
      />
    );
  }

  return (
    <ModalOverlay onClose={form.requestClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        {height >= MIN_WINDOW_HEIGHT_FOR_PICTURE && !isLandscape && picture}
        <TextField
          label={t('rename.label')}
          value={form.text}
          errorMessage={form.errorMessage}
          onChangeText={form.setText}
          onSubmitEditing={form.submitName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          returnKeyType="done"
          selectTextOnFocus
          submitBehavior="submit"
          trailing={
            <IconButton
              icon={Dices}
              tone="selected"
              size="largeControl"
              accessibilityLabel={t('rename.random')}
              onPress={form.randomizeName}
            />
          }
        />
      </ScrollView>
      <View style={styles.buttons}>
        <IconButton
          icon={X}
          size="mainAction"
          accessibilityLabel={t('common:close')}
          onPress={form.requestClose}
        />
        <PrimaryButton
          icon={Check}
          tone="success"
          label={t('rename.save')}
          onPress={form.submitName}
          style={styles.saveButton}
        />
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.xs },
  picture: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  saveButton: { flex: 1 },
  nameTag: {
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: CHILD_COLORS.backgroundStrong,
  },
});
