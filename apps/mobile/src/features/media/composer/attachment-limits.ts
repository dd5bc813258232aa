import { channelCapabilities, type ChannelType } from '@inbox/domain';
import type { AttachmentDetails } from '../../../device/media/media-device';

export function isTooLarge(channelType: ChannelType, { kind, sizeBytes }: AttachmentDetails): boolean {
  return sizeBytes > channelCapabilities[channelType].media[kind].maxBytes;
}

export function isSendable(channelType: ChannelType, attachment: AttachmentDetails): boolean {
  return !isTooLarge(channelType, attachment) && mayHaveSupportedType(channelType, attachment);
}

/** The server decides from the file's bytes and converts video. This refuses only what it would certainly refuse. */
function mayHaveSupportedType(channelType: ChannelType, { kind, mime }: AttachmentDetails): boolean {
  const { mimeTypes } = channelCapabilities[channelType].media[kind];
  if (kind !== 'document' || mimeTypes === null || mime === 'application/octet-stream') {
    return true;
  }
  return mimeTypes.includes(mime.startsWith('text/') ? 'text/plain' : mime);
}
