import Cloud from 'lucide-react-native/icons/cloud';
import LogIn from 'lucide-react-native/icons/log-in';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';

import { PageIntroduction } from '@/components/PageIntroduction';
import { useExitOnBackground } from '@/components/parent-gate/useExitOnBackground';
import { TopicRow } from '@/components/TopicRow';
import { PrimaryButton, ScrollContent, SettingsGroup } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useSyncState } from '@/state/hooks';

import { AccountLayout } from '../components/AccountLayout';
import { TvIllustration } from '../components/TvIllustration';

export function TvGuideScreen({ navigation }: ScreenProps<'TvGuide'>) {
  const { t } = useTranslation('account');
  const email = useSyncState().credentials?.email;
  useExitOnBackground();

  return (
    <AccountLayout testID="TvGuideScreen" title={t('tv.title')}>
      <ScrollContent>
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
        <SettingsGroup footer={t('tv.footer')}>
          <TopicRow icon={Tv} title={t('tv.install.title')} body={t('tv.install.body')} />
          <TopicRow
            icon={LogIn}
            title={t('tv.signIn.title')}
            body={email ? t('tv.signIn.signedInBody', { email }) : t('tv.signIn.body')}
          />
          <TopicRow icon={Music} title={t('tv.dance.title')} body={t('tv.dance.body')} />
        </SettingsGroup>
      </ScrollContent>
    </AccountLayout>
  );
}
