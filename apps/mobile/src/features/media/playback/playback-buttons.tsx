import { size, spacing } from '@inbox/design-tokens';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Circle } from '../../../ui/display/circle';
import { Icon } from '../../../ui/display/icon';
import { Spinner } from '../../../ui/feedback/spinner';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useMediaContext } from '../media-context';
import type { VoiceTrack } from './use-voice-track';

/** Translucent, so that the chip is visible on every bubble color. */
const RATE_CHIP_ALPHA_HEX = '14';

export function PlayButton({ track, isLoading = false }: { track: VoiceTrack; isLoading?: boolean }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { isPlaying, togglePlayback } = track;
  return (
    <Pressable
      aria-label={t(isPlaying ? 'playback.pause' : 'playback.play')}
      onPress={togglePlayback}
      style={styles.button}
    >
      <Circle size={36} style={styles.playCircle}>
        {isLoading ? (
          <Spinner color="onAccent" />
        ) : (
          <Icon icon={isPlaying ? Pause : Play} size={16} color="onAccent" isFilled />
        )}
      </Circle>
    </Pressable>
  );
}

export function RateButton(): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { voicePlayback } = useMediaContext();
  const rate = useSyncExternalStore(voicePlayback.subscribe, voicePlayback.getRate);
  return (
    <Pressable
      aria-label={t('playback.speed', { rate })}
      onPress={() => voicePlayback.selectNextRate()}
      style={styles.button}
    >
      <View style={styles.rateChip}>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {`${rate}×`}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minWidth: size.touchTarget, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  playCircle: { backgroundColor: colors.accent },
  rateChip: {
    minWidth: 36,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: colors.text + RATE_CHIP_ALPHA_HEX,
  },
}));
