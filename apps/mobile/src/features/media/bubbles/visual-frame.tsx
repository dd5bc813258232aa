import { colorsByScheme, radius, spacing } from '@inbox/design-tokens';
import type { Media, MediaKind } from '@inbox/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from '../../../ui/display/circle';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useTheme } from '../../../ui/theme/theme';
import { getAspectRatio } from '../aspect-ratio';

export const CONTENT_WIDTH = 232;
const MIN_FRAME_SIDE = 132;
const MAX_FRAME_HEIGHT = 288;
const STICKER_SIZE = 132;

/** White text on it keeps a contrast of 4.5 over a white photo. */
const OVERLAY_COLOR = '#000000A0';
export const OVERLAY_CIRCLE_SIZE = 48;

type FrameSource = Pick<Media, 'kind' | 'width' | 'height'> & Partial<Pick<Media, 'placeholderColor'>>;

interface VisualFrameProps {
  source: FrameSource;
  imageUri: string | null;
  badge?: string | null;
  /** Centered over the image. */
  children?: ReactNode;
}

export function isVisualKind(kind: MediaKind): boolean {
  return kind === 'image' || kind === 'video' || kind === 'sticker';
}

/** Takes its size from the attachment's metadata, so that the list does not move when the image loads. */
export function VisualFrame({ source, imageUri, badge, children }: VisualFrameProps): ReactNode {
  const { colors } = useTheme();
  const isSticker = source.kind === 'sticker';
  const defaultColor = source.kind === 'video' ? colorsByScheme.dark.border : colors.border;
  const backgroundColor = isSticker ? undefined : (source.placeholderColor ?? defaultColor);

  return (
    <View style={[styles.frame, getFrameSize(source), { backgroundColor }]}>
      {imageUri !== null && (
        <Image
          source={{ uri: imageUri }}
          contentFit={isSticker ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children ? (
        <Circle size={OVERLAY_CIRCLE_SIZE} backgroundColor={OVERLAY_COLOR}>
          {children}
        </Circle>
      ) : null}
      {badge ? (
        <View style={styles.badge}>
          <Text variant="caption" color="onAccent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** A panorama or a tall screenshot is cropped rather than drawn as a thin strip. */
function getFrameSize(source: FrameSource): { width: number; height: number } {
  if (source.kind === 'sticker') {
    return { width: STICKER_SIZE, height: STICKER_SIZE };
  }
  const aspectRatio = getAspectRatio(source);
  const fittedHeight = Math.min(CONTENT_WIDTH / aspectRatio, MAX_FRAME_HEIGHT);
  return {
    width: Math.round(Math.max(fittedHeight * aspectRatio, MIN_FRAME_SIDE)),
    height: Math.round(Math.max(fittedHeight, MIN_FRAME_SIDE)),
  };
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', alignItems: 'center', justifyContent: 'center', borderRadius: 15, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    top: 6,
    start: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: OVERLAY_COLOR,
  },
});
