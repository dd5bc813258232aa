import { channelCapabilities, measureTextLength, type ChannelType } from '@inbox/domain';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { enqueueMessage, enqueueMessages } from '../../../store/outbox/outbox-thunks';
import type { AppThunk } from '../../../store/store-types';
import type { MessageTarget } from '../media-context';

export function isSentAsCaption(channelType: ChannelType, text: string): boolean {
  const { maxCaptionLength } = channelCapabilities[channelType];
  return maxCaptionLength !== null && measureTextLength(channelType, text) <= maxCaptionLength;
}

/** A `caption` that the channel cannot attach to the file follows it as a text message. */
export function sendAttachment(
  { conversation, replyTo }: Pick<MessageTarget, 'conversation' | 'replyTo'>,
  attachment: TemporaryAttachment,
  caption = '',
): AppThunk<Promise<void>> {
  const message = { kind: attachment.kind, attachment, replyTo };
  const body = caption.trim();
  if (body === '') {
    return enqueueMessage(conversation.id, message);
  }
  if (isSentAsCaption(conversation.channelType, body)) {
    return enqueueMessage(conversation.id, { ...message, body });
  }
  return enqueueMessages(conversation.id, [message, { kind: 'text', body }]);
}
