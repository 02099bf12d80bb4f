import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useActiveProfile, useProfiles, useSettings } from '@/state/hooks';

/**
 * Speaks the translated `prompt` in icons mode while the speech setting is on, and again whenever
 * `repeatKey` changes. Stops when `prompt` becomes null, the screen loses focus or the caller
 * unmounts. `prompt` must not contain a name, because the speech engine may use a network service.
 */
export function useSpokenPrompt(prompt: string | null, repeatKey?: unknown): void {
  const { speech } = useServices();
  const { language, resolvedLanguage = language } = useTranslation().i18n;
  const { isSpeechEnabled } = useSettings();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  // Before a profile is selected, any of the children may be the listener.
  const candidateProfiles = activeProfile ? [activeProfile] : profiles;
  const isIconsMode = candidateProfiles.some(({ readingMode }) => readingMode === 'icons');
  const canSpeak = useIsFocused() && isSpeechEnabled && isIconsMode;

  useEffect(() => {
    if (canSpeak && prompt !== null) {
      return speech.speakText(prompt, resolvedLanguage);
    }
  }, [canSpeak, prompt, repeatKey, resolvedLanguage, speech]);
}
