import { radius, size, spacing } from '@inbox/design-tokens';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { formatDuration } from '../../../i18n/date-formats';
import { IconButton } from '../../../ui/controls/icon-button';
import { Icon } from '../../../ui/display/icon';
import { Banner } from '../../../ui/feedback/banner';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { LeftToRightRow } from '../playback/left-to-right-row';
import { PlayButton } from '../playback/playback-buttons';
import { SeekBar } from '../playback/seek-bar';
import { useVoiceTrack } from '../playback/use-voice-track';
import { ComposerOverlay } from './composer-overlay';
import { RecordingMeter } from './recording-meter';
import type { RecordingProgress, StopReason } from './recording-session';

interface BarActions {
  onDiscard: () => void;
  onSend: () => void;
}

export function HeldBar({ progress, isCancelling }: { progress: RecordingProgress; isCancelling: boolean }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <ComposerOverlay style={styles.heldBar}>
      <RecordingMeter progress={progress} />
      <View style={styles.hint}>
        {!isCancelling && <Icon icon={ChevronLeft} size={16} color="textSecondary" />}
        <Text
          variant="subhead"
          weight={isCancelling ? 600 : 400}
          color={isCancelling ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t(isCancelling ? 'recorder.releaseToCancel' : 'recorder.slideToCancel')}
        </Text>
      </View>
    </ComposerOverlay>
  );
}

interface LockedBarProps extends BarActions {
  progress: RecordingProgress | null;
  onStop: () => void;
}

export function LockedBar({ progress, onStop, ...actions }: LockedBarProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <ComposerOverlay>
      <ActionBar {...actions}>
        <View style={[styles.field, styles.meterField]}>
          <View style={styles.fill}>
            <RecordingMeter progress={progress} />
          </View>
          <IconButton icon={Square} iconSize={16} isFilled color="danger" label={t('recorder.stop')} onPress={onStop} />
        </View>
      </ActionBar>
    </ComposerOverlay>
  );
}

interface ReviewBarProps extends BarActions {
  attachment: TemporaryAttachment;
  stopReason: StopReason | null;
}

export function ReviewBar({ attachment, stopReason, ...actions }: ReviewBarProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { uri, durationSec, waveform } = attachment;
  const track = useVoiceTrack({ trackId: uri, durationSec, requestUri: () => Promise.resolve(uri) });

  return (
    <ComposerOverlay>
      {stopReason && <Banner icon={Info} message={t(`recorder.stopReasons.${stopReason}`)} />}
      <ActionBar {...actions}>
        <LeftToRightRow style={styles.field}>
          <PlayButton track={track} />
          <SeekBar track={track} waveform={waveform} />
          <Text
            variant="subhead"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.duration}
          >
            {formatDuration(track.positionSec ?? track.durationSec)}
          </Text>
        </LeftToRightRow>
      </ActionBar>
    </ComposerOverlay>
  );
}

function ActionBar({ onDiscard, onSend, children }: PropsWithChildren<BarActions>): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <View style={styles.actionBar}>
      <IconButton icon={Trash} color="textSecondary" label={t('recorder.delete')} onPress={onDiscard} />
      {children}
      <IconButton icon={ArrowUp} variant="accent" label={t('recorder.send')} onPress={onSend} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heldBar: {
    gap: 10,
    paddingStart: spacing.lg,
    // Leaves room for the enlarged record button.
    paddingEnd: 110,
    paddingVertical: spacing.lg,
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs },
  actionBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  field: {
    flex: 1,
    gap: spacing.xs,
    minHeight: size.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  meterField: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  fill: { flex: 1 },
  duration: { paddingHorizontal: 10, fontVariant: ['tabular-nums'] },
}));
