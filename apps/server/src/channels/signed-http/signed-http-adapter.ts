import type { Configuration } from '../../configuration';
import { createGuardedFetch } from '../../network/guarded-fetch';
import {
  getCredential,
  type AcceptedMessage,
  type ChannelAdapter,
  type ConnectedChannel,
  type OutboundContent,
  type OutboundMessage,
} from '../channel-adapter';
import { createUnsupportedContentError } from '../outbound-content';
import {
  classifyHttpStatus,
  createRejection,
  ProviderError,
  toConnectionResult,
  toSendResult,
} from '../provider-error';
import { sendProviderRequest, toMediaStream } from '../provider-request';
import { signRequest } from './request-signature';

/** Implements the outbound half of the protocol in docs/channels/signed-http.md. */
export function createSignedHttpAdapter({ ALLOW_PRIVATE_CALLBACK_URLS }: Configuration): ChannelAdapter {
  const guardedFetch = createGuardedFetch({ allowsPrivateAddresses: ALLOW_PRIVATE_CALLBACK_URLS });

  async function postCallback(channel: ConnectedChannel, event: object, signal?: AbortSignal): Promise<void> {
    const body = Buffer.from(JSON.stringify({ ...event, channelId: channel.id }));
    const signatureHeaders = signRequest(getCredential(channel, 'signingSecret'), body, new Date());
    const headers = { 'Content-Type': 'application/json', ...signatureHeaders };
    const init = { method: 'POST', headers, body, signal };

    const { ok, status, body: responseBody } = await sendProviderRequest(getCallbackUrl(channel), init, guardedFetch);
    // Only the status is significant, so an interrupted response body is not a failure.
    await responseBody?.cancel().catch(() => undefined);
    if (!ok) {
      const failure = status === 410 ? createRejection('recipient_unreachable') : classifyHttpStatus(status);
      throw new ProviderError(failure, `Callback failed: channelId=${channel.id}, status=${status}`);
    }
  }

  async function postMessage(
    channel: ConnectedChannel,
    { recipient, content, quotedProviderMessageId, callbackData }: OutboundMessage,
    signal: AbortSignal,
  ): Promise<AcceptedMessage> {
    const event = {
      type: 'message',
      id: callbackData,
      customerId: recipient.externalUserId,
      replyToId: quotedProviderMessageId,
      ...createContentFields(content),
    };
    await postCallback(channel, event, signal);
    return { providerMessageId: callbackData };
  }

  return {
    sendMessage: (channel, message, signal) => toSendResult(postMessage(channel, message, signal)),

    editMessage(channel, { recipient, providerMessageId, text }) {
      const event = { type: 'edit', customerId: recipient.externalUserId, messageId: providerMessageId, text };
      return toSendResult(postCallback(channel, event).then(() => ({ providerMessageId })));
    },

    // Customers never see the callback URL, so the channel has no address.
    testConnection: (channel) => toConnectionResult(postCallback(channel, { type: 'ping' }).then(() => null)),

    downloadMedia: async (_channel, url, signal) => toMediaStream(await guardedFetch(url, { signal })),
  };
}

/** A channel without `callbackUrl` only receives messages. */
function getCallbackUrl({ id, settings }: ConnectedChannel): string {
  if (settings.callbackUrl === undefined) {
    throw new ProviderError(createRejection('channel_restricted'), `settings.callbackUrl is not set: channelId=${id}`);
  }
  return settings.callbackUrl;
}

function createContentFields(content: OutboundContent): object {
  switch (content.type) {
    case 'text':
      return { text: content.text, attachment: null };
    case 'attachment': {
      const { kind, signedUrl, mime, fileName } = content.attachment;
      return { text: content.caption, attachment: { kind, url: signedUrl, mime, fileName } };
    }
    default:
      throw createUnsupportedContentError(content);
  }
}
