import { BYTES_PER_MEGABYTE, idParamsSchema } from '@inbox/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { signatureHeadersSchema } from '../../channels/signed-http/request-signature';
import {
  getVerifiedChannelId,
  META_WEBHOOK_PATH,
  SIGNED_HTTP_WEBHOOK_PATH,
  TELEGRAM_WEBHOOK_PATH,
} from '../../channels/webhook-endpoints';
import type { ServerContext } from '../../context';
import { ForbiddenError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';
import { allowPublicAccess } from '../../http/route-access';
import { receiveSignedHttpWebhook, receiveTelegramWebhook } from './webhooks/channel-webhooks';
import { receiveMetaWebhook } from './webhooks/meta-webhook';

/** Meta sends batches of up to 3 MB. */
const MAX_WEBHOOK_BODY_BYTES = 4 * BYTES_PER_MEGABYTE;

/** A missing secret is refused by the handler with the same status as a wrong one. */
const secretSchema = z.string().default('');

const handshakeQuerySchema = z.object({
  'hub.mode': z.string().optional(),
  'hub.verify_token': secretSchema,
  'hub.challenge': z.string().default(''),
});

export function registerWebhookRoutes(app: ApiServer, context: ServerContext): void {
  allowPublicAccess(app);

  // A signature covers the bytes as they were sent, which parsing and serializing would change.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: MAX_WEBHOOK_BODY_BYTES }, (_request, body, done) =>
    done(null, body),
  );

  app.get(META_WEBHOOK_PATH, {
    schema: { summary: 'Respond to Meta’s webhook handshake', querystring: handshakeQuerySchema },
    handler: ({ query }) => {
      const channelId = getVerifiedChannelId(context.configuration, query['hub.verify_token']);
      if (query['hub.mode'] !== 'subscribe' || channelId === null) {
        throw new ForbiddenError('invalid_request', 'Expected hub.mode=subscribe and the verifyToken of a channel');
      }
      return query['hub.challenge'];
    },
  });

  app.post(META_WEBHOOK_PATH, {
    schema: {
      summary: 'Receive WhatsApp, Messenger and Instagram events',
      headers: z.object({ 'x-hub-signature-256': secretSchema }),
    },
    handler: (request) => receiveMetaWebhook(context, getRawBody(request), request.headers['x-hub-signature-256']),
  });

  app.post(`${TELEGRAM_WEBHOOK_PATH}/:id`, {
    schema: {
      summary: 'Receive a Telegram update',
      params: idParamsSchema,
      headers: z.object({ 'x-telegram-bot-api-secret-token': secretSchema }),
    },
    handler: (request) => {
      const secretToken = request.headers['x-telegram-bot-api-secret-token'];
      return receiveTelegramWebhook(context, request.params.id, getRawBody(request), secretToken);
    },
  });

  app.post(`${SIGNED_HTTP_WEBHOOK_PATH}/:id`, {
    schema: {
      summary: 'Receive events of a signed HTTP channel',
      params: idParamsSchema,
      headers: signatureHeadersSchema,
    },
    handler: (request) => receiveSignedHttpWebhook(context, request.params.id, getRawBody(request), request.headers),
  });
}

/** Fastify does not run the body parser for a request that has no body. */
function getRawBody({ body }: Pick<FastifyRequest, 'body'>): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}
