import { spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Bot from 'lucide-react-native/icons/bot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { selectInboxFilters } from '../../../store/conversations/inbox-filters-slice';
import { useAppSelector } from '../../../store/hooks';
import { selectConversationOutbox } from '../../../store/outbox/outbox-slice';
import { Chip } from '../../../ui/display/chip';
import { STATUS_APPEARANCE } from '../../conversation-actions/status-appearance';
import { useRowContext } from './row-context';

const COUNTDOWN_THRESHOLD_MINUTES = 3 * minutesInHour;

function formatMinutes(minuteCount: number, t: TFunction<'inbox'>): string {
  if (minuteCount < minutesInHour) {
    return t('duration.minutes', { count: Math.max(minuteCount, 1) });
  }
  if (minuteCount < minutesInDay) {
    return t('duration.hours', { count: Math.floor(minuteCount / minutesInHour) });
  }
  return t('duration.days', { count: Math.floor(minuteCount / minutesInDay) });
}

function TimeChips({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('inbox');
  const { now } = useRowContext();
  const isNeedsReplyList = useAppSelector((state) => selectInboxFilters(state).needsReply === true);
  const { replyWindowExpiresAt, needsReplySince, status, unreadCount, hasFailedMessage, contact } = conversation;

  const remainingMinutes = differenceInMinutes(replyWindowExpiresAt ?? now, now, { roundingMethod: 'ceil' });
  const isActive = (status === 'open' || status === 'pending') && !contact.blocked;
  const hasCountdown = isActive && remainingMinutes > 0 && remainingMinutes <= COUNTDOWN_THRESHOLD_MINUTES;
  const hasOtherMarker = unreadCount > 0 || hasFailedMessage;
  const hasWaitingTime = needsReplySince !== null && !hasCountdown && (isNeedsReplyList || !hasOtherMarker);

  return (
    <>
      {hasWaitingTime && (
        <Chip
          tone="warning"
          icon={Reply}
          label={t('row.waiting', { duration: formatMinutes(differenceInMinutes(now, needsReplySince), t) })}
        />
      )}
      {hasCountdown && (
        <Chip
          tone={remainingMinutes <= minutesInHour ? 'danger' : 'warning'}
          icon={Clock}
          label={t('row.timeToReply', { duration: formatMinutes(remainingMinutes, t) })}
        />
      )}
    </>
  );
}

export function RowChips({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const { now } = useRowContext();
  const language = useLanguage();
  const { id, status, botActive, snoozedUntil, hasFailedMessage, contact } = conversation;
  const hasFailedEntry = useAppSelector((state) =>
    selectConversationOutbox(state, id).some((entry) => entry.status === 'failed'),
  );

  return (
    <View style={styles.chips}>
      <Chip tone={STATUS_APPEARANCE[status].tone} label={t(`common:statuses.${status}`)} />
      {(hasFailedMessage || hasFailedEntry) && <Chip tone="danger" icon={CircleAlert} label={t('row.notSent')} />}
      {contact.blocked && <Chip tone="danger" icon={Ban} label={t('row.blocked')} />}
      {botActive && <Chip tone="bot" icon={Bot} label={t('common:bot')} />}
      {snoozedUntil !== null && <Chip icon={AlarmClock} label={formatDayAndTime(snoozedUntil, now, language)} />}
      <TimeChips conversation={conversation} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
