import type { MessageContent } from '@inbox/domain';
import type { InboundAttachment, MessagePayload } from './inbound-event';

type ContactCard = Extract<MessageContent, { type: 'contact_card' }>['cards'][number];

interface SharedLocation {
  latitude: number;
  longitude: number;
  name?: string;
  address?: string;
}

export function createAttachmentPayload(attachment: InboundAttachment, caption?: string): MessagePayload {
  return { kind: attachment.kind, body: caption, attachments: [attachment] };
}

export function createButtonReplyPayload(title: string, payload: string | undefined): MessagePayload {
  return { kind: 'text', body: title, content: { type: 'button_reply', payload: payload ?? null } };
}

/** `body` repeats the name for the inbox preview and for search. */
export function createLocationPayload({ latitude, longitude, name, address }: SharedLocation): MessagePayload {
  return {
    kind: 'location',
    body: name,
    content: { type: 'location', latitude, longitude, name: name ?? null, address: address ?? null },
  };
}

/** `body` repeats the first card's name for the inbox preview and for search. */
export function createContactCardPayload(cards: ContactCard[]): MessagePayload {
  return { kind: 'contact_card', body: cards[0]?.name ?? undefined, content: { type: 'contact_card', cards } };
}

/** Joins the parts that are present. Returns undefined when none is. */
export function joinText(parts: (string | null | undefined)[], separator: string): string | undefined {
  const text = parts.filter(Boolean).join(separator);
  return text === '' ? undefined : text;
}
