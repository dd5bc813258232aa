import type { Media } from '@inbox/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useToast } from '../../../ui/feedback/toast';
import { downloadMedia, getCacheKey, type MediaVariant } from './download-media';

interface MediaFileOptions {
  variant?: MediaVariant;
  /** Loads the file on mount, and again when the connection returns. */
  shouldPreload?: boolean;
}

export interface MediaFile {
  /** Null until the file is in the cache. */
  uri: string | null;
  /** From 0 to 1 during a download, otherwise null. */
  progress: number | null;
  hasFailed: boolean;
  /** For a user's action. Resolves to null after a cancellation, or after a failure, which it reports in a toast. */
  requestUri: () => Promise<string | null>;
  cancelDownload: () => void;
}

/** A local copy of a stored file. The calling component must be keyed by `media.id`. */
export function useMediaFile(
  media: Media,
  { variant = 'original', shouldPreload = false }: MediaFileOptions = {},
): MediaFile {
  const { t } = useTranslation('media');
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { files } = useDevice().media;
  const getCachedUri = (): string | null => files.getCachedUri(getCacheKey(media.id, variant));

  const [uri, setUri] = useState(getCachedUri);
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  function cancelDownload(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function loadFile(onFailure?: () => void): Promise<string | null> {
    // The cache is read again, because the system can empty it at any time.
    if (getCachedUri() === null) {
      cancelDownload();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (receivedBytes: number): void => {
        // Native progress events continue until the transfer has stopped.
        if (!signal.aborted) {
          setProgress(Math.min(1, receivedBytes / media.sizeBytes));
        }
      };
      setHasFailed(false);
      setProgress(0);
      // Every kind of failure leaves the cache without the file, which is checked below.
      await dispatch(downloadMedia(media, variant, { signal, onProgress })).catch(() => undefined);
      if (signal.aborted) {
        return null;
      }
    }

    const cachedUri = getCachedUri();
    setUri(cachedUri);
    setProgress(null);
    setHasFailed(cachedUri === null);
    if (cachedUri === null) {
      onFailure?.();
    }
    return cachedUri;
  }

  function requestUri(): Promise<string | null> {
    return loadFile(() => showToast({ message: t('transfer.downloadFailed') }));
  }

  const preloadFile = useEffectEvent(() => {
    if (uri === null && progress === null) {
      void loadFile();
    }
  });
  useEffect(() => {
    if (shouldPreload) {
      preloadFile();
    }
  }, [shouldPreload, isOffline]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return { uri, progress, hasFailed, requestUri, cancelDownload };
}
