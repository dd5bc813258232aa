import { spacing } from '@inbox/design-tokens';
import type { Media } from '@inbox/domain';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { useAppSelector } from '../../../store/hooks';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ErrorState } from '../../../ui/feedback/error-state';
import { Spinner } from '../../../ui/feedback/spinner';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { Text } from '../../../ui/text/text';
import { useMediaFile, type MediaFile } from '../downloads/use-media-file';
import { useExportMedia } from '../downloads/use-export-media';
import { formatTransferProgress } from '../file-sizes';
import type { MediaAttribution } from '../media-context';
import { HeaderButton, SenderHeader } from './media-header';
import { ZoomableImage } from './zoomable-image';

export function MediaViewer({ media, attribution }: { media: Media; attribution: MediaAttribution }): ReactNode {
  const { t } = useTranslation('media');
  const file = useMediaFile(media, { shouldPreload: true });
  const exportMedia = useExportMedia(media, file.requestUri);
  const shareButton = (
    <HeaderButton icon={Share} label={t('viewer.share')} onPress={() => void exportMedia('shareFile')} />
  );

  return (
    <>
      <SenderHeader attribution={attribution} trailing={shareButton} />
      <View style={styles.content}>
        <ViewerContent media={media} file={file} />
      </View>
    </>
  );
}

function ViewerContent({ media, file }: { media: Media; file: MediaFile }): ReactNode {
  const { t } = useTranslation('media');
  const { VideoPlayer } = useDevice().media;
  const isOffline = useAppSelector(selectIsOffline);
  const thumbnail = useMediaFile(media, { variant: 'thumbnail' });
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);
  const reportDecodingFailure = (): void => setHasDecodingFailed(true);
  const imageUri = file.uri ?? thumbnail.uri;

  if (hasDecodingFailed) {
    return <EmptyState icon={FileX} title={t('viewer.cannotOpenTitle')} message={t('viewer.cannotOpenMessage')} />;
  }
  if (media.kind === 'video' && file.uri !== null) {
    return <VideoPlayer uri={file.uri} shouldAutoplay onError={reportDecodingFailure} />;
  }
  if (media.kind !== 'video' && imageUri !== null) {
    return <ZoomableImage media={media} uri={imageUri} onDismiss={navigateBack} onError={reportDecodingFailure} />;
  }
  if (file.hasFailed) {
    return (
      <ErrorState message={t('transfer.downloadFailed')} isOffline={isOffline} onRetry={() => void file.requestUri()} />
    );
  }
  return (
    <View style={styles.progress}>
      <Spinner size="large" />
      <Text variant="subhead" color="textSecondary">
        {formatTransferProgress(t, file.progress ?? 0, media.sizeBytes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
