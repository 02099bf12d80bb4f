import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { TwoColumnContent } from '@/components/TwoColumnContent';
import { PrimaryButton, SettingsGroup, SettingsRow } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles } from '@/state/hooks';

import { AvatarField } from '../components/AvatarField';
import { DeleteProfileDialog } from '../components/DeleteProfileDialog';
import { DiscardEditsDialog } from '../components/DiscardEditsDialog';
import { NicknameField } from '../components/NicknameField';
import { ReadingModeField } from '../components/ReadingModeField';
import { RestoreOffer } from '../components/RestoreOffer';
import { useEditorDialog } from '../hooks/useEditorDialog';
import { useProfileDeletion } from '../hooks/useProfileDeletion';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileEditorScreen({ navigation, route }: ScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const profile = profiles.find(({ id }) => id === route.params.profileId);
  const otherProfiles = profiles.filter((otherProfile) => otherProfile !== profile);
  const form = useProfileForm(profile, otherProfiles, navigation.popToTop);
  const { dialog, openDeleteDialog, closeDialog } = useEditorDialog(form.hasChanges);
  const deleteProfile = useProfileDeletion({ navigation, route });

  const overlay = (
    <>
      {dialog?.type === 'discard' && (
        <DiscardEditsDialog
          avatarColor={form.fields.avatarColor}
          onDiscard={() => navigation.dispatch(dialog.backAction)}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && profile && (
        <DeleteProfileDialog
          profile={profile}
          onDelete={() => void deleteProfile(profile.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );

  const firstColumn = (
    <>
      {profiles.length === 0 && <RestoreOffer navigation={navigation} />}
      <NicknameField
        value={form.fields.nickname}
        error={form.nicknameError}
        autoFocus={form.refusedSaveCount > 0}
        onChangeText={(nickname) => form.updateFields({ nickname })}
      />
      <AvatarField
        value={form.fields.avatarColor}
        otherProfiles={otherProfiles}
        onChange={(avatarColor) => form.updateFields({ avatarColor })}
      />
    </>
  );
  const secondColumn = (
    <>
      <ReadingModeField
        value={form.fields.readingMode}
        onChange={(readingMode) => form.updateFields({ readingMode })}
      />
      {profile && (
        <SettingsGroup>
          <SettingsRow
            icon={Trash}
            label={t('editor.delete')}
            isDanger
            onPress={openDeleteDialog}
          />
        </SettingsGroup>
      )}
    </>
  );

  return (
    <ParentScreenLayout
      testID="ProfileEditorScreen"
      title={t(profile ? 'editor.editTitle' : 'editor.createTitle')}
      headerAction={
        <PrimaryButton icon={Check} label={t('editor.save')} onPress={form.saveProfile} />
      }
      overlay={overlay}
      canStayOpenInBackground={form.hasTypedText}
    >
      {/* A refused save remounts the form, which scrolls to the nickname and focuses it. */}
      <TwoColumnContent
        key={form.refusedSaveCount}
        firstColumn={firstColumn}
        secondColumn={secondColumn}
      />
    </ParentScreenLayout>
  );
}
