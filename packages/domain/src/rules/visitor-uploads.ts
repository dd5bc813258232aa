import type { VisitorUpload } from '../schemas/webchat';
import { BYTES_PER_MEGABYTE, channelCapabilities } from './channel-capabilities';

/** Lower than the limit for staff, because a visitor is anonymous. */
export const MAX_VISITOR_UPLOAD_BYTES = 16 * BYTES_PER_MEGABYTE;

const PREVIEWABLE_KINDS = ['image', 'video'] as const;

/** A file whose type or size the channel does not accept as an image or a video is sent as a document. */
export function getVisitorUploadKind(mime: string, sizeBytes: number): VisitorUpload['kind'] {
  const previewableKind = PREVIEWABLE_KINDS.find((kind) => {
    const { mimeTypes, maxBytes } = channelCapabilities.webchat.media[kind];
    return sizeBytes <= maxBytes && mimeTypes?.includes(mime);
  });
  return previewableKind ?? 'document';
}
