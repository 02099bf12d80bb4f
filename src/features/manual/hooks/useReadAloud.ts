import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/services/ServicesContext';

/** Reading stops when the caller unmounts, its screen loses focus or the app is in the background. */
export function useReadAloud(text: string) {
  const { speech } = useServices();
  const isScreenActive = useIsScreenActive();
  const { language, resolvedLanguage = language } = useTranslation().i18n;
  const [isReading, setIsReading] = useState(false);
  if (isReading && !isScreenActive) {
    setIsReading(false);
  }

  useEffect(() => {
    if (isReading) {
      return speech.speakText(text, resolvedLanguage, () => setIsReading(false));
    }
  }, [isReading, resolvedLanguage, speech, text]);

  return { isReading, toggleReading: () => setIsReading(!isReading) };
}
