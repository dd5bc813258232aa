import sharp from 'sharp';
import type { MediaRow } from '../../../database/tables/media';
import type { MediaStorage } from '../media-storage';

/** Covers a 240-point bubble on a screen with three pixels per point. */
const THUMBNAIL_SIZE_PIXELS = 720;
const MAX_INPUT_PIXELS = 64_000_000;

type ThumbnailDetails = Pick<MediaRow, 'width' | 'height' | 'hasThumbnail' | 'placeholderColor'>;

/** `source` is a file path or encoded bytes. The returned size is that of the upright source. */
export async function createThumbnail(
  mediaStorage: MediaStorage,
  mediaId: string,
  source: string | Buffer,
): Promise<ThumbnailDetails> {
  const image = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS });
  const { autoOrient: uprightSize } = await image.metadata();
  await mediaStorage.saveFile(mediaId, 'thumbnail', (outputPath) =>
    image
      .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toFile(outputPath),
  );

  const { dominant } = await sharp(mediaStorage.getFilePath(mediaId, 'thumbnail')).stats();
  const placeholderColor = `#${Buffer.from([dominant.r, dominant.g, dominant.b]).toString('hex')}`;
  return { ...uprightSize, hasThumbnail: true, placeholderColor };
}
