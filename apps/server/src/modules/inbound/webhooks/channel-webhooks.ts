import type { ChannelType } from '@inbox/domain';
import { z } from 'zod';
import { getCredential, type ConnectedChannel } from '../../../channels/channel-adapter';
import { signedHttpBodySchema } from '../../../channels/signed-http/parse-events';
import { hasValidSignature, type SignatureHeaders } from '../../../channels/signed-http/request-signature';
import { parseTelegramUpdate } from '../../../channels/telegram/parse-update';
import { getVerifiedChannelId } from '../../../channels/webhook-endpoints';
import type { ServerContext } from '../../../context';
import { InvalidRequestError, UnauthorizedError } from '../../../http/api-errors';
import { createChannelNotFoundError, findConnectedChannel } from '../../channels/connected-channels';
import { ingestEvents } from '../ingest-events';
import { parseWebhookBody } from './webhook-body';

export async function receiveTelegramWebhook(
  context: ServerContext,
  channelId: string,
  rawBody: Buffer,
  secretToken: string,
): Promise<void> {
  if (getVerifiedChannelId(context.configuration, secretToken) !== channelId) {
    throw new UnauthorizedError('invalid_signature', `Secret token does not match channelId=${channelId}`);
  }
  const channel = await getChannelOfType(context, channelId, 'telegram');
  await ingestEvents(context, channel, parseTelegramUpdate(parseWebhookBody(rawBody)));
}

export async function receiveSignedHttpWebhook(
  context: ServerContext,
  channelId: string,
  rawBody: Buffer,
  headers: SignatureHeaders,
): Promise<void> {
  const channel = await getChannelOfType(context, channelId, 'other');
  if (!hasValidSignature(getCredential(channel, 'signingSecret'), rawBody, headers, new Date())) {
    throw new UnauthorizedError('invalid_signature', 'X-Inbox-Signature is wrong, or X-Inbox-Timestamp is not current');
  }

  const result = signedHttpBodySchema.safeParse(parseWebhookBody(rawBody));
  if (!result.success) {
    throw new InvalidRequestError('invalid_request', z.prettifyError(result.error));
  }
  await ingestEvents(context, channel, result.data.events);
}

async function getChannelOfType(
  context: ServerContext,
  channelId: string,
  type: ChannelType,
): Promise<ConnectedChannel> {
  const channel = await findConnectedChannel(context, channelId);
  if (channel?.type !== type) {
    throw createChannelNotFoundError(channelId);
  }
  return channel;
}
