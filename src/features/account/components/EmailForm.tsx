import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ScrollContent, TextField } from '@/design-system';
import type { CloudSignIn } from '@/hooks/useCloudSignIn';

import { FormIntroduction } from './FormIntroduction';
import { SubmitButton } from './SubmitButton';

type Props = { signIn: CloudSignIn };

export function EmailForm({ signIn }: Props) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn.email' });

  return (
    <ScrollContent>
      <FormIntroduction icon={Mail} headline={t('headline')} summary={t('summary')} />
      <TextField
        label={t('label')}
        value={signIn.emailInput}
        errorMessage={signIn.errorMessage}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={signIn.changeEmailInput}
        onSubmitEditing={signIn.submitEmail}
      />
      <SubmitButton
        icon={Send}
        label={t('submit')}
        isPending={signIn.isPending}
        onPress={signIn.submitEmail}
      />
    </ScrollContent>
  );
}
