import { createI18n, RESOURCES } from '@/services/i18n/createI18n';

import { TEXTS as SERVER_TEXTS } from '../../../server/locales/languages';

function flattenTexts(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listKeys(resource: object): string[] {
  return flattenTexts(resource)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resource: object): string[] {
  return flattenTexts(resource)
    .flatMap(([key, text]) => (text.match(/{{\w+/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

describe.each([
  ['app', RESOURCES],
  ['server', SERVER_TEXTS],
])('the texts of the %s', (_name, texts) => {
  test('have the same keys in English and Spanish', () => {
    expect(listKeys(texts.es)).toEqual(listKeys(texts.en));
  });

  test('have the same placeholders in English and Spanish', () => {
    expect(listPlaceholders(texts.es)).toEqual(listPlaceholders(texts.en));
  });

  test('have no empty text', () => {
    expect(flattenTexts(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('the app has no plural keys, because Hermes lacks Intl.PluralRules', () => {
  const pluralKeys = listKeys(RESOURCES).filter((key) =>
    /_(zero|one|two|few|many|other)$/.test(key),
  );

  expect(pluralKeys).toEqual([]);
});

test.each([
  { languageTags: ['en-GB'], expectedText: 'Back' },
  { languageTags: ['es-MX'], expectedText: 'Atrás' },
  { languageTags: ['ca-ES', 'es-ES', 'en-US'], expectedText: 'Atrás' },
  { languageTags: ['ja-JP'], expectedText: 'Back' },
  { languageTags: [], expectedText: 'Back' },
])('translates to "$expectedText" for $languageTags', ({ languageTags, expectedText }) => {
  expect(createI18n(languageTags).t('back')).toBe(expectedText);
});
