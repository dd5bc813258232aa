import { spacing } from '@inbox/design-tokens';
import type { MessageContent } from '@inbox/domain';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/display/icon';
import { Text } from '../../../ui/text/text';
import { BubbleSection } from '../bubble/bubble-parts';
import type { ThreadMessage } from '../thread/thread-message';
import { FormReplyCard } from './cards/form-reply-card';
import { LocationCard } from './cards/location-card';
import { OrderCard } from './cards/order-card';
import { SharedContactCard } from './cards/shared-contact-card';
import { SummaryCard } from './cards/summary-card';
import { MessageText, NoteText } from './message-text';
import { ButtonLabels, TemplateContent } from './template-content';

/** The text and the structured content of a message. */
export function MessageBody({ message }: { message: ThreadMessage }): ReactNode {
  const { content } = message;
  const body = message.body ?? '';

  if (message.unsentAt !== null) {
    return <UnsentPlaceholder />;
  }
  if (content?.type === 'note') {
    return <NoteText text={body} mentionedUserIds={content.mentionedUserIds} />;
  }

  const text = body !== '' && body !== getCardTitle(content) && <MessageText text={body} />;
  if (content?.type === 'template') {
    return <TemplateContent header={content.header} body={text} footer={content.footer} buttons={content.buttons} />;
  }
  return (
    <>
      <ContentCard message={message} />
      {text}
      {content?.type === 'choices' && <ButtonLabels labels={content.labels} />}
    </>
  );
}

/** The `body` of a location or contact card repeats this title for previews and search. */
function getCardTitle(content: MessageContent | null): string | null | undefined {
  if (content?.type === 'location') {
    return content.name;
  }
  return content?.type === 'contact_card' ? content.cards[0]?.name : null;
}

function ContentCard({ message: { kind, content } }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation('conversation');
  if (kind === 'unsupported' || content?.type === 'unsupported') {
    return (
      <SummaryCard icon={CircleQuestionMark} label={t('kinds.unsupported')} description={t('content.unsupported')} />
    );
  }

  switch (content?.type) {
    case 'location':
      return <LocationCard location={content} />;
    case 'contact_card':
      return content.cards.map((card, index) => <SharedContactCard key={index} {...card} />);
    case 'order':
      return <OrderCard items={content.items} />;
    case 'form_reply':
      return <FormReplyCard fields={content.fields} />;
    case 'link':
      return (
        <SummaryCard
          icon={Link}
          label={t('content.link')}
          title={content.title}
          description={content.url}
          url={content.url}
        />
      );
    default:
      return null;
  }
}

function UnsentPlaceholder(): ReactNode {
  const { t } = useTranslation('conversation');
  return (
    <BubbleSection>
      <View style={styles.unsent}>
        <Icon icon={Ban} size={16} color="textTertiary" />
        <Text color="textSecondary" style={styles.unsentText}>
          {t('unsent')}
        </Text>
      </View>
    </BubbleSection>
  );
}

const styles = StyleSheet.create({
  unsent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unsentText: { flexShrink: 1 },
});
