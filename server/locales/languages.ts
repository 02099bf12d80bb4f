import accepts from 'accepts';
import type { FastifyRequest } from 'fastify';

import enManual from '@assets/manual/en.json';
import esManual from '@assets/manual/es.json';

import en from './en.json';
import es from './es.json';

const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TEXTS: Record<Language, typeof en> = { en, es };

type PartText = { name: string; description: string; tip: string };
type ManualText = typeof enManual & { parts: Partial<Record<string, PartText>> };

export const MANUAL_TEXTS: Record<Language, ManualText> = { en: enManual, es: esManual };

/** Returns the best match for the Accept-Language header, or English when there is none. */
export function negotiateLanguage(request: FastifyRequest): Language {
  const bestMatch = accepts(request.raw).language(...LANGUAGES);
  return LANGUAGES.find((language) => language === bestMatch) ?? 'en';
}
