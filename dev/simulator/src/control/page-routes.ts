import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { drawPerfumeBottle, scentSchema } from '../media/perfume-bottle';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** What the page shows about the inbox server. */
export interface ServerOverview {
  previewUrl: string;
  consoleUrl: string;
  embedSnippet: string | null;
  pushes: { token: string; title: string; body: string; badgeCount: number; data: object | null }[];
  mails: ReceivedMail[];
}

/** Serves the output of this package's `build` script. */
export async function registerPageRoutes(
  app: FastifyInstance,
  getOverview: () => Promise<ServerOverview>,
): Promise<void> {
  await app.register(fastifyStatic, { root: fileURLToPath(new URL('../../dist', import.meta.url)) });

  app.get('/control/server', getOverview);

  app.get('/products/:scent', async ({ params }, reply) => {
    const { scent } = z.object({ scent: scentSchema }).parse(params);
    return reply.type('image/jpeg').send(await drawPerfumeBottle(scent));
  });
}
