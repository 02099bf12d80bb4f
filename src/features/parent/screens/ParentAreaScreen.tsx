import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { ProfileRow } from '@/components/ProfileRow';
import { TwoColumnContent } from '@/components/TwoColumnContent';
import { SettingsGroup, SettingsRow } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles, useSettings } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { CloudGroup } from '../components/CloudGroup';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>) {
  const { t } = useTranslation('parent');
  const { settings } = useStores();
  const profiles = useProfiles();
  const { isSoundEnabled, isSpeechEnabled } = useSettings();

  const firstColumn = (
    <>
      <SettingsGroup title={t('profiles.title')}>
        {profiles.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        ))}
        <SettingsRow
          icon={Plus}
          label={t('profiles.add')}
          onPress={() => navigation.navigate('ProfileEditor', {})}
        />
      </SettingsGroup>
      <CloudGroup
        onSignIn={() => navigation.navigate('CloudConsent', {})}
        onOpenAccount={() => navigation.navigate('CloudAccount')}
        onOpenTvGuide={() => navigation.navigate('TvGuide')}
      />
    </>
  );
  const secondColumn = (
    <>
      <SettingsGroup title={t('device.title')} footer={t('device.footer')}>
        <SettingsRow
          icon={Volume2}
          label={t('device.sound')}
          toggle={{
            isOn: isSoundEnabled,
            onChange: (isOn) => settings.updateSettings({ isSoundEnabled: isOn }),
          }}
        />
        <SettingsRow
          icon={Speech}
          label={t('device.speech')}
          toggle={{
            isOn: isSpeechEnabled,
            onChange: (isOn) => settings.updateSettings({ isSpeechEnabled: isOn }),
          }}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </SettingsGroup>
    </>
  );

  return (
    <ParentScreenLayout testID="ParentAreaScreen" title={t('title')}>
      <TwoColumnContent firstColumn={firstColumn} secondColumn={secondColumn} />
    </ParentScreenLayout>
  );
}
