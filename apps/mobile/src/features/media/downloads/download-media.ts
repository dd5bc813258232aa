import type { Media } from '@inbox/domain';
import type { TransferRequest } from '../../../device/media/media-device';
import { runAuthorizedTransfer } from '../../../store/auth/authorized-transfer';
import type { AppThunk } from '../../../store/store-types';

export type MediaVariant = 'original' | 'thumbnail';

/** The outbox caches a sent file under its media ID, so that is the key of the original. */
export function getCacheKey(mediaId: string, variant: MediaVariant): string {
  return variant === 'original' ? mediaId : `${mediaId}-${variant}`;
}

/** Builds the URL from the ID instead of using `media.url`, so that the access token goes only to the app's server. */
export function downloadMedia(
  { id, fileName }: Pick<Media, 'id' | 'fileName'>,
  variant: MediaVariant,
  options: Pick<TransferRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const isOriginal = variant === 'original';
    const path = isOriginal ? `/media/${id}` : `/media/${id}/thumbnail`;
    const cacheEntry = { cacheKey: getCacheKey(id, variant), fileName: isOriginal ? fileName : 'thumbnail.webp' };
    await dispatch(
      runAuthorizedTransfer(path, (request) =>
        device.media.files.downloadToCache(cacheEntry, { ...request, ...options }),
      ),
    );
  };
}
