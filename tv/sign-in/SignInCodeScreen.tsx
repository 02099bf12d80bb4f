import AtSign from 'lucide-react-native/icons/at-sign';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SPACING } from '@/design-system';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import type { CloudSignIn } from '@/hooks/useCloudSignIn';
import { useGoBack } from '@/hooks/useGoBack';

import { InlineError } from '../components/InlineError';
import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { CodeDigits } from './CodeDigits';
import { CodeKeypad } from './CodeKeypad';

function getStatusKey({ isPending, hasResentCode }: CloudSignIn) {
  if (isPending) {
    return 'pending';
  }
  return hasResentCode ? 'signIn.code.resent' : 'signIn.code.footer';
}

type Props = { signIn: CloudSignIn };

export function SignInCodeScreen({ signIn }: Props) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const goBack = useGoBack();
  const { email, codeInput, errorMessage } = signIn;

  function changeCode(code: string) {
    if (!signIn.isPending) {
      signIn.changeCodeInput(code);
    }
  }

  /** A whole code that is still displayed was refused, so `digit` starts a new one. */
  function appendDigit(digit: string) {
    changeCode(codeInput.length === SIGN_IN_CODE_LENGTH ? digit : codeInput + digit);
  }

  return (
    <TvScreenLayout>
      <View style={styles.columns}>
        <FocusGroup style={styles.form}>
          <AppText variant="title" role="heading">
            {t('signIn.code.headline')}
          </AppText>
          <AppText color="textSubtle" numberOfLines={3}>
            {t('signIn.code.summary', { email, minuteCount: CODE_LIFETIME_MINUTES })}
          </AppText>
          <CodeDigits code={codeInput} hasError={errorMessage !== undefined} />
          <View style={styles.feedback}>
            {errorMessage === undefined ? (
              <AppText variant="caption" color="textSubtle" aria-live="polite">
                {t(getStatusKey(signIn))}
              </AppText>
            ) : (
              <InlineError message={errorMessage} />
            )}
          </View>
          <View style={styles.actions}>
            <TvButton
              icon={RefreshCw}
              label={t('signIn.code.resend')}
              onPress={signIn.resendCode}
            />
            <TvButton icon={AtSign} label={t('signIn.code.editEmail')} onPress={goBack} />
          </View>
        </FocusGroup>
        <CodeKeypad
          onDigit={appendDigit}
          onDelete={() => changeCode(codeInput.slice(0, -1))}
          onSubmit={signIn.submitCode}
        />
      </View>
    </TvScreenLayout>
  );
}

const useStyles = createScaledStyles({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.xxl },
  form: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingLeft: SPACING.sm },
  feedback: { minHeight: 56, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
