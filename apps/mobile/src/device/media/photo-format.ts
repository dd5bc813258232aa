import type { TemporaryAttachment } from './media-device';

/** At this size and quality a JPEG stays well below the 5 MB limit of every channel. */
const MAX_PHOTO_SIDE_PIXELS = 2048;
export const PHOTO_QUALITY = 0.8;

interface PixelSize {
  width: number;
  height: number;
}

export function getPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function createPhotoAttachment(photo: PixelSize & { uri: string; sizeBytes: number }): TemporaryAttachment {
  return { ...photo, kind: 'image', fileName: 'photo.jpg', mime: 'image/jpeg', durationSec: null, waveform: null };
}
