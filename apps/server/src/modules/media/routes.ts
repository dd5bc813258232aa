import fastifyStatic from '@fastify/static';
import { idParamsSchema, mediaSchema, uploadMediaQuerySchema, type ChannelType } from '@inbox/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { MediaRow } from '../../database/tables/media';
import { NotFoundError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';
import { getBearerToken } from '../../http/route-access';
import { authenticateUser, type AuthenticatedMember } from '../auth/authentication';
import { getAuthorizedConversation } from '../conversations/conversation-access';
import { getAttachedMedia, getAuthorizedMedia } from './media-access';
import { getMedia } from './media-json';
import { getMediaPath, verifyMediaSignature } from './media-urls';
import { describeVariant, mediaVariants, type MediaVariant } from './media-variants';
import { receiveUpload, registerUploadParser } from './receive-upload';

const downloadQuerySchema = z.object({
  expires: z.coerce.number().int().default(0),
  signature: z.string().optional().describe('Replaces the Authorization header until the Unix time in `expires`.'),
});

const DOWNLOAD_HEADERS = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  Vary: 'Authorization',
  // A file that a browser opens must not run scripts on this origin.
  'Content-Security-Policy': "default-src 'none'; sandbox",
  // The chat widget shows media on other origins.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export async function registerMediaRoutes(app: ApiServer, context: ServerContext): Promise<void> {
  await registerUploadParser(app);
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  app.post('/media', {
    schema: {
      summary: 'Upload a file in the multipart field "file"',
      consumes: ['multipart/form-data'],
      querystring: uploadMediaQuerySchema,
      response: { 201: mediaSchema },
    },
    handler: async (request, reply) => {
      const { member } = request;
      const { conversationId, kind, fileName } = request.query;
      const media = await receiveUpload(context, request, {
        workspaceId: member.workspaceId,
        uploaderUserId: member.userId,
        kind,
        fileName,
        channelType: conversationId === undefined ? undefined : await getChannelType(context, member, conversationId),
      });
      return reply.status(201).send(await getMedia(context, media.id));
    },
  });

  for (const variant of mediaVariants) {
    registerDownloadRoute(app, context, variant);
  }
}

function registerDownloadRoute(app: ApiServer, context: ServerContext, variant: MediaVariant): void {
  app.get(getMediaPath(':id', variant), {
    config: { access: 'public' },
    schema: {
      summary: `Download the ${variant} file`,
      description: 'Requires an access token or a signature. Supports range requests.',
      params: idParamsSchema,
      querystring: downloadQuerySchema,
    },
    handler: async (request, reply) => {
      const mediaId = request.params.id;
      const { expires, signature } = request.query;
      if (signature === undefined) {
        const { userId } = await authenticateUser(context, getBearerToken(request));
        return sendMediaFile(context, reply, await getAuthorizedMedia(context.database, userId, mediaId), variant);
      }

      verifyMediaSignature(context, { path: getMediaPath(mediaId, variant), expires, signature });
      return sendMediaFile(context, reply, await getAttachedMedia(context.database, mediaId), variant);
    },
  });
}

function sendMediaFile(
  { mediaStorage }: ServerContext,
  reply: FastifyReply,
  media: MediaRow,
  variant: MediaVariant,
): FastifyReply {
  if (!mediaStorage.hasFile(media.id, variant)) {
    throw new NotFoundError('not_found', `File not found: mediaId=${media.id}, variant=${variant}`);
  }
  const { mime, fileName } = describeVariant(media, variant);
  const sendOptions = { root: mediaStorage.getDirectory(media.id), acceptRanges: true };
  return reply.headers(DOWNLOAD_HEADERS).type(mime).download(variant, fileName, sendOptions);
}

async function getChannelType(
  { database }: ServerContext,
  member: AuthenticatedMember,
  conversationId: string,
): Promise<ChannelType> {
  const { channelId } = await getAuthorizedConversation(database, member, conversationId);
  const channel = await database
    .selectFrom('channels')
    .select('type')
    .where('id', '=', channelId)
    .executeTakeFirstOrThrow();
  return channel.type;
}
