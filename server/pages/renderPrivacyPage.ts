import { getManualPage } from '@/domain/manual';

import { createMarkup, type Markup } from '../markup';
import { TEXTS, type Language } from '../locales/languages';
import { renderImage } from './pictures';
import { renderDocument } from './renderDocument';

const PICTURE_ID = getManualPage('ethics-consent').id;

type PrivacySection = { title: string; topics: Record<string, { title: string; body: string }> };

function renderSection(section: PrivacySection): Markup {
  const rows = Object.values(section.topics).map(
    ({ title, body }) =>
      createMarkup`<dt>${title}</dt>
        <dd>${body}</dd>`,
  );
  return createMarkup`<section class="group">
    <h2>${section.title}</h2>
    <dl>${rows}</dl>
  </section>`;
}

export function renderPrivacyPage(language: Language): string {
  const { title, headline, summary, sections } = TEXTS[language].privacy;
  const content = createMarkup`<header class="cover">
      ${renderImage(PICTURE_ID)}
      <p class="brand">Boltlings · ${title}</p>
      <h1>${headline}</h1>
      <p class="summary">${summary}</p>
    </header>
    ${Object.values(sections).map(renderSection)}`;
  return renderDocument({ language, theme: 'parent', title, content });
}
