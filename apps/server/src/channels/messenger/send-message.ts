import type { SendableMediaKind } from '@inbox/domain';
import { z } from 'zod';
import type { AcceptedMessage, OutboundContent, OutboundMessage } from '../channel-adapter';
import type { GraphClient } from '../meta/graph-client';
import { createUnsupportedContentError, toChoices, toFile } from '../outbound-content';
import { providerIdSchema } from '../provider-schemas';

/** Features of the Send API that Messenger documents and Instagram does not. */
export interface SendApiFeatures {
  /** Without it, Meta fetches an attachment from its signed URL. */
  supportsFileUpload: boolean;
  supportsMetadata: boolean;
}

const attachmentTypesByKind: Record<SendableMediaKind, string> = {
  image: 'image',
  video: 'video',
  voice: 'audio',
  document: 'file',
};

const sendResponseSchema = z.object({ message_id: providerIdSchema });

export async function sendMessengerMessage(
  graph: GraphClient,
  { supportsFileUpload, supportsMetadata }: SendApiFeatures,
  { recipient, content, quotedProviderMessageId, callbackData, requiresHumanAgentTag }: OutboundMessage,
  signal: AbortSignal,
): Promise<AcceptedMessage> {
  const fields = {
    recipient: { id: recipient.externalUserId },
    ...(requiresHumanAgentTag ? { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' } : { messaging_type: 'RESPONSE' }),
    message: {
      ...createMessageObject(content, supportsFileUpload),
      metadata: supportsMetadata ? callbackData : undefined,
    },
    reply_to: quotedProviderMessageId === null ? undefined : { mid: quotedProviderMessageId },
    filedata: content.type === 'attachment' && supportsFileUpload ? toFile(content.attachment) : undefined,
  };
  const response = await graph.post(['me', 'messages'], fields, sendResponseSchema, signal);
  return { providerMessageId: response.message_id };
}

function createMessageObject(content: OutboundContent, supportsFileUpload: boolean): object {
  switch (content.type) {
    case 'text':
      return { text: content.text };
    case 'choices':
      return {
        text: content.text,
        quick_replies: toChoices(content.labels).map(({ id, title }) => ({ content_type: 'text', title, payload: id })),
      };
    case 'attachment': {
      const { kind, signedUrl } = content.attachment;
      const payload = supportsFileUpload ? { is_reusable: false } : { url: signedUrl };
      return { attachment: { type: attachmentTypesByKind[kind], payload } };
    }
    case 'template':
      throw createUnsupportedContentError(content);
  }
}
