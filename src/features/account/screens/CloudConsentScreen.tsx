import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { useExitOnBackground } from '@/components/parent-gate/useExitOnBackground';
import { PrimaryButton, ScrollContent, SettingsGroup } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

import { AccountLayout } from '../components/AccountLayout';
import { CloudIllustration } from '../components/CloudIllustration';
import { RadioRow } from '../components/RadioRow';
import { StoredDataGroup } from '../components/StoredDataGroup';
import { useHasRoomForIllustration } from '../hooks/useHasRoomForIllustration';

/** Says what the cloud copy stores and asks about recordings, before any address is typed. */
export function CloudConsentScreen({ navigation, route }: ScreenProps<'CloudConsent'>) {
  const { isRestoring } = route.params;
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  const [isRecordingUploadEnabled, setIsRecordingUploadEnabled] = useState<boolean | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasIllustration = useHasRoomForIllustration();
  useExitOnBackground();

  function submitChoice() {
    setHasSubmitted(true);
    if (isRecordingUploadEnabled !== null && navigation.isFocused()) {
      navigation.replace('CloudSignIn', { isRestoring, isRecordingUploadEnabled });
    }
  }

  return (
    <AccountLayout
      testID="CloudConsentScreen"
      title={t(isRestoring ? 'consent.restoreHeadline' : 'consent.headline')}
    >
      <ScrollContent>
        {hasIllustration && <CloudIllustration />}
        <StoredDataGroup />
        <SettingsGroup title={t('consent.question')} footer={t('consent.footer')}>
          <RadioRow
            label={t('consent.include')}
            isChecked={isRecordingUploadEnabled === true}
            onPress={() => setIsRecordingUploadEnabled(true)}
          />
          <RadioRow
            label={t('consent.exclude')}
            isChecked={isRecordingUploadEnabled === false}
            onPress={() => setIsRecordingUploadEnabled(false)}
          />
          {hasSubmitted && isRecordingUploadEnabled === null && (
            <NoticeRow variant="error" message={t('consent.unanswered')} />
          )}
        </SettingsGroup>
        <PrimaryButton icon={ArrowRight} label={t('consent.continue')} onPress={submitChoice} />
      </ScrollContent>
    </AccountLayout>
  );
}
