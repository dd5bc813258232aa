import { channelCapabilities, type Message } from '@inbox/domain';
import type { ThreadContextValue } from './thread-context';
import { isQueuedMessage, type ThreadMessage } from './thread-message';

type SendConditions = Pick<ThreadContextValue, 'channelType' | 'sendRestriction'>;

/** The same message would fail again for these reasons. */
const PERMANENT_ERROR_CODES = new Set<ThreadMessage['errorCode']>([
  'client_id_conflict',
  'file_empty',
  'file_too_large',
  'file_type_not_supported',
  'invalid_template_variables',
  'kind_not_supported',
  'recipient_opted_out',
  'template_not_approved',
  'text_too_long',
  'voice_too_long',
]);

export function canQuoteMessage(message: ThreadMessage, conditions: SendConditions): message is Message {
  if (isQueuedMessage(message) || !channelCapabilities[conditions.channelType].supportsQuoting) {
    return false;
  }
  const isInternal = message.kind === 'note' || message.kind === 'system';
  const hasReachedProvider = message.status !== 'pending' && message.status !== 'failed';
  return conditions.sendRestriction === null && !isInternal && hasReachedProvider && message.unsentAt === null;
}

export function getFailureAction(
  { kind, senderType, errorCode }: ThreadMessage,
  { channelType, sendRestriction }: SendConditions,
): 'resend' | 'send_template' | null {
  if (senderType !== 'user' || PERMANENT_ERROR_CODES.has(errorCode)) {
    return null;
  }
  if (kind === 'note' || sendRestriction === null) {
    return 'resend';
  }
  if (sendRestriction === 'window_closed' && channelCapabilities[channelType].supportsTemplates) {
    return kind === 'template' ? 'resend' : 'send_template';
  }
  return null;
}
