import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/NoticeRow';
import { ParentScreenLayout } from '@/components/ParentScreenLayout';
import { TwoColumnContent } from '@/components/TwoColumnContent';
import { PrimaryButton, SettingsGroup } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';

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

  function submitChoice() {
    setHasSubmitted(true);
    if (isRecordingUploadEnabled !== null && navigation.isFocused()) {
      navigation.replace('CloudSignIn', { isRestoring, isRecordingUploadEnabled });
    }
  }

  const firstColumn = (
    <>
      {hasIllustration && <CloudIllustration />}
      <StoredDataGroup />
    </>
  );
  const secondColumn = (
    <>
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
    </>
  );

  return (
    <ParentScreenLayout
      testID="CloudConsentScreen"
      title={t(isRestoring ? 'consent.restoreHeadline' : 'consent.headline')}
    >
      <TwoColumnContent firstColumn={firstColumn} secondColumn={secondColumn} />
    </ParentScreenLayout>
  );
}
