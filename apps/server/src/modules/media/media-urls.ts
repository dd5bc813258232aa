import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import { startOfHour } from 'date-fns/startOfHour';
import { computeHmac, matchesSecret } from '../../channels/signatures';
import { deriveKey, type Configuration } from '../../configuration';
import type { ServerContext } from '../../context';
import { UnauthorizedError } from '../../http/api-errors';
import type { MediaVariant } from './media-variants';

const SIGNATURE_LIFETIME_HOURS = 24;

type SigningContext = Pick<ServerContext, 'configuration' | 'clock'>;

export function getMediaPath(mediaId: string, variant: MediaVariant): string {
  return variant === 'original' ? `/media/${mediaId}` : `/media/${mediaId}/${variant}`;
}

/** For providers and website visitors, which have no access token. The URL is stable for an hour, so it is cacheable. */
export function createSignedMediaUrl(
  { configuration, clock }: SigningContext,
  mediaId: string,
  variant: MediaVariant,
): string {
  const expires = getUnixTime(addHours(startOfHour(clock.now()), SIGNATURE_LIFETIME_HOURS));
  const path = getMediaPath(mediaId, variant);
  const signature = computeSignature(configuration, path, expires);
  return `${configuration.PUBLIC_URL}${path}?expires=${expires}&signature=${signature}`;
}

export function verifyMediaSignature(
  { configuration, clock }: SigningContext,
  { path, expires, signature }: { path: string; expires: number; signature: string },
): void {
  const isAuthentic = matchesSecret(signature, computeSignature(configuration, path, expires));
  if (!isAuthentic || expires <= getUnixTime(clock.now())) {
    throw new UnauthorizedError('invalid_signature', `signature is invalid or has expired: expires=${expires}`);
  }
}

function computeSignature(configuration: Configuration, path: string, expires: number): string {
  return computeHmac(deriveKey(configuration, 'media-url'), `${path}:${expires}`);
}
