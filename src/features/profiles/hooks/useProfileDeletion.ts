import { useEffect } from 'react';

import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

/** Returns `deleteProfile`, and leaves the editor when another device deletes its profile. */
export function useProfileDeletion({ navigation, route }: ScreenProps<'ProfileEditor'>) {
  const { profiles } = useStores();
  const requestParentApproval = useParentApproval();
  const hasProfile = useProfiles().some(({ id }) => id === route.params.profileId);
  const isRemoved = route.params.profileId !== undefined && !hasProfile;

  useEffect(() => {
    if (isRemoved && navigation.isFocused()) {
      navigation.popToTop();
    }
  }, [isRemoved, navigation]);

  return async function deleteProfile(profileId: string): Promise<void> {
    // Typed text keeps the editor open after the visit to the parent area has ended.
    const isVisitActive = navigation.getState().routes.some(({ name }) => name === 'ParentArea');
    if (isVisitActive || (await requestParentApproval())) {
      navigation.popTo('ParentArea');
      profiles.deleteProfile(profileId);
    }
  };
}
