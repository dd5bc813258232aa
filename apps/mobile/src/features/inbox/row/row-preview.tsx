import { truncateText, type Conversation, type MessageKind, type MessageStatus } from '@inbox/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../i18n/date-formats';
import { selectDraft } from '../../../store/drafts/drafts-slice';
import { useAppSelector } from '../../../store/hooks';
import { getAttachment, getOutgoingText } from '../../../store/outbox/outbox-entry';
import { selectConversationOutbox } from '../../../store/outbox/outbox-slice';
import { Icon } from '../../../ui/display/icon';
import { Text } from '../../../ui/text/text';
import { DeliveryStatusIcon } from '../../conversation/bubble/delivery-status-icon';
import { MESSAGE_KIND_ICONS } from '../../conversation/message-kind-icons';

/** About one line. Words beyond it would otherwise decide the reading direction of the visible ones. */
const MAX_PREVIEW_LENGTH = 60;

type PreviewColor = 'text' | 'textSecondary';

function PreviewText({ color = 'textSecondary', children }: { color?: PreviewColor; children: string }): ReactNode {
  return (
    <Text variant="subhead" color={color} numberOfLines={1} style={styles.text}>
      {truncateText(children.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH)}
    </Text>
  );
}

interface MessagePreviewProps {
  kind: MessageKind;
  text: string;
  durationSec?: number | null;
  /** Only an outbound message shows its status. */
  status?: MessageStatus;
  color?: PreviewColor;
}

function MessagePreview({ kind, text, durationSec, status, color = 'textSecondary' }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation('conversation');
  const icon = MESSAGE_KIND_ICONS[kind];
  const kindLabel = durationSec ? `${t(`kinds.${kind}`)} · ${formatDuration(durationSec)}` : t(`kinds.${kind}`);
  return (
    <>
      {status && <DeliveryStatusIcon status={status} />}
      {icon && <Icon icon={icon} size={15} color={color} />}
      <PreviewText color={color}>{text || kindLabel}</PreviewText>
    </>
  );
}

/** Shows the user's draft, else their last queued message, else the conversation's last message. */
export function RowPreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['inbox', 'conversation']);
  const { id, lastMessage, lastPreview, unreadCount } = conversation;
  const replyDraft = useAppSelector((state) => selectDraft(state, id, 'reply').trim());
  const noteDraft = useAppSelector((state) => selectDraft(state, id, 'note').trim());
  const outboxEntry = useAppSelector((state) => selectConversationOutbox(state, id).at(-1));

  if (replyDraft || noteDraft) {
    return (
      <>
        <Text variant="subhead" weight={600} color={replyDraft ? 'accentText' : 'warning'}>
          {t(replyDraft ? 'row.draft' : 'row.noteDraft')}
        </Text>
        <PreviewText>{replyDraft || noteDraft}</PreviewText>
      </>
    );
  }
  if (outboxEntry && outboxEntry.status !== 'failed') {
    const { message } = outboxEntry;
    const durationSec = getAttachment(message)?.durationSec;
    return (
      <MessagePreview kind={message.kind} text={getOutgoingText(message)} durationSec={durationSec} status="pending" />
    );
  }
  if (lastMessage?.unsentAt) {
    return (
      <>
        <Icon icon={Ban} size={15} color="textSecondary" />
        <PreviewText>{t('conversation:unsent')}</PreviewText>
      </>
    );
  }
  return (
    lastMessage && (
      <MessagePreview
        kind={lastMessage.kind}
        text={lastMessage.kind === 'text' && lastPreview === '' ? t('row.sharedContent') : lastPreview}
        durationSec={lastMessage.durationSec}
        status={lastMessage.direction === 'out' ? lastMessage.status : undefined}
        color={unreadCount > 0 ? 'text' : 'textSecondary'}
      />
    )
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
