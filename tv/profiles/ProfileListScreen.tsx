import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { GearBackground } from '@/components/GearBackground';
import { useSceneClock } from '@/hooks/useSceneClock';
import { useProfiles } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import type { TvScreenProps } from '../app/tvRoutes';
import { BouncingRobots } from '../components/BouncingRobots';
import { StatusMessage } from '../components/StatusMessage';
import { useTvScale } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { AccountFooter } from './AccountFooter';
import { NoDataMessage } from './NoDataMessage';
import { ProfileCarousel } from './ProfileCarousel';
import { useCloudStatus } from './useCloudStatus';

const LOADING_ILLUSTRATION_HEIGHT = 220;

export function ProfileListScreen({ navigation }: TvScreenProps<'ProfileList'>) {
  const { t } = useTranslation('account');
  const scale = useTvScale();
  const { session } = useStores();
  const profiles = useProfiles();
  const { isLoading, failureMessage } = useCloudStatus();
  const timeS = useSceneClock(!useReducedMotion());
  const [isFooterFocused, setIsFooterFocused] = useState(false);
  const contentFocusProps = {
    isPreferred: !isFooterFocused,
    onFocus: () => setIsFooterFocused(false),
  };
  const hasProfiles = profiles.length > 0;
  const background = <GearBackground timeS={timeS} />;

  function openShowroom(profileId: string) {
    session.selectProfile(profileId);
    navigation.navigate('Showroom');
  }

  if (isLoading && !hasProfiles) {
    return (
      <TvScreenLayout background={background}>
        <StatusMessage
          illustration={
            <BouncingRobots height={LOADING_ILLUSTRATION_HEIGHT * scale} timeS={timeS} />
          }
          title={t('restore.restoring.headline')}
          message={t('restore.restoring.summary')}
        />
      </TvScreenLayout>
    );
  }
  return (
    <TvScreenLayout background={background}>
      {hasProfiles ? (
        <ProfileCarousel
          profiles={profiles}
          timeS={timeS}
          onSelect={openShowroom}
          {...contentFocusProps}
        />
      ) : (
        <NoDataMessage failureMessage={failureMessage} {...contentFocusProps} />
      )}
      <AccountFooter
        hasFailure={failureMessage !== undefined}
        hasProfiles={hasProfiles}
        isPreferred={isFooterFocused}
        onFocus={() => setIsFooterFocused(true)}
        onSignOut={() => navigation.navigate('SignOut')}
      />
    </TvScreenLayout>
  );
}
