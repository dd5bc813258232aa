import { createHash } from 'node:crypto';
import type { InboundEvent, MessagePayload } from './inbound-event';

export function createUnparsedEvent(item: unknown): InboundEvent {
  return { type: 'unparsed', rawJson: JSON.stringify(item) };
}

export function createPlaceholder(providerType: string | undefined): MessagePayload {
  return { kind: 'unsupported', content: { type: 'unsupported', providerType: providerType ?? null } };
}

/** Adds the raw `item` to an event whose message shows a placeholder, so that an operator can recover its content. */
export function addRawItem(event: InboundEvent, item: unknown): InboundEvent[] {
  const hasPlaceholder = 'message' in event && event.message.content?.type === 'unsupported';
  return hasPlaceholder ? [event, createUnparsedEvent(item)] : [event];
}

/** Identifies an item that has no valid ID by its content, so that a repeated webhook is still a duplicate. */
export function deriveMessageId(item: unknown): string {
  return `sha256:${createHash('sha256').update(JSON.stringify(item)).digest('hex')}`;
}
