import type { ReadState } from '../schemas/conversations';

export function getUnreadCount(
  inboundCount: number,
  { readInboundCount, forcedUnread }: Pick<ReadState, 'readInboundCount' | 'forcedUnread'>,
): number {
  return Math.max(inboundCount - readInboundCount, forcedUnread ? 1 : 0);
}
