import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tv from 'lucide-react-native/icons/tv';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { SpinnerIcon } from '@/components/SpinnerIcon';
import { SettingsGroup, SettingsRow } from '@/design-system';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useSyncState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { useLastCopiedText } from '../hooks/useLastCopiedText';

type Props = { onSignIn: () => void; onOpenAccount: () => void; onOpenTvGuide: () => void };

export function CloudGroup({ onSignIn, onOpenAccount, onOpenTvGuide }: Props) {
  const { t } = useTranslation('account');
  const { sync } = useStores();
  const { credentials, isOnline, isRunning, failure } = useSyncState();
  const failureMessage = useFailureMessage(isOnline ? failure : null);
  const lastCopiedText = useLastCopiedText();
  const tvRow = <SettingsRow icon={Tv} label={t('tv.title')} onPress={onOpenTvGuide} />;

  if (!credentials) {
    return (
      <SettingsGroup title={t('group.title')} footer={t('group.signedOut')}>
        <SettingsRow icon={CloudUpload} label={t('group.signIn')} onPress={onSignIn} />
        {tvRow}
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('group.title')}>
      <SettingsRow
        icon={Mail}
        label={t('group.account')}
        value={credentials.email}
        onPress={onOpenAccount}
      />
      <SettingsRow icon={CloudCheck} label={t('group.lastCopied')} value={lastCopiedText} />
      {!isOnline && <NoticeRow variant="offline" message={t('group.offline')} />}
      {failureMessage !== undefined && <NoticeRow variant="error" message={failureMessage} />}
      {failure === 'unauthorized' ? (
        <SettingsRow icon={LogIn} label={t('group.signInAgain')} onPress={onSignIn} />
      ) : (
        <SettingsRow
          icon={isRunning ? SpinnerIcon : RefreshCw}
          label={t(isRunning ? 'group.copying' : 'group.copyNow')}
          isCommand
          onPress={sync.requestRun}
        />
      )}
      {tvRow}
    </SettingsGroup>
  );
}
