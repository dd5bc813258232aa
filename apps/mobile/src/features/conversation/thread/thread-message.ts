import type { Message, MessageContent } from '@inbox/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { StoredAttachment } from '../../../device/media/media-device';
import { getAttachment, getOutgoingText, type OutboxEntry } from '../../../store/outbox/outbox-entry';

type DisplayedField =
  | 'kind'
  | 'direction'
  | 'senderType'
  | 'senderUserId'
  | 'body'
  | 'content'
  | 'origin'
  | 'attachments'
  | 'replyTo'
  | 'reaction'
  | 'status'
  | 'providerTimestamp'
  | 'editedAt'
  | 'unsentAt'
  | 'createdAt';

/** A message that the server has not stored yet, with the fields that a bubble displays. */
export interface QueuedMessage extends Pick<Message, DisplayedField>, Pick<OutboxEntry, 'errorCode'> {
  outboxEntry: OutboxEntry;
}

export type ThreadMessage = Message | QueuedMessage;

export function isQueuedMessage(message: ThreadMessage): message is QueuedMessage {
  return 'outboxEntry' in message;
}

/** The key stays the same when a queued message becomes a stored one, so its bubble is not mounted again. */
export function getMessageKey(message: ThreadMessage): string {
  return isQueuedMessage(message) ? message.outboxEntry.clientId : (message.clientId ?? message.id);
}

export function getSentAt(message: ThreadMessage): Date {
  return new Date(message.providerTimestamp ?? message.createdAt);
}

export function getQueuedAttachment(message: ThreadMessage): StoredAttachment | undefined {
  return isQueuedMessage(message) ? getAttachment(message.outboxEntry.message) : undefined;
}

/** Memoized per `outboxEntry`, so an unchanged entry does not re-render its bubble. */
export const createQueuedMessage = weakMapMemoize((outboxEntry: OutboxEntry): QueuedMessage => {
  const { message } = outboxEntry;
  return {
    outboxEntry,
    kind: message.kind,
    direction: 'out',
    senderType: 'user',
    senderUserId: outboxEntry.userId,
    body: getOutgoingText(message) || null,
    content: getQueuedContent(message),
    origin: null,
    attachments: [],
    replyTo: 'replyTo' in message ? (message.replyTo ?? null) : null,
    reaction: null,
    status: outboxEntry.status === 'failed' ? 'failed' : 'pending',
    errorCode: outboxEntry.errorCode,
    providerTimestamp: null,
    editedAt: null,
    unsentAt: null,
    createdAt: outboxEntry.createdAt,
  };
});

function getQueuedContent(message: OutboxEntry['message']): MessageContent | null {
  switch (message.kind) {
    case 'note':
      return { type: 'note', mentionedUserIds: message.mentionedUserIds };
    case 'template':
      return { type: 'template', name: '', language: '', ...message.rendered };
    default:
      return null;
  }
}
