import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { SpinnerIcon } from '@/components/SpinnerIcon';
import { TwoColumnContent } from '@/components/TwoColumnContent';
import { PrimaryButton, SettingsGroup, SettingsRow } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useCloudState, useSyncState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { AccountDialog } from '../components/AccountDialog';
import { FormIntroduction } from '../components/FormIntroduction';
import { StoredDataGroup } from '../components/StoredDataGroup';
import { useConfirmedAction, type AccountActionName } from '../hooks/useConfirmedAction';

const ACTION_STYLES = {
  removeRecordings: { icon: MicOff, tone: 'danger' },
  signOut: { icon: LogOut, tone: 'primary' },
  deleteAccount: { icon: Trash, tone: 'danger' },
} as const;

export function CloudAccountScreen({ navigation }: ScreenProps<'CloudAccount'>) {
  const { t } = useTranslation('account');
  const { account } = useStores();
  const { credentials, failure } = useSyncState();
  const { isRecordingUploadEnabled } = useCloudState();
  const { unconfirmedName, ...actions } = useConfirmedAction();
  const isExpired = failure === 'unauthorized';

  useEffect(() => {
    if (!credentials) {
      navigation.popTo('ParentArea');
    }
  }, [credentials, navigation]);

  function renderActionRow(name: AccountActionName) {
    const { icon, tone } = ACTION_STYLES[name];
    const errorMessage = actions.getErrorMessage(name);
    return (
      <>
        <SettingsRow
          icon={actions.pendingName === name ? SpinnerIcon : icon}
          label={t(`actions.${name}.label`)}
          isCommand
          isDanger={tone === 'danger'}
          onPress={() => actions.requestConfirmation(name)}
        />
        {errorMessage !== undefined && <NoticeRow variant="error" message={errorMessage} />}
      </>
    );
  }

  const overlay = unconfirmedName && (
    <AccountDialog
      {...ACTION_STYLES[unconfirmedName]}
      title={t(`actions.${unconfirmedName}.title`)}
      message={t(`actions.${unconfirmedName}.message`)}
      confirmLabel={t(`actions.${unconfirmedName}.confirm`)}
      onConfirm={() => actions.runAction(unconfirmedName)}
      onCancel={actions.cancelAction}
    />
  );

  const firstColumn = (
    <>
      <FormIntroduction
        icon={isExpired ? CloudAlert : CloudCheck}
        headline={t(isExpired ? 'account.expired' : 'account.signedIn')}
        summary={credentials?.email ?? ''}
      />
      {isExpired && (
        <PrimaryButton
          icon={LogIn}
          label={t('group.signInAgain')}
          onPress={() => navigation.navigate('CloudConsent', {})}
        />
      )}
      <SettingsGroup title={t('account.recordings')} footer={t('account.recordingsFooter')}>
        <SettingsRow
          icon={Mic}
          label={t('account.includeRecordings')}
          toggle={{ isOn: isRecordingUploadEnabled, onChange: account.setRecordingUploadEnabled }}
        />
        {renderActionRow('removeRecordings')}
        {actions.succeededName === 'removeRecordings' && !isRecordingUploadEnabled && (
          <NoticeRow variant="success" message={t('account.recordingsRemoved')} />
        )}
      </SettingsGroup>
    </>
  );
  const secondColumn = (
    <>
      <SettingsGroup>
        {renderActionRow('signOut')}
        {renderActionRow('deleteAccount')}
      </SettingsGroup>
      <StoredDataGroup />
    </>
  );

  return (
    <ParentScreenLayout testID="CloudAccountScreen" title={t('account.title')} overlay={overlay}>
      <TwoColumnContent firstColumn={firstColumn} secondColumn={secondColumn} />
    </ParentScreenLayout>
  );
}
