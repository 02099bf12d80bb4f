import { PART_CATALOG } from '@/domain/partCatalog';

import { createMarkup } from '../../server/markup';
import { MANUAL_TEXTS } from '../../server/locales/languages';
import { startTestServer, type TestServer } from './support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function fetchText(path: string, languageTag = 'en') {
  const response = await fetch(`${server.url}/${path}`, {
    headers: { 'accept-language': languageTag },
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

function listStrings(value: string | object): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

test('reports liveness without a token', async () => {
  expect(await fetchText('health')).toMatchObject({ status: 200, text: '{"status":"ok"}' });
});

describe.each(['manual', 'privacy'])('GET /%s', (page) => {
  test.each([
    ['es-MX,es;q=0.9,en;q=0.8', 'es'],
    ['es;q=0.1,en', 'en'],
    ['ja', 'en'],
  ])('answers Accept-Language %s in %s', async (languageTag, expectedLanguage) => {
    const { headers, text } = await fetchText(page, languageTag);

    expect(text).toContain(`<html lang="${expectedLanguage}"`);
    expect(headers.get('vary')).toBe('accept-language');
  });

  test('refers only to files that this server has', async () => {
    const { text } = await fetchText(page);

    const paths = new Set(text.match(/(?<=(src|href)=")[^"#]+/g));

    expect(paths).toContain('assets/styles.css');
    for (const path of paths) {
      expect([path, (await fetchText(path)).status]).toEqual([path, 200]);
    }
  });

  test('forbids content from other origins', async () => {
    const { headers } = await fetchText(page);

    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none'(;[\w-]+ '(self|none)')+$/,
    );
  });
});

test.each(['en', 'es'] as const)('shows every text of the %s manual', async (language) => {
  const { parts, chapters, gizmos, toolsets, tools, ethics } = MANUAL_TEXTS[language];
  const expectedTexts = listStrings([parts, chapters, gizmos, toolsets, tools, ethics]);

  const { text } = await fetchText('manual', language);

  expect(expectedTexts.filter((entry) => !text.includes(createMarkup`${entry}`.source))).toEqual(
    [],
  );
});

test('shows a picture of every part', async () => {
  const { text } = await fetchText('manual');

  expect(PART_CATALOG.filter(({ id }) => !text.includes(`src="assets/${id}.svg"`))).toEqual([]);
});

test('serves the fonts that the style sheet names', async () => {
  const { text } = await fetchText('assets/styles.css');
  const fileNames = text.match(/(?<=url\()[^)]+/g) ?? [];

  const responses = await Promise.all(fileNames.map((fileName) => fetchText(`assets/${fileName}`)));

  const contentTypes = responses.map(({ headers }) => headers.get('content-type'));
  expect(contentTypes).toEqual(['font/ttf', 'font/ttf']);
});

test.each(['missing.svg', '..%2Fpackage.json'])('has no asset %s', async (fileName) => {
  expect((await fetchText(`assets/${fileName}`)).status).toBe(404);
});
