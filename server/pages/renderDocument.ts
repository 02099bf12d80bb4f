import { getChapterCoverPage } from '@/domain/manual';

import { createMarkup, type Markup } from '../markup';
import { MANUAL_TEXTS, TEXTS, type Language } from '../locales/languages';

type Page = { language: Language; theme: 'child' | 'parent'; title: string; content: Markup };

/** URLs are relative, so the pages also work below a path prefix. */
export function renderDocument({ language, theme, title, content }: Page): string {
  return createMarkup`<!doctype html>
    <html lang="${language}" class="theme-${theme}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Boltlings</title>
        <link rel="icon" href="assets/${getChapterCoverPage('head').id}.svg" />
        <link rel="stylesheet" href="assets/styles.css" />
      </head>
      <body>
        <main>${content}</main>
        <footer>
          <a href="manual">${MANUAL_TEXTS[language].title}</a>
          <a href="privacy">${TEXTS[language].privacy.title}</a>
        </footer>
      </body>
    </html>`.source;
}
