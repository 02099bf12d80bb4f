import Cloud from 'lucide-react-native/icons/cloud';
import LogIn from 'lucide-react-native/icons/log-in';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';

import { PageIntroduction } from '@/components/PageIntroduction';
import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { TopicRow } from '@/components/TopicRow';
import { TwoColumnContent } from '@/components/TwoColumnContent';
import { PrimaryButton, SettingsGroup } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useSyncState } from '@/state/hooks';

import { TvIllustration } from '../components/TvIllustration';

export function TvGuideScreen({ navigation }: ScreenProps<'TvGuide'>) {
  const { t } = useTranslation('account');
  const email = useSyncState().credentials?.email;

  const firstColumn = (
    <>
      <PageIntroduction
        illustration={<TvIllustration />}
        headline={t('tv.headline')}
        summary={email ? undefined : t('tv.signedOut')}
      />
      {!email && (
        <PrimaryButton
          icon={Cloud}
          label={t('group.signIn')}
          onPress={() => navigation.navigate('CloudConsent', {})}
        />
      )}
    </>
  );
  const secondColumn = (
    <SettingsGroup footer={t('tv.footer')}>
      <TopicRow icon={Tv} title={t('tv.install.title')} body={t('tv.install.body')} />
      <TopicRow
        icon={LogIn}
        title={t('tv.signIn.title')}
        body={email ? t('tv.signIn.signedInBody', { email }) : t('tv.signIn.body')}
      />
      <TopicRow icon={Music} title={t('tv.dance.title')} body={t('tv.dance.body')} />
    </SettingsGroup>
  );

  return (
    <ParentScreenLayout testID="TvGuideScreen" title={t('tv.title')}>
      <TwoColumnContent firstColumn={firstColumn} secondColumn={secondColumn} />
    </ParentScreenLayout>
  );
}
