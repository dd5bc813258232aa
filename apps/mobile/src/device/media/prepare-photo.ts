import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { TemporaryAttachment } from './media-device';
import { createPhotoAttachment, getPhotoSize, PHOTO_QUALITY } from './photo-format';

/**
 * Converts any image that the system can decode, HEIC included. Decoding applies the EXIF orientation, and encoding
 * writes only pixels, so the result has no location.
 */
export async function preparePhoto(sourceUri: string): Promise<TemporaryAttachment> {
  const context = ImageManipulator.manipulate(sourceUri);
  const uprightImage = await context.renderAsync();
  const resizedImage = await context.resize(getPhotoSize(uprightImage)).renderAsync();
  try {
    const { uri, width, height } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return createPhotoAttachment({ uri, width, height, sizeBytes: new File(uri).size });
  } finally {
    // A decoded photo takes 50 MB or more, which the garbage collector would free too late for a multiple selection.
    for (const nativeObject of [resizedImage, uprightImage, context]) {
      nativeObject.release();
    }
  }
}
