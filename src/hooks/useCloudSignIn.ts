import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema, signInCodeSchema } from '@/domain/signIn';
import type { Credentials } from '@/services/token/TokenStore';
import type { AccountResult } from '@/state/actions/accountActions';
import { useSyncState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { useAccountRequest } from './useAccountRequest';

type InputError = 'emptyEmail' | 'invalidEmail' | 'invalidCode';

export type CloudSignIn = ReturnType<typeof useCloudSignIn>;

/** The state of a sign-in by e-mailed code, for the phone and the TV. */
export function useCloudSignIn({ isRecordingUploadEnabled = false } = {}) {
  const { t, i18n } = useTranslation('account');
  const { account } = useStores();
  const { credentials, failure } = useSyncState();
  const { isPending, errorMessage, sendRequest, clearError } = useAccountRequest();
  const [emailInput, setEmailInput] = useState(credentials?.email ?? '');
  const [codeInput, setCodeInput] = useState('');
  const [inputError, setInputError] = useState<InputError | null>(null);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');
  const [hasResentCode, setHasResentCode] = useState(false);
  const [unconfirmedCredentials, setUnconfirmedCredentials] = useState<Credentials | null>(null);

  function clearMessages(): void {
    setInputError(null);
    setHasResentCode(false);
    clearError();
  }

  function requestCode(address: string, onSent: () => void): void {
    clearMessages();
    setCodeInput('');
    sendRequest(() => account.requestCode(address, i18n.language), onSent);
  }

  function submitEmail(): void {
    const address = emailSchema.safeParse(emailInput).data;
    if (address === undefined) {
      setInputError(emailInput.trim() === '' ? 'emptyEmail' : 'invalidEmail');
      return;
    }
    requestCode(address, () => {
      setEmail(address);
      setStep('code');
    });
  }

  async function redeemCode(code: string): Promise<AccountResult> {
    const result = await account.redeemCode(email, code);
    if (result.status === 'failed') {
      return result;
    }
    if (account.isAccountSwitch(result.value)) {
      setUnconfirmedCredentials(result.value);
      return { status: 'ok' };
    }
    return account.signIn(result.value, isRecordingUploadEnabled);
  }

  /** Returns false when `input` is not a whole code. */
  function submitIfComplete(input: string): boolean {
    const code = signInCodeSchema.safeParse(input).data;
    if (code !== undefined) {
      sendRequest(() => redeemCode(code));
    }
    return code !== undefined;
  }

  function editEmail(): void {
    clearMessages();
    setStep('email');
  }

  function answerAccountSwitch(isAccepted: boolean): void {
    if (!unconfirmedCredentials) {
      return;
    }
    setUnconfirmedCredentials(null);
    if (isAccepted) {
      sendRequest(() => account.signIn(unconfirmedCredentials, isRecordingUploadEnabled));
    } else {
      account.revokeSession(unconfirmedCredentials);
      editEmail();
    }
  }

  return {
    step,
    emailInput,
    codeInput,
    /** The normalized address to which the code was sent. */
    email,
    errorMessage: inputError ? t(`inputErrors.${inputError}`) : errorMessage,
    isPending,
    hasResentCode,
    /** True until `answerAccountSwitch` is called. Never true in `downloadOnly` mode. */
    isConfirmingAccountSwitch: unconfirmedCredentials !== null && !isPending,
    isSignedIn: credentials !== null && failure !== 'unauthorized',

    changeEmailInput(input: string): void {
      clearMessages();
      setEmailInput(input);
    },
    /** Submits the code as soon as it is complete. */
    changeCodeInput(input: string): void {
      clearMessages();
      setCodeInput(input);
      submitIfComplete(input);
    },
    submitEmail,
    submitCode: () => setInputError(submitIfComplete(codeInput) ? null : 'invalidCode'),
    resendCode: () => requestCode(email, () => setHasResentCode(true)),
    editEmail,
    answerAccountSwitch,
  };
}
