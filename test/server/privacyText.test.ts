import enParentTexts from '@/services/i18n/locales/en/parent.json';
import esParentTexts from '@/services/i18n/locales/es/parent.json';

import { TEXTS } from '../../server/locales/languages';

/** The page covers these topics in words of its own. */
const REWORDED_TOPIC_IDS = ['storage', 'cloud', 'deletion'];

describe.each([
  ['en', enParentTexts],
  ['es', esParentTexts],
] as const)('the privacy page in %s', (language, { privacy }) => {
  const appTopics = Object.entries(privacy.topics).filter(
    ([topicId]) => !REWORDED_TOPIC_IDS.includes(topicId),
  );

  test.each(appTopics)("repeats the app's %s topic", (_topicId, { body }) => {
    const pageText = JSON.stringify(TEXTS[language].privacy).replaceAll('’', "'");

    expect(pageText).toContain(body);
  });
});
