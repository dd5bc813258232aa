import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { REPOSITORY_ROOT } from '../../environment';
import type { ApiServer } from '../../http/api-server';
import { allowPublicAccess } from '../../http/route-access';

const PAGES_DIRECTORY = join(REPOSITORY_ROOT, 'apps/web/dist/pages');
const LOADER_DIRECTORY = join(REPOSITORY_ROOT, 'apps/web/dist/loader');

const PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'self'",
    // Mantine writes its theme variables into a style element.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "object-src 'none'",
  ].join('; '),
  'X-Frame-Options': 'DENY',
};

/** Websites of other origins load the widget's scripts and fonts. */
const EMBEDDABLE_HEADERS = { 'Cross-Origin-Resource-Policy': 'cross-origin' };

/** Files whose URL stays the same between builds, so browsers revalidate them at every use. */
const entryFiles = [
  { url: '/console', directory: PAGES_DIRECTORY, fileName: 'console.html', headers: PAGE_HEADERS },
  { url: '/console/*', directory: PAGES_DIRECTORY, fileName: 'console.html', headers: PAGE_HEADERS },
  { url: '/account/delete', directory: PAGES_DIRECTORY, fileName: 'account-deletion.html', headers: PAGE_HEADERS },
  { url: '/widget.js', directory: LOADER_DIRECTORY, fileName: 'widget.js', headers: EMBEDDABLE_HEADERS },
  { url: '/widget-panel.js', directory: PAGES_DIRECTORY, fileName: 'widget-panel.js', headers: EMBEDDABLE_HEADERS },
];

const assetParamsSchema = z.object({ fileName: z.string().regex(/^[\w-]+(\.[\w-]+)+$/) });

/** Serves the build of `apps/web`. */
export async function registerWebPageRoutes(app: ApiServer): Promise<void> {
  allowPublicAccess(app);
  await app.register(fastifyStatic, { serve: false, preCompressed: true });

  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/console'));

  for (const { url, directory, fileName, headers } of entryFiles) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.headers(headers).sendFile(fileName, directory));
  }

  // An asset's name contains a hash of its content.
  app.get('/assets/:fileName', { schema: { hide: true, params: assetParamsSchema } }, ({ params }, reply) =>
    reply
      .headers(EMBEDDABLE_HEADERS)
      .sendFile(params.fileName, join(PAGES_DIRECTORY, 'assets'), { maxAge: '1y', immutable: true }),
  );
}
