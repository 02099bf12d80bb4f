import { createFakeServices } from '../../fakes/createFakeServices';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';

/** Uses icons mode, in which the manual must still show its words. */
export function renderManualPage(pageId: string, languageTag = 'en-GB') {
  return renderApp({
    services: createFakeServices({ languageTags: [languageTag] }),
    profiles: [createTestProfile({ readingMode: 'icons' })],
    route: { name: 'ManualPage', params: { pageId } },
  });
}
