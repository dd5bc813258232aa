import { spacing } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatListTimestamp } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useServerTime } from '../../../store/connection/use-server-time';
import { useChannel } from '../../../store/server-api';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { ChannelIcon } from '../../../ui/display/channel-icon';
import { Chip } from '../../../ui/display/chip';
import { ListGroup } from '../../../ui/layout/list-group';
import { Text } from '../../../ui/text/text';
import { STATUS_APPEARANCE } from '../../conversation-actions/status-appearance';
import { RowLine } from '../../inbox/row/row-layout';
import { RowPreview } from '../../inbox/row/row-preview';
import { useContactName } from '../contact-name';
import { SectionFallback } from '../section-fallback';
import { useContactConversations } from './use-contact-conversations';
import { useShowConversation } from './use-show-conversation';

const ICON_SIZE = 36;

export function ContactConversations({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const { conversations, query } = useContactConversations(contactId);

  if (conversations.length === 0 && query.error === undefined) {
    return null;
  }
  return (
    <ListGroup title={t('conversations.title')}>
      {conversations.length === 0 && <SectionFallback query={query} />}
      {conversations.map((conversation) => (
        <ConversationLink
          key={conversation.id}
          conversation={conversation}
          isParticipant={conversation.contactId !== contactId}
        />
      ))}
    </ListGroup>
  );
}

interface ConversationLinkProps {
  conversation: Conversation;
  /** The conversation belongs to another contact, and this one was added to it. */
  isParticipant: boolean;
}

function ConversationLink({ conversation, isParticipant }: ConversationLinkProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { id, contact, channelId, channelType, status, lastMessage, lastMessageAt } = conversation;
  const language = useLanguage();
  const now = useServerTime(millisecondsInMinute);
  const contactName = useContactName(contact);
  const channelName = useChannel(channelId)?.name ?? t(`common:channelTypes.${channelType}`);
  const showConversation = useShowConversation();

  return (
    <Pressable feedback="highlight" onPress={() => showConversation(id)} style={styles.row}>
      {isParticipant ? (
        <Avatar id={contact.id} name={contact.name} size={ICON_SIZE} />
      ) : (
        <ChannelIcon type={channelType} shape="square" size={ICON_SIZE} />
      )}
      <View style={styles.lines}>
        <RowLine
          trailing={
            <Text variant="caption" color="textTertiary">
              {formatListTimestamp(lastMessageAt, now, language)}
            </Text>
          }
        >
          <Text weight={500} numberOfLines={1}>
            {isParticipant ? contactName : channelName}
          </Text>
        </RowLine>
        <RowLine trailing={<Chip tone={STATUS_APPEARANCE[status].tone} label={t(`common:statuses.${status}`)} />}>
          {isParticipant || lastMessage === null ? (
            <Text variant="subhead" color="textSecondary" numberOfLines={1}>
              {t(isParticipant ? 'conversations.participant' : 'conversations.noMessages')}
            </Text>
          ) : (
            <RowPreview conversation={conversation} />
          )}
        </RowLine>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1 },
});
