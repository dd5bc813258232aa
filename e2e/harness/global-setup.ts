import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { runExpo } from '@inbox/scripts/expo-cli';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { execa } from 'execa';
import fastify from 'fastify';

/**
 * Builds the targets in `E2E_BUILD` and serves the exported preview.
 * `PREVIEW_URL` selects a preview that is already running instead.
 */
export default async function prepareBuilds() {
  const { E2E_BUILD = 'preview,production', PREVIEW_URL } = process.env;
  const builds = [];
  if (E2E_BUILD.includes('production')) {
    console.log('Building the server, the web app and the simulator page');
    builds.push(execa({ cwd: REPOSITORY_ROOT })`npm run build --workspaces --if-present`);
  }
  if (E2E_BUILD.includes('preview') && !PREVIEW_URL) {
    console.log('Exporting the preview');
    builds.push(runExpo('dev/preview', ['export', '--platform=web']));
  }
  await Promise.all(builds);
  return PREVIEW_URL ? undefined : servePreview();
}

/** Sets `PREVIEW_URL` for the workers. Returns the function that stops the server. */
async function servePreview() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: join(REPOSITORY_ROOT, 'dev/preview/dist') });
  server.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
