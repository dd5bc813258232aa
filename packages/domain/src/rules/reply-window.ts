import { addHours } from 'date-fns/addHours';
import type { ChannelSettings, ChannelType } from '../schemas/channels';
import type { Conversation } from '../schemas/conversations';
import type { SenderType } from '../schemas/messages';
import { channelCapabilities } from './channel-capabilities';

interface WindowedChannel {
  type: ChannelType;
  settings: ChannelSettings;
}

/** Meta forbids the HUMAN_AGENT tag on automated replies, so only `senderType: 'user'` gets the longer window. */
export function getReplyWindowHours(channel: WindowedChannel, senderType: SenderType): number | null {
  const { replyWindowHours, humanAgentWindowHours } = channelCapabilities[channel.type];
  const isHumanAgent = senderType === 'user' && channel.settings.humanAgent === true;
  return isHumanAgent ? (humanAgentWindowHours ?? replyWindowHours) : replyWindowHours;
}

export function getReplyWindowExpiry(
  channel: WindowedChannel,
  lastInboundAt: Date | null,
  senderType: SenderType,
): string | null {
  const windowHours = getReplyWindowHours(channel, senderType);
  return windowHours === null || lastInboundAt === null ? null : addHours(lastInboundAt, windowHours).toISOString();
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
