import { spacing } from '@inbox/design-tokens';
import { formatPhone, type SystemEvent } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDeadline } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { Text } from '../../../ui/text/text';
import { useMemberFirstName } from '../../members/use-member-first-name';

const NO_BREAK_SPACE = '\u00A0';

interface SystemMessageProps {
  event: SystemEvent;
  /** Null when the server made the change. */
  actorUserId: string | null;
}

export function SystemMessage(props: SystemMessageProps): ReactNode {
  const text = useSystemMessageText(props);
  return (
    <Text variant="caption" color="textTertiary" align="center" style={styles.text}>
      {text}
    </Text>
  );
}

function useSystemMessageText({ event, actorUserId }: SystemMessageProps): string {
  const { t } = useTranslation('conversation');
  const language = useLanguage();
  const actorName = useMemberFirstName(actorUserId);
  const assigneeName = useMemberFirstName(event.type === 'assignee_changed' ? event.assigneeId : null);

  function appendActor(eventText: string): string {
    return actorUserId === null ? eventText : t('system.byMember', { event: eventText, name: actorName });
  }

  switch (event.type) {
    case 'assignee_changed':
      if (event.assigneeId === null) {
        return appendActor(t('system.unassigned'));
      }
      return event.assigneeId === actorUserId
        ? t('system.claimed', { name: actorName })
        : appendActor(t('system.assigned', { name: assigneeName }));
    case 'status_changed':
      return appendActor(t(`system.statuses.${event.status}`));
    case 'bot_changed':
      return appendActor(t(event.botActive ? 'system.botOn' : 'system.botOff'));
    case 'bot_takeover':
      return actorUserId === null ? t('system.botOff') : t('system.takeover', { name: actorName });
    case 'flow_started':
      return appendActor(t('system.flowStarted', { flowName: event.flowName }));
    case 'flow_ended':
      return appendActor(t(`system.flowOutcomes.${event.outcome}`, { flowName: event.flowName }));
    case 'block_changed':
      return appendActor(t(event.blocked ? 'system.blocked' : 'system.unblocked'));
    case 'participant_added':
      return appendActor(t('system.participantAdded', { name: event.contactName || t('unnamedContact') }));
    case 'participant_removed':
      return appendActor(t('system.participantRemoved', { name: event.contactName || t('unnamedContact') }));
    case 'snooze_changed':
      if (event.snoozedUntil === null) {
        return appendActor(t('system.unsnoozed'));
      }
      return appendActor(t('banners.snoozed', { time: formatDeadline(event.snoozedUntil, Date.now(), language) }));
    case 'customer_number_changed':
      return event.phone
        ? t('system.numberChangedTo', { phone: formatNonBreakingPhone(event.phone) })
        : t('system.numberChanged');
  }
}

function formatNonBreakingPhone(phone: string): string {
  return formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE);
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxs },
});
