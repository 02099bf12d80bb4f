import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SPACING } from '@/design-system';
import type { CloudSignIn } from '@/hooks/useCloudSignIn';

import type { TvScreenProps } from '../app/tvRoutes';
import { InlineError } from '../components/InlineError';
import { TvButton } from '../components/TvButton';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles } from '../layout/tvScale';
import { TvScreenLayout } from '../layout/TvScreenLayout';
import { BrandPanel } from './BrandPanel';
import { EmailField } from './EmailField';
import { useSessionStatus } from './useSessionStatus';

type ControlId = 'field' | 'submit' | 'signOut';

type Props = TvScreenProps<'SignInEmail'> & { signIn: CloudSignIn };

export function SignInEmailScreen({ navigation, signIn }: Props) {
  const { t } = useTranslation(['account', 'tv']);
  const styles = useStyles();
  const isExpired = useSessionStatus() === 'expired';
  const [focusedId, setFocusedId] = useState<ControlId>(isExpired ? 'submit' : 'field');

  useEffect(() => {
    if (signIn.step === 'code') {
      navigation.navigate('SignInCode');
    }
  }, [navigation, signIn.step]);

  function getFocusProps(controlId: ControlId) {
    return { isPreferred: controlId === focusedId, onFocus: () => setFocusedId(controlId) };
  }

  return (
    <TvScreenLayout>
      <View style={styles.columns}>
        <BrandPanel />
        <View style={styles.form}>
          <AppText variant="title" role="heading">
            {t(isExpired ? 'account.expired' : 'signIn.email.headline')}
          </AppText>
          <AppText color="textSubtle">
            {t(isExpired ? 'tv:signIn.expiredSummary' : 'tv:signIn.summary')}
          </AppText>
          <AppText variant="label" color="textSubtle" style={styles.label}>
            {t('signIn.email.label')}
          </AppText>
          <EmailField
            value={signIn.emailInput}
            onChange={signIn.changeEmailInput}
            onSubmit={signIn.submitEmail}
            {...getFocusProps('field')}
          />
          <View style={styles.feedback}>
            {signIn.errorMessage !== undefined && <InlineError message={signIn.errorMessage} />}
          </View>
          <FocusGroup isRow style={styles.actions}>
            <TvButton
              icon={Send}
              label={t('signIn.email.submit')}
              isPending={signIn.isPending}
              onPress={signIn.submitEmail}
              {...getFocusProps('submit')}
            />
            {isExpired && (
              <TvButton
                icon={LogOut}
                label={t('actions.signOut.label')}
                onPress={() => navigation.navigate('SignOut')}
                {...getFocusProps('signOut')}
              />
            )}
          </FocusGroup>
        </View>
      </View>
    </TvScreenLayout>
  );
}

const useStyles = createScaledStyles({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.xxl },
  form: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  label: { marginTop: SPACING.md },
  feedback: { minHeight: 52, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
});
