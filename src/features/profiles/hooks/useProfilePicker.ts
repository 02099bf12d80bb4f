import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import type { ScreenProps } from '@/navigation/routes';
import { useStores } from '@/state/StoresProvider';

export function useProfilePicker(navigation: ScreenProps<'ProfilePicker'>['navigation']) {
  const { session } = useStores();
  const requestParentApproval = useParentApproval();

  const openShowroom = (profileId: string) => {
    // A second finger lifted from another tile must not switch the Showroom that has just opened.
    if (navigation.isFocused()) {
      session.selectProfile(profileId);
      navigation.navigate('Showroom', {});
    }
  };

  const openProfileEditor = async () => {
    if (await requestParentApproval()) {
      navigation.navigate('ProfileEditor', {});
    }
  };

  const openParentArea = async () => {
    if (await requestParentApproval()) {
      navigation.navigate('ParentArea');
    }
  };

  return { openShowroom, openProfileEditor, openParentArea };
}
