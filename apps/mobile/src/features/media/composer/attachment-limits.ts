import { channelCapabilities, type ChannelType } from '@inbox/domain';
import type { AttachmentDetails } from '../../../device/media/media-device';

export interface Refusal {
  attachment: AttachmentDetails;
  reason: 'empty' | 'tooLarge' | 'unsupported';
}

/** Returns null when `attachment` can be sent on `channelType`. */
export function findRefusal(channelType: ChannelType, attachment: AttachmentDetails): Refusal | null {
  const { kind, sizeBytes } = attachment;
  if (sizeBytes === 0) {
    return { attachment, reason: 'empty' };
  }
  if (sizeBytes > channelCapabilities[channelType].media[kind].maxBytes) {
    return { attachment, reason: 'tooLarge' };
  }
  return mayHaveSupportedType(channelType, attachment) ? null : { attachment, reason: 'unsupported' };
}

/** The server decides from the file's bytes and converts video. This refuses only what it would certainly refuse. */
function mayHaveSupportedType(channelType: ChannelType, { kind, mime }: AttachmentDetails): boolean {
  const { mimeTypes } = channelCapabilities[channelType].media[kind];
  if (kind !== 'document' || mimeTypes === null || mime === 'application/octet-stream') {
    return true;
  }
  return mimeTypes.includes(mime.startsWith('text/') ? 'text/plain' : mime);
}
