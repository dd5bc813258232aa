import type { Generated } from 'kysely';

export interface WebchatTables {
  /** One browser on one website chat channel. From its first message, `id` is the customer's `externalUserId`. */
  visitors: {
    id: Generated<string>;
    channelId: string;
    tokenHash: Buffer;
    expiresAt: Date;
  };
}
