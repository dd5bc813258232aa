import { radius, spacing } from '@inbox/design-tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { Pressable } from '../../../ui/controls/pressable';
import { Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { getAspectRatio } from '../aspect-ratio';
import { AttachmentThumbnail } from '../composer/attachment-thumbnail';
import { FileIcon } from '../file-icon';
import { formatTypeAndSize } from '../file-sizes';
import type { AttachmentDraft } from './use-attachment-drafts';

export function DraftContent({ attachment }: { attachment: TemporaryAttachment }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { VideoPlayer } = useDevice().media;
  const { kind, uri } = attachment;

  return (
    <View onTouchStart={() => Keyboard.dismiss()} style={[styles.content, kind !== 'image' && styles.panel]}>
      {kind === 'image' && <FittedPhoto attachment={attachment} />}
      {kind === 'video' && <VideoPlayer uri={uri} shouldAutoplay={false} />}
      {kind === 'document' && (
        <View style={styles.document}>
          <FileIcon mime={attachment.mime} size={64} />
          <Text variant="title" align="center" numberOfLines={3}>
            {attachment.fileName}
          </Text>
          <Text color="textSecondary" align="center">
            {formatTypeAndSize(t, attachment)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The view has the photo's own proportions, so that the rounded corners apply to the photo. */
function FittedPhoto({ attachment }: { attachment: TemporaryAttachment }): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const aspectRatio = getAspectRatio(attachment);
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);

  return (
    <View onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)} style={styles.photoArea}>
      <Image
        accessible
        accessibilityLabel={t('kinds.image')}
        source={{ uri: attachment.uri }}
        cachePolicy="memory"
        allowDownscaling={false}
        style={{ width, height: width / aspectRatio, borderRadius: radius.sheet }}
      />
    </View>
  );
}

interface DraftSelectorProps {
  drafts: AttachmentDraft[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DraftSelector({ drafts, selectedIndex, onSelect }: DraftSelectorProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.selector}
      contentContainerStyle={styles.selectorContent}
    >
      {drafts.map(({ attachment }, index) => (
        <Pressable
          key={attachment.uri}
          role="tab"
          aria-label={t('preview.position', { position: index + 1, fileCount: drafts.length })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selectedOption]}
        >
          <AttachmentThumbnail attachment={attachment} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flex: 1,
    marginTop: spacing.xs,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  panel: { backgroundColor: colors.surface },
  photoArea: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  document: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxxl },
  selector: { flexGrow: 0 },
  selectorContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  option: { padding: spacing.xxs, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
  selectedOption: { borderColor: colors.accentText },
}));
