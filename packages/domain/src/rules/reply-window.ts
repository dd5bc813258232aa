import { addHours } from 'date-fns/addHours';
import type { ChannelSettings, ChannelType } from '../schemas/channels';
import type { Conversation } from '../schemas/conversations';
import type { SenderType } from '../schemas/messages';
import { channelCapabilities } from './channel-capabilities';

/** Meta forbids the HUMAN_AGENT tag on automated replies, so only `senderType: 'user'` gets the longer window. */
export function getReplyWindowExpiry(
  channel: { type: ChannelType; settings: ChannelSettings },
  lastInboundAt: Date | null,
  senderType: SenderType,
): string | null {
  const { replyWindowHours, humanAgentWindowHours } = channelCapabilities[channel.type];
  if (replyWindowHours === null || lastInboundAt === null) {
    return null;
  }
  const isHumanAgent = senderType === 'user' && channel.settings.humanAgent === true;
  const windowHours = isHumanAgent ? (humanAgentWindowHours ?? replyWindowHours) : replyWindowHours;
  return addHours(lastInboundAt, windowHours).toISOString();
}

export function isReplyWindowOpen(
  { channelType, replyWindowExpiresAt }: Pick<Conversation, 'channelType' | 'replyWindowExpiresAt'>,
  now: Date,
): boolean {
  if (channelCapabilities[channelType].replyWindowHours === null) {
    return true;
  }
  return replyWindowExpiresAt !== null && now < new Date(replyWindowExpiresAt);
}
