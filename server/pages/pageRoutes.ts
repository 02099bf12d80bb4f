import type { FastifyPluginAsync } from 'fastify';

import { negotiateLanguage } from '../locales/languages';
import { renderManualPage } from './renderManualPage';
import { renderPrivacyPage } from './renderPrivacyPage';
import { findStaticAsset } from './staticAssets';

const PAGE_RENDERERS = { '/manual': renderManualPage, '/privacy': renderPrivacyPage };
const CACHE_CONTROL = 'public, max-age=3600';

export const registerPageRoutes: FastifyPluginAsync = async (scope) => {
  for (const [url, renderPage] of Object.entries(PAGE_RENDERERS)) {
    scope.get(url, (request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .headers({ 'cache-control': CACHE_CONTROL, vary: 'accept-language' })
        .send(renderPage(negotiateLanguage(request))),
    );
  }

  scope.get<{ Params: { fileName: string } }>('/assets/:fileName', ({ params }, reply) => {
    const asset = findStaticAsset(params.fileName);
    return asset
      ? reply.type(asset.contentType).header('cache-control', CACHE_CONTROL).send(asset.content)
      : reply.callNotFound();
  });
};
