import {
  CHAPTER_IDS,
  getChapterCoverPage,
  listChapterPages,
  type ChapterId,
} from '@/domain/manual';

import { createMarkup, type Markup } from '../markup';
import { MANUAL_TEXTS, TEXTS, type Language } from '../locales/languages';
import { COVER_PICTURE_ID, renderImage, renderPagePicture } from './pictures';
import { renderDocument } from './renderDocument';
import { renderManualCard } from './renderManualCard';

function renderChapterLink(chapterId: ChapterId, language: Language): Markup {
  return createMarkup`<a href="#${chapterId}">
    ${renderPagePicture(getChapterCoverPage(chapterId))}
    <span>${MANUAL_TEXTS[language].chapters[chapterId].title}</span>
  </a>`;
}

function renderChapter(chapterId: ChapterId, language: Language): Markup {
  const { title, summary } = MANUAL_TEXTS[language].chapters[chapterId];
  const cards = listChapterPages(chapterId).map((page) => renderManualCard(page, language));
  return createMarkup`<section class="chapter" id="${chapterId}">
    <header>
      <h2>${title}</h2>
      <a class="button" href="#contents">${TEXTS[language].manual.contents}</a>
    </header>
    <p class="summary">${summary}</p>
    <div class="cards">${cards}</div>
  </section>`;
}

export function renderManualPage(language: Language): string {
  const { title } = MANUAL_TEXTS[language];
  const { contents, summary } = TEXTS[language].manual;
  const content = createMarkup`<header class="cover">
      ${renderImage(COVER_PICTURE_ID)}
      <p class="brand">Boltlings</p>
      <h1>${title}</h1>
      <p class="summary">${summary}</p>
    </header>
    <nav id="contents" aria-label="${contents}">
      ${CHAPTER_IDS.map((chapterId) => renderChapterLink(chapterId, language))}
    </nav>
    ${CHAPTER_IDS.map((chapterId) => renderChapter(chapterId, language))}`;
  return renderDocument({ language, theme: 'child', title, content });
}
