import type { ApnsEnvironment, DevicePlatform, NotificationData } from '@inbox/domain';

export interface PushNotification {
  title: string;
  body: string;
  badgeCount: number;
  /** Null for a test notification, which opens no conversation. */
  data: NotificationData | null;
}

export interface PushTarget {
  token: string;
  apnsEnvironment: ApnsEnvironment;
}

export type PushResult =
  | { outcome: 'sent' }
  | { outcome: 'unregistered'; unregisteredAt: Date | null }
  | { outcome: 'retryable'; retryDelayMs: number }
  | { outcome: 'rejected'; reason: string };

export interface PushSender {
  /** Throws when the push service cannot be reached. */
  send(target: PushTarget, notification: PushNotification): Promise<PushResult>;
}

/** A platform's sender is null when its credentials are not configured. */
export type PushSenders = Record<DevicePlatform, PushSender | null>;
