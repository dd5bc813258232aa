import { addMinutes } from 'date-fns/addMinutes';
import type { ChannelType } from '../schemas/channels';
import type { Message } from '../schemas/messages';
import { channelCapabilities } from './channel-capabilities';

const EDIT_WINDOW_MINUTES = 15;

export function canEditMessage(
  message: Pick<Message, 'kind' | 'senderUserId' | 'status' | 'createdAt'>,
  { userId, channelType, now }: { userId: string; channelType: ChannelType; now: Date },
): boolean {
  const isOwnText = message.kind === 'text' && message.senderUserId === userId;
  const isAcceptedByProvider = message.status !== 'pending' && message.status !== 'failed';
  const isWithinEditWindow = now < addMinutes(message.createdAt, EDIT_WINDOW_MINUTES);
  return channelCapabilities[channelType].supportsEditing && isOwnText && isAcceptedByProvider && isWithinEditWindow;
}
