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

  const runAfterApproval = async (runAction: () => void) => {
    // The child at the picker may not be the last one who played, whose reading mode the gate uses.
    session.selectProfile(null);
    if (await requestParentApproval()) {
      runAction();
    }
  };

  return {
    openShowroom,
    openProfileEditor: () => void runAfterApproval(() => navigation.navigate('ProfileEditor', {})),
    openParentArea: () => void runAfterApproval(() => navigation.navigate('ParentArea')),
  };
}
