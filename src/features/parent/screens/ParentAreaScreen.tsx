import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { useExitOnBackground } from '@/components/parent-gate/useExitOnBackground';
import { ProfileRow } from '@/components/ProfileRow';
import {
  ScreenHeader,
  ScreenLayout,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
} from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles, useSettings } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { CloudGroup } from '../components/CloudGroup';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>) {
  const { t } = useTranslation(['parent', 'common']);
  const { settings } = useStores();
  const profiles = useProfiles();
  const { isSoundEnabled, isSpeechEnabled } = useSettings();
  useExitOnBackground();

  return (
    <ScreenLayout theme="parent" testID="ParentAreaScreen">
      <ScreenHeader
        back={{ label: t('common:back'), onPress: navigation.goBack }}
        title={t('title')}
      />
      <ScrollContent>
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
      </ScrollContent>
    </ScreenLayout>
  );
}
