import type { Conversation } from '@inbox/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../ui/display/avatar';
import { CountBadge } from '../../../ui/display/count-badge';
import { Icon } from '../../../ui/display/icon';
import { LabeledGraphic } from '../../../ui/display/labeled-graphic';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { useContactName } from '../../contacts/contact-name';
import { HighlightedText } from '../../search/highlighted-text';
import { RowAssignee } from './row-assignee';
import { RowChips } from './row-chips';
import { RowLayout, RowLine } from './row-layout';
import { RowPreview } from './row-preview';
import { RowTimestamp } from './row-timestamp';

export function ConversationSummary({
  conversation,
  search,
}: {
  conversation: Conversation;
  search: string;
}): ReactNode {
  const { t } = useTranslation('inbox');
  const { contact, channelType, unreadCount, tracked, lastMessageAt, assigneeId } = conversation;
  const contactName = useContactName(contact);
  const hasLargeText = useHasLargeText();
  const isUnread = unreadCount > 0;

  return (
    <RowLayout avatar={<Avatar id={contact.id} name={contact.name} channelType={channelType} />}>
      <RowLine trailing={<RowTimestamp timestamp={lastMessageAt} isUnread={isUnread} />}>
        <HighlightedText
          text={contactName}
          search={search}
          variant="headline"
          weight={isUnread ? 600 : 500}
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.name}
        />
        {tracked && (
          <LabeledGraphic label={t('row.tracked')}>
            <Icon icon={Star} size={15} color="star" isFilled />
          </LabeledGraphic>
        )}
      </RowLine>
      <RowLine trailing={<CountBadge count={unreadCount} />}>
        <RowPreview conversation={conversation} />
      </RowLine>
      <RowLine trailing={<RowAssignee assigneeId={assigneeId} />}>
        <RowChips conversation={conversation} />
      </RowLine>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
