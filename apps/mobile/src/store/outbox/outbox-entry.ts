import type {
  Conversation,
  QuotedMessage,
  RenderedTemplate,
  SendableMediaKind,
  SendMessageRequest,
} from '@inbox/domain';
import { ApiError, type RequestErrorCode } from '../../api/api-error';
import type { StoredAttachment, TemporaryAttachment } from '../../device/media/media-device';

/** What the user composed, with everything that its bubble shows before the server has stored it. */
export type OutgoingMessage<Attachment = TemporaryAttachment> =
  | { kind: 'text'; body: string; replyTo?: QuotedMessage | null }
  | { kind: 'note'; body: string; mentionedUserIds: string[] }
  | {
      kind: 'template';
      templateId: string;
      templateVars: string[];
      rendered: RenderedTemplate;
      attachment?: Attachment;
    }
  | { kind: SendableMediaKind; attachment: Attachment; body?: string; replyTo?: QuotedMessage | null };

export interface OutboxEntry {
  clientId: string;
  userId: string;
  workspaceId: string;
  conversationId: string;
  /** Identifies the recipient if the conversation is gone by the time the entry fails. */
  contact: Conversation['contact'];
  createdAt: string;
  message: OutgoingMessage<StoredAttachment>;
  /** Set once the attachment is uploaded. */
  mediaId: string | null;
  /** An entry stays `queued` during its upload. It is `sending` while `POST /messages` is in flight. */
  status: 'queued' | 'sending' | 'failed';
  errorCode: RequestErrorCode | null;
  retryCount: number;
}

export function getAttachment<Attachment>(message: OutgoingMessage<Attachment>): Attachment | undefined {
  return 'attachment' in message ? message.attachment : undefined;
}

/** The text, caption or rendered template body. Empty for an attachment without a caption. */
export function getOutgoingText(message: OutgoingMessage<unknown>): string {
  return message.kind === 'template' ? message.rendered.body : (message.body ?? '');
}

export function createSendRequest({ conversationId, clientId, message, mediaId }: OutboxEntry): SendMessageRequest {
  const target = { conversationId, clientId };
  switch (message.kind) {
    case 'text':
      return { ...target, kind: 'text', body: message.body, replyToId: message.replyTo?.id };
    case 'note':
      return { ...target, ...message };
    case 'template':
      return {
        ...target,
        kind: 'template',
        templateId: message.templateId,
        templateVars: message.templateVars,
        mediaId,
      };
    default:
      if (mediaId === null) {
        throw new ApiError('media_unavailable');
      }
      return { ...target, kind: message.kind, mediaId, body: message.body, replyToId: message.replyTo?.id };
  }
}
