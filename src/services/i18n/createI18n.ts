import { createInstance, type i18n as I18n } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';

import { EN_RESOURCES } from './locales/en/resources';
import { ES_RESOURCES } from './locales/es/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof EN_RESOURCES;
  }
}

export const RESOURCES = { en: EN_RESOURCES, es: ES_RESOURCES };

const FALLBACK_LANGUAGE = 'en';

function isLanguageSupported(languageTag: string): boolean {
  return Object.keys(RESOURCES).some((language) => languageTag.split('-')[0] === language);
}

/**
 * Returns an initialized instance for the first supported entry of `languageTags`.
 * `language` keeps the region (`es-MX`), which number formatting uses.
 */
export function createI18n(languageTags: readonly string[]): I18n {
  const i18n = createInstance().use(resourcesToBackend(RESOURCES));
  // With `initAsync: false` and bundled resources, `init` completes before it returns.
  void i18n.init({
    lng: languageTags.find(isLanguageSupported) ?? FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    load: 'languageOnly',
    ns: Object.keys(EN_RESOURCES),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
