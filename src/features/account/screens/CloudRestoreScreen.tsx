import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { PageIntroduction } from '@/components/PageIntroduction';
import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { ProfileRow } from '@/components/ProfileRow';
import { SpinnerIcon } from '@/components/SpinnerIcon';
import { PrimaryButton, ScrollContent, SettingsGroup, SettingsRow } from '@/design-system';
import { useAccountRequest } from '@/hooks/useAccountRequest';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import type { ScreenProps } from '@/navigation/routes';
import { useProfiles, useSyncState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { CloudIllustration } from '../components/CloudIllustration';
import { useRestoreStatus } from '../hooks/useRestoreStatus';

const BADGES = {
  restoring: { icon: SpinnerIcon, tone: 'primary' },
  restored: undefined,
  nothingFound: { icon: Search, tone: 'selected' },
  failed: { icon: CloudAlert, tone: 'danger' },
} as const;

export function CloudRestoreScreen({ navigation }: ScreenProps<'CloudRestore'>) {
  const { t } = useTranslation(['account', 'common']);
  const { account, sync } = useStores();
  const profiles = useProfiles();
  const { credentials, failure } = useSyncState();
  const status = useRestoreStatus();
  // An offline run makes no request, so it has no failure of its own.
  const failureMessage = useFailureMessage(failure ?? 'network');
  const { sendRequest, errorMessage } = useAccountRequest();
  const startPlaying = () => navigation.popTo('ProfilePicker');
  const restartSignIn = () => navigation.replace('CloudConsent', { isRestoring: true });

  const illustration = (
    <CloudIllustration
      avatarColors={profiles.map((profile) => profile.avatarColor)}
      badge={BADGES[status]}
    />
  );
  const summary =
    status === 'failed'
      ? failureMessage
      : t(`restore.${status}.summary`, { email: credentials?.email });

  return (
    <ParentScreenLayout testID="CloudRestoreScreen" title={t('restore.title')}>
      <ScrollContent>
        <PageIntroduction
          illustration={illustration}
          headline={t(`restore.${status}.headline`)}
          summary={summary}
        />
        {status === 'restored' && (
          <>
            <SettingsGroup>
              {profiles.map((profile) => (
                <ProfileRow key={profile.id} profile={profile} />
              ))}
            </SettingsGroup>
            <PrimaryButton icon={Play} label={t('restore.play')} onPress={startPlaying} />
          </>
        )}
        {(status === 'nothingFound' || status === 'failed') && (
          <>
            {failure === 'unauthorized' ? (
              <PrimaryButton icon={LogIn} label={t('group.signInAgain')} onPress={restartSignIn} />
            ) : (
              <PrimaryButton icon={RefreshCw} label={t('common:retry')} onPress={sync.requestRun} />
            )}
            <SettingsGroup>
              {errorMessage !== undefined && <NoticeRow variant="error" message={errorMessage} />}
              <SettingsRow
                icon={Pencil}
                label={t('signIn.code.editEmail')}
                onPress={() => sendRequest(account.signOut, restartSignIn)}
              />
              {profiles.length > 0 ? (
                <SettingsRow icon={Play} label={t('restore.play')} onPress={startPlaying} />
              ) : (
                <SettingsRow
                  icon={Plus}
                  label={t('restore.addProfile')}
                  onPress={() => navigation.popTo('ProfileEditor', {})}
                />
              )}
            </SettingsGroup>
          </>
        )}
      </ScrollContent>
    </ParentScreenLayout>
  );
}
