import { detectTextDirection } from '@inbox/domain';
import { z } from 'zod';
import type {
  AcceptedMessage,
  CustomerIdentity,
  OutboundAttachment,
  OutboundContent,
  OutboundMessage,
} from '../channel-adapter';
import type { GraphClient } from '../meta/graph-client';
import { toChoices } from '../outbound-content';
import { createListSchema, providerIdSchema } from '../provider-schemas';
import { uploadMedia, type MediaObject } from './media';
import { webhookContactSchema } from './parse-customer';
import { createTemplateObject } from './template-message';

const MAX_REPLY_BUTTON_COUNT = 3;

const sendResponseSchema = z.object({
  contacts: createListSchema(webhookContactSchema),
  messages: z.tuple([z.object({ id: providerIdSchema })]),
});

export async function sendWhatsAppMessage(
  graph: GraphClient,
  phoneNumberId: string,
  { recipient, content, quotedProviderMessageId, callbackData }: OutboundMessage,
  signal: AbortSignal,
): Promise<AcceptedMessage> {
  const fields = {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    ...createRecipientFields(recipient),
    ...(await createContentFields(content, (attachment) => uploadMedia(graph, phoneNumberId, attachment, signal))),
    context: quotedProviderMessageId === null ? undefined : { message_id: quotedProviderMessageId },
    biz_opaque_callback_data: callbackData,
  };
  const { contacts, messages } = await graph.post([phoneNumberId, 'messages'], fields, sendResponseSchema, signal);

  const [contact] = contacts;
  return {
    providerMessageId: messages[0].id,
    recipient: contact && { externalUserId: contact.user_id ?? null, externalPhone: contact.wa_id ?? null },
  };
}

/** Prefers the phone number, because Meta refuses some template categories for a BSUID. */
function createRecipientFields({ externalPhone, externalUserId }: CustomerIdentity): object {
  return externalPhone === null ? { recipient: externalUserId } : { to: `+${externalPhone}` };
}

async function createContentFields(
  content: OutboundContent,
  uploadAttachment: (attachment: OutboundAttachment) => Promise<MediaObject>,
): Promise<object> {
  switch (content.type) {
    case 'text':
      return { type: 'text', text: { body: content.text, preview_url: true } };
    case 'choices':
      return { type: 'interactive', interactive: createChoicesObject(content.text, content.labels) };
    case 'attachment':
      return createMediaFields(content.attachment, await uploadAttachment(content.attachment), content.caption);
    case 'template': {
      const headerMedia = content.headerAttachment && (await uploadAttachment(content.headerAttachment));
      return { type: 'template', template: createTemplateObject(content.template, content.values, headerMedia) };
    }
  }
}

function createMediaFields({ kind, mime }: OutboundAttachment, media: MediaObject, caption: string | null): object {
  if (kind === 'voice') {
    // Only Ogg/Opus can be a voice note. A recording that was not converted is sent as an audio file.
    return { type: 'audio', audio: mime.startsWith('audio/ogg') ? { ...media, voice: true } : media };
  }
  return { type: kind, [kind]: { ...media, caption: caption ?? undefined } };
}

function createChoicesObject(text: string, labels: string[]): object {
  const choices = toChoices(labels);
  if (choices.length <= MAX_REPLY_BUTTON_COUNT) {
    return { type: 'button', body: { text }, action: { buttons: choices.map((reply) => ({ type: 'reply', reply })) } };
  }
  const listButtonLabel = detectTextDirection(text) === 'rtl' ? 'عرض الخيارات' : 'View options';
  return { type: 'list', body: { text }, action: { button: listButtonLabel, sections: [{ rows: choices }] } };
}
