import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { createThemedStyles } from '../../../ui/theme/theme';
import { FileIcon } from '../file-icon';

export const THUMBNAIL_SIZE = 48;

export function AttachmentThumbnail({ attachment }: { attachment: TemporaryAttachment }): ReactNode {
  const styles = useStyles();
  if (attachment.kind === 'image') {
    return <Image source={{ uri: attachment.uri }} cachePolicy="memory" style={styles.thumbnail} />;
  }
  return (
    <View style={[styles.thumbnail, styles.iconTile]}>
      <FileIcon mime={attachment.mime} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 8 },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
}));
