import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useExitOnBackground } from '@/components/parent-gate/useExitOnBackground';
import {
  PrimaryButton,
  ScreenHeader,
  ScreenLayout,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
} from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { AvatarField } from '../components/AvatarField';
import { DeleteProfileDialog } from '../components/DeleteProfileDialog';
import { DiscardEditsDialog } from '../components/DiscardEditsDialog';
import { NicknameField } from '../components/NicknameField';
import { ReadingModeField } from '../components/ReadingModeField';
import { RestoreOffer } from '../components/RestoreOffer';
import { useEditorDialog } from '../hooks/useEditorDialog';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileEditorScreen({ navigation, route }: ScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation(['profiles', 'common']);
  const stores = useStores();
  const profiles = useProfiles();
  const profile = profiles.find(({ id }) => id === route.params.profileId);
  const otherProfiles = profiles.filter((otherProfile) => otherProfile !== profile);
  const form = useProfileForm(profile, otherProfiles, navigation.popToTop);
  const { dialog, openDeleteDialog, closeDialog } = useEditorDialog(form.hasChanges);
  useExitOnBackground(!form.hasTypedText);

  const deleteProfile = (profileId: string) => {
    navigation.popTo('ParentArea');
    stores.profiles.deleteProfile(profileId);
  };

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
          onDelete={() => deleteProfile(profile.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );

  return (
    <ScreenLayout theme="parent" testID="ProfileEditorScreen" overlay={overlay}>
      <ScreenHeader
        back={{ label: t('common:back'), onPress: navigation.goBack }}
        title={t(profile ? 'editor.editTitle' : 'editor.createTitle')}
        trailing={
          <PrimaryButton icon={Check} label={t('editor.save')} onPress={form.saveProfile} />
        }
      />
      {/* A refused save remounts the form, which scrolls to the nickname and focuses it. */}
      <ScrollContent key={form.refusedSaveCount}>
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
      </ScrollContent>
    </ScreenLayout>
  );
}
