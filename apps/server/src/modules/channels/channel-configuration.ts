import type { ChannelCredentials, ChannelSettings, ChannelType } from '@inbox/domain';
import { addDays } from 'date-fns/addDays';
import { uniq } from 'es-toolkit/array';
import type { Configuration } from '../../configuration';
import type { ServerContext } from '../../context';
import type { ChannelRow } from '../../database/tables/channels';
import { InvalidRequestError } from '../../http/api-errors';
import { isPublicUrl } from '../../network/public-addresses';
import { encryptCredentials } from './credential-encryption';

/** Instagram renews a token once it is a day old. Renewing early leaves weeks for retries before it expires. */
const TOKEN_RENEWAL_INTERVAL_DAYS = 2;

/** Returns every column that depends on the channel's credentials. */
export function toCredentialColumns(
  { configuration, channelAdapters, clock }: ServerContext,
  type: ChannelType,
  credentials: ChannelCredentials,
): Pick<ChannelRow, 'encryptedCredentials' | 'businessAccountId' | 'tokenRenewalAt'> {
  const canTokenExpire = channelAdapters[type]?.renewAccessToken !== undefined;
  return {
    encryptedCredentials: encryptCredentials(configuration, credentials),
    businessAccountId: credentials.businessAccountId ?? null,
    tokenRenewalAt: canTokenExpire ? addDays(clock.now(), TOKEN_RENEWAL_INTERVAL_DAYS) : null,
  };
}

/** Refuses a private callback URL, and reduces each allowed page URL to its origin. */
export function normalizeSettings(configuration: Configuration, settings: ChannelSettings): ChannelSettings {
  const { callbackUrl, allowedOrigins } = settings;
  if (callbackUrl !== undefined && !configuration.ALLOW_PRIVATE_CALLBACK_URLS && !isPublicUrl(callbackUrl)) {
    throw new InvalidRequestError(
      'url_not_allowed',
      'settings.callbackUrl has a private address, and ALLOW_PRIVATE_CALLBACK_URLS is false',
    );
  }
  if (allowedOrigins === undefined) {
    return settings;
  }
  return { ...settings, allowedOrigins: uniq(allowedOrigins.map((url) => new URL(url).origin)) };
}

/** A Telegram bot token starts with the ID of its bot. */
export function getBotId({ botToken }: ChannelCredentials): string | undefined {
  return botToken?.split(':')[0];
}
