import LogIn from 'lucide-react-native/icons/log-in';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { ScrollContent, SettingsGroup, SettingsRow, TextField } from '@/design-system';
import { CODE_LIFETIME_MINUTES } from '@/domain/signIn';
import type { CloudSignIn } from '@/hooks/useCloudSignIn';

import { FormIntroduction } from './FormIntroduction';
import { SubmitButton } from './SubmitButton';

type Props = { signIn: CloudSignIn };

/** The field sets no `maxLength`, which would truncate a code that is pasted with spaces. */
export function CodeForm({ signIn }: Props) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn.code' });
  const summary = t('summary', { email: signIn.email, minuteCount: CODE_LIFETIME_MINUTES });

  return (
    <ScrollContent>
      <FormIntroduction icon={MailOpen} headline={t('headline')} summary={summary} />
      <TextField
        label={t('label')}
        value={signIn.codeInput}
        errorMessage={signIn.errorMessage}
        isCode
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={signIn.changeCodeInput}
        onSubmitEditing={signIn.submitCode}
      />
      <SubmitButton
        icon={LogIn}
        label={t('submit')}
        isPending={signIn.isPending}
        onPress={signIn.submitCode}
      />
      <SettingsGroup footer={t('footer')}>
        {signIn.hasResentCode && <NoticeRow variant="success" message={t('resent')} />}
        <SettingsRow icon={RefreshCw} label={t('resend')} isCommand onPress={signIn.resendCode} />
        <SettingsRow icon={Pencil} label={t('editEmail')} onPress={signIn.editEmail} />
      </SettingsGroup>
    </ScrollContent>
  );
}
