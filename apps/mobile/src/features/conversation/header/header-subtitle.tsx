import type { ColorRole } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServerTime } from '../../../store/connection/use-server-time';
import { useGetChannelsQuery } from '../../../store/server-api';
import { MAX_COMPACT_FONT_SCALE, Text, TextSpan } from '../../../ui/text/text';
import { useThreadContext } from '../thread/thread-context';

const COUNTDOWN_INTERVAL_MS = 15_000;
const CLOSING_SOON_HOURS = 3;
/** Below this width the channel name would push the countdown out of view. An icon still shows the channel. */
const MIN_WIDTH_FOR_CHANNEL_NAME = 380;

interface ReplyState {
  label: string;
  color?: ColorRole;
}

export function HeaderSubtitle({ conversation }: { conversation: Conversation }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const replyState = useReplyState(conversation);
  const channelName = useChannelName(conversation);
  const channelPrefix = width / fontScale >= MIN_WIDTH_FOR_CHANNEL_NAME ? `${channelName} · ` : '';

  return (
    <Text
      variant="caption"
      weight={400}
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.subtitle}
    >
      {replyState ? channelPrefix : channelName}
      {replyState && <TextSpan color={replyState.color}>{replyState.label}</TextSpan>}
    </Text>
  );
}

/** Returns the name of the channel's type, or the channel's own name where the type does not identify it. */
function useChannelName({ channelId, channelType }: Conversation): string {
  const { t } = useTranslation();
  const channelsOfType = useGetChannelsQuery().data?.filter(({ type }) => type === channelType) ?? [];
  const channel = channelsOfType.find(({ id }) => id === channelId);
  const isTypeAmbiguous = channelType === 'other' || channelsOfType.length > 1;
  return channel && isTypeAmbiguous ? channel.name : t(`channelTypes.${channelType}`);
}

function useReplyState({ replyWindowExpiresAt }: Conversation): ReplyState | null {
  const { t } = useTranslation('conversation');
  const { sendRestriction } = useThreadContext();
  const now = useServerTime(COUNTDOWN_INTERVAL_MS);

  if (sendRestriction === 'contact_blocked') {
    return { label: t('header.blocked'), color: 'danger' };
  }
  if (replyWindowExpiresAt === null || sendRestriction === 'channel_inactive') {
    return null;
  }
  if (sendRestriction === 'window_closed') {
    return { label: t('header.windowClosed') };
  }

  const minutesLeft = differenceInMinutes(replyWindowExpiresAt, now);
  const hoursLeft = Math.floor(minutesLeft / minutesInHour);
  const daysLeft = Math.floor(minutesLeft / minutesInDay);
  if (daysLeft > 1) {
    return { label: t('header.daysLeft', { count: daysLeft }) };
  }
  if (hoursLeft > 0) {
    const color = hoursLeft < CLOSING_SOON_HOURS ? 'warning' : undefined;
    return { label: t('header.hoursLeft', { count: hoursLeft }), color };
  }
  return { label: t('header.minutesLeft', { count: Math.max(minutesLeft, 1) }), color: 'danger' };
}

const styles = StyleSheet.create({
  subtitle: { flexShrink: 1 },
});
