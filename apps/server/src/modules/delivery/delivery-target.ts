import { getReplyWindowExpiry, isReplyWindowOpen, type SenderType } from '@inbox/domain';
import type { CustomerIdentity } from '../../channels/channel-adapter';
import type { Database } from '../../database/database';
import type { ChannelRow } from '../../database/tables/channels';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';
import { ConflictError } from '../../http/api-errors';

/** Where a conversation's messages go, and the state that decides whether they may be sent. */
export interface DeliveryTarget {
  channel: ChannelRow;
  recipient: CustomerIdentity;
  isContactBlocked: boolean;
  lastInboundAt: Date | null;
}

type SendRestriction = 'contact_blocked' | 'channel_inactive' | 'window_closed';
type MessageType = Pick<MessageRow, 'kind' | 'senderType'>;

export async function getDeliveryTarget(
  database: Database,
  { contactChannelId, lastInboundAt }: Pick<ConversationRow, 'contactChannelId' | 'lastInboundAt'>,
): Promise<DeliveryTarget> {
  const { externalUserId, externalPhone, isContactBlocked, ...channel } = await database
    .selectFrom('contactChannels')
    .innerJoin('channels', 'channels.id', 'contactChannels.channelId')
    .innerJoin('contacts', 'contacts.id', 'contactChannels.contactId')
    .selectAll('channels')
    .select(['externalUserId', 'externalPhone', 'contacts.blocked as isContactBlocked'])
    .where('contactChannels.id', '=', contactChannelId)
    .executeTakeFirstOrThrow();
  return { channel, recipient: { externalUserId, externalPhone }, isContactBlocked, lastInboundAt };
}

export function findSendRestriction(target: DeliveryTarget, message: MessageType, now: Date): SendRestriction | null {
  if (target.isContactBlocked) {
    return 'contact_blocked';
  }
  if (!target.channel.active) {
    return 'channel_inactive';
  }
  return message.kind === 'template' || isWindowOpenForSender(target, message.senderType, now) ? null : 'window_closed';
}

export function assertSendable(target: DeliveryTarget, message: MessageType, now: Date): void {
  const restriction = findSendRestriction(target, message, now);
  if (restriction !== null) {
    throw new ConflictError(
      restriction,
      `Cannot send kind=${message.kind} on channelId=${target.channel.id}: restriction=${restriction}`,
    );
  }
}

export function isWindowOpenForSender(
  { channel, lastInboundAt }: DeliveryTarget,
  senderType: SenderType,
  now: Date,
): boolean {
  const replyWindowExpiresAt = getReplyWindowExpiry(channel, lastInboundAt, senderType);
  return isReplyWindowOpen({ channelType: channel.type, replyWindowExpiresAt }, now);
}
