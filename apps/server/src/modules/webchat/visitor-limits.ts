import { getClientNetwork, type RateLimit } from '../auth/rate-limits';
import type { Visitor } from './visitor-sessions';

export function getSessionLimits(channelId: string, clientAddress: string): RateLimit[] {
  return [{ key: `visitor-session:${getAddressKey(channelId, clientAddress)}`, maxAttempts: 30, windowMinutes: 60 }];
}

export function getMessageLimits({ id, channel }: Visitor, clientAddress: string): RateLimit[] {
  return [
    { key: `visitor-message:${id}`, maxAttempts: 30, windowMinutes: 1 },
    { key: `visitor-message:${getAddressKey(channel.id, clientAddress)}`, maxAttempts: 120, windowMinutes: 1 },
  ];
}

export function getUploadLimits({ id, channel }: Visitor, clientAddress: string): RateLimit[] {
  return [
    { key: `visitor-upload:${id}`, maxAttempts: 20, windowMinutes: 60 },
    { key: `visitor-upload:${getAddressKey(channel.id, clientAddress)}`, maxAttempts: 60, windowMinutes: 60 },
  ];
}

/** Counts history requests and socket subscriptions. */
export function getReadLimits({ id }: Visitor): RateLimit[] {
  return [{ key: `visitor-read:${id}`, maxAttempts: 120, windowMinutes: 1 }];
}

function getAddressKey(channelId: string, clientAddress: string): string {
  return `${channelId}:${getClientNetwork(clientAddress)}`;
}
