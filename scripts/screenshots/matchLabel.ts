import { EN_RESOURCES } from '@/services/i18n/locales/en/resources';
import { ES_RESOURCES } from '@/services/i18n/locales/es/resources';

/** Matches a label in either language, with any text in place of its placeholders. */
export function matchLabel(selectLabel: (resources: typeof EN_RESOURCES) => string): RegExp {
  const labels = [EN_RESOURCES, ES_RESOURCES].map(selectLabel);
  return new RegExp(`^(${labels.join('|').replaceAll(/{{\w+}}/g, '[^:]*')})$`);
}
