import { channelCapabilities, MAX_VOICE_DURATION_SEC, type ChannelType, type SendableMediaKind } from '@inbox/domain';
import type { MediaRow } from '../../database/tables/media';
import { InvalidRequestError, PayloadTooLargeError } from '../../http/api-errors';
import { isMimeOfKind } from './processing/file-types';

/** A recorder stops slightly after the limit, and an encoder pads the last frame. */
const VOICE_DURATION_TOLERANCE_SEC = 2;

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const message = `File too large for this channel: sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`;
    throw new PayloadTooLargeError('file_too_large', message, { maxBytes });
  }
}

export function assertSendableMedia(
  { mime, sizeBytes, durationSec }: Pick<MediaRow, 'mime' | 'sizeBytes' | 'durationSec'>,
  kind: SendableMediaKind,
  channelType: ChannelType,
): void {
  const { maxBytes, mimeTypes } = channelCapabilities[channelType].media[kind];
  assertFileSize(sizeBytes, maxBytes);

  // Voice and video that could not be converted are left for the provider to accept or refuse.
  const isConvertible = kind === 'voice' || kind === 'video';
  const isAccepted = isConvertible ? isMimeOfKind(mime, kind) : (mimeTypes?.includes(mime) ?? true);
  if (!isAccepted) {
    const message = `channelType=${channelType} does not accept mime=${mime} as kind=${kind}`;
    throw new InvalidRequestError('file_type_not_supported', message);
  }

  if (kind === 'voice' && durationSec !== null && durationSec > MAX_VOICE_DURATION_SEC + VOICE_DURATION_TOLERANCE_SEC) {
    const message = `Voice message exceeds limit: durationSec=${durationSec}, maxDurationSec=${MAX_VOICE_DURATION_SEC}`;
    throw new InvalidRequestError('voice_too_long', message);
  }
}
