import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

type PartText = { name: string; description: string; tip: string };

/** Returns a lookup of a catalogue part's texts in the current language. */
export function usePartText(): (partId: string) => PartText {
  const { t } = useTranslation('manualContent');

  return useCallback(
    // `partId` is data, so the compiler cannot check these keys; `defaultValue` permits them.
    (partId) => ({
      name: t(`parts.${partId}.name`, { defaultValue: partId }),
      description: t(`parts.${partId}.description`, { defaultValue: '' }),
      tip: t(`parts.${partId}.tip`, { defaultValue: '' }),
    }),
    [t],
  );
}
