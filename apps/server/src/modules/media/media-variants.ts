import type { MediaRow } from '../../database/tables/media';
import { replaceExtension } from './processing/file-names';

export const OPUS_MIME = 'audio/ogg';

/** `opus` is the copy of a voice message for the channels that require Ogg/Opus. */
export const mediaVariants = ['original', 'thumbnail', 'opus'] as const;
export type MediaVariant = (typeof mediaVariants)[number];

type FileDescription = Pick<MediaRow, 'mime' | 'fileName'>;

export function describeVariant({ mime, fileName }: FileDescription, variant: MediaVariant): FileDescription {
  switch (variant) {
    case 'original':
      return { mime, fileName };
    case 'thumbnail':
      return { mime: 'image/webp', fileName: replaceExtension(fileName, 'webp') };
    case 'opus':
      return { mime: OPUS_MIME, fileName: replaceExtension(fileName, 'ogg') };
  }
}
