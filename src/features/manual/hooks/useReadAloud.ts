import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** Reading stops when the caller unmounts, its screen loses focus or the app is in the background. */
export function useReadAloud(text: string) {
  const { speech } = useServices();
  const navigation = useNavigation();
  const { language, resolvedLanguage = language } = useTranslation().i18n;
  const [isReading, setIsReading] = useState(false);

  useEffect(() => {
    if (!isReading) {
      return;
    }
    const endReading = () => setIsReading(false);
    const stopUtterance = speech.speakText(text, resolvedLanguage, endReading);
    const removeBlurListener = navigation.addListener('blur', endReading);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        endReading();
      }
    });
    return () => {
      stopUtterance();
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [isReading, navigation, resolvedLanguage, speech, text]);

  return { isReading, toggleReading: () => setIsReading(!isReading) };
}
