import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { runExpo } from '@inbox/scripts/expo-cli';
import { execa } from 'execa';
import fastify from 'fastify';

/**
 * Builds the targets in `E2E_BUILD` and serves the exported preview.
 * `PREVIEW_URL` selects a preview that is already running instead.
 */
export default async function prepareBuilds() {
  const buildTargets = (process.env.E2E_BUILD ?? 'preview,production').split(',');
  if (buildTargets.includes('production')) {
    console.log('Building the server and the web app');
    await execa({ cwd: REPOSITORY_ROOT })`npm run build`;
  }
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  if (buildTargets.includes('preview')) {
    console.log('Exporting the preview');
    await runExpo('dev/preview', ['export', '--platform=web']);
  }
  const previewServer = fastify({ forceCloseConnections: true });
  await previewServer.register(fastifyStatic, { root: join(REPOSITORY_ROOT, 'dev/preview/dist') });
  previewServer.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
  process.env.PREVIEW_URL = await previewServer.listen({ host: '127.0.0.1', port: 0 });
  return () => previewServer.close();
}
