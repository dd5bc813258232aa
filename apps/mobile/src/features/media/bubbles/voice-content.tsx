import { size, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../i18n/date-formats';
import { Text } from '../../../ui/text/text';
import { useDirection } from '../../../ui/theme/direction';
import { LeftToRightRow } from '../playback/left-to-right-row';
import { RateButton } from '../playback/playback-buttons';
import { SeekBar } from '../playback/seek-bar';
import type { VoiceTrack } from '../playback/use-voice-track';
import { CONTENT_WIDTH } from './visual-frame';

interface VoiceContentProps {
  track: VoiceTrack;
  waveform: number[] | null;
  /** The play button, or the control that replaces it during an upload. */
  control: ReactNode;
  title?: string;
  footer?: ReactNode;
}

export function VoiceContent({ track, waveform, control, title, footer }: VoiceContentProps): ReactNode {
  const direction = useDirection();
  return (
    <View style={styles.content}>
      {title ? (
        <Text variant="subhead" weight={600} numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <LeftToRightRow style={styles.controls}>
        {control}
        <SeekBar track={track} waveform={waveform} />
        <RateButton />
      </LeftToRightRow>
      <View style={[styles.details, direction === 'ltr' && styles.detailsAfterControl]}>
        <Text variant="caption" weight={400} color="textSecondary" style={styles.duration}>
          {track.durationSec > 0 ? formatDuration(track.positionSec ?? track.durationSec) : ''}
        </Text>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { width: CONTENT_WIDTH, maxWidth: '100%', paddingHorizontal: spacing.xxs, paddingBottom: 3 },
  title: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  controls: { gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    paddingHorizontal: 7,
  },
  detailsAfterControl: { paddingStart: size.touchTarget + spacing.xs },
  duration: { fontVariant: ['tabular-nums'] },
});
