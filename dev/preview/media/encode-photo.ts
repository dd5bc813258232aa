import type { TemporaryAttachment } from '@inbox/mobile/src/device/media/media-device';
import { createPhotoAttachment, getPhotoSize, PHOTO_QUALITY } from '@inbox/mobile/src/device/media/photo-format';

export async function encodePhoto(source: ImageBitmapSource): Promise<TemporaryAttachment> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = getPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return createPhotoAttachment({ uri: URL.createObjectURL(blob), width, height, sizeBytes: blob.size });
}
