import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { useCloudSignIn } from '@/hooks/useCloudSignIn';
import type { ScreenProps } from '@/navigation/routes';

import { AccountDialog } from '../components/AccountDialog';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { useSignInNavigation } from '../hooks/useSignInNavigation';

/** It stays open in the background, because the parent leaves the app to read the e-mail. */
export function CloudSignInScreen(screenProps: ScreenProps<'CloudSignIn'>) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  const signIn = useCloudSignIn(screenProps.route.params);
  useSignInNavigation(screenProps, signIn);

  const overlay = signIn.isConfirmingAccountSwitch && (
    <AccountDialog
      icon={ArrowLeftRight}
      tone="primary"
      title={t('accountSwitch.title')}
      message={t('accountSwitch.message', { email: signIn.email })}
      confirmLabel={t('accountSwitch.confirm')}
      onConfirm={() => signIn.answerAccountSwitch(true)}
      onCancel={() => signIn.answerAccountSwitch(false)}
    />
  );

  return (
    <ParentScreenLayout
      testID="CloudSignInScreen"
      title={t('title')}
      overlay={overlay}
      canStayOpenInBackground
    >
      {signIn.step === 'email' ? <EmailForm signIn={signIn} /> : <CodeForm signIn={signIn} />}
    </ParentScreenLayout>
  );
}
