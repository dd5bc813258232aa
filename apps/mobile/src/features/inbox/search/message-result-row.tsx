import type { MessageSearchResult } from '@inbox/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { Chip } from '../../../ui/display/chip';
import { Text } from '../../../ui/text/text';
import { useContactName } from '../../contacts/contact-name';
import { DeliveryStatusIcon } from '../../conversation/bubble/delivery-status-icon';
import { HighlightedText } from '../../search/highlighted-text';
import { createExcerpt } from '../../search/text-match';
import { openConversation } from '../open-conversation';
import { RowLayout, RowLine } from '../row/row-layout';
import { RowTimestamp } from '../row/row-timestamp';

interface MessageResultRowProps extends MessageSearchResult {
  search: string;
}

export const MessageResultRow = memo(function MessageResultRow({
  message,
  conversation,
  search,
}: MessageResultRowProps) {
  const { t } = useTranslation('conversation');
  const { contact, channelType } = conversation;
  const contactName = useContactName(contact);
  const isNote = message.kind === 'note';

  return (
    <Pressable
      testID="message-result"
      feedback="highlight"
      onPress={() => openConversation(conversation.id, message.sequence)}
    >
      <RowLayout avatar={<Avatar id={contact.id} name={contact.name} channelType={channelType} />}>
        <RowLine trailing={<RowTimestamp timestamp={message.createdAt} />}>
          <Text variant="headline" weight={500} numberOfLines={1} style={styles.text}>
            {contactName}
          </Text>
          {isNote && <Chip tone="warning" label={t('kinds.note')} />}
        </RowLine>
        <RowLine>
          {message.direction === 'out' && !isNote && <DeliveryStatusIcon status={message.status} />}
          <HighlightedText
            text={createExcerpt(message.body ?? '', search)}
            search={search}
            variant="subhead"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
          />
        </RowLine>
      </RowLayout>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
