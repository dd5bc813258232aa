import { deriveKey, type Configuration } from '../configuration';
import { computeHmac, matchesSecret } from './signatures';

export const META_WEBHOOK_PATH = '/webhooks/meta';
/** The channel's ID follows these two paths. */
export const TELEGRAM_WEBHOOK_PATH = '/webhooks/telegram';
export const SIGNED_HTTP_WEBHOOK_PATH = '/webhooks/http';

/**
 * Returns the secret that Meta presents in its handshake and Telegram with every update.
 * It starts with `channelId`, because Meta's handshake does not otherwise identify the channel.
 */
export function deriveVerifyToken(configuration: Configuration, channelId: string): string {
  return `${channelId}_${computeHmac(deriveKey(configuration, 'webhook-verify-token'), channelId)}`;
}

/** Returns the ID of the channel that `verifyToken` was derived for, or null when the token is invalid. */
export function getVerifiedChannelId(configuration: Configuration, verifyToken: string): string | null {
  const [channelId = ''] = verifyToken.split('_');
  return matchesSecret(verifyToken, deriveVerifyToken(configuration, channelId)) ? channelId : null;
}
