import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/hooks';
import { selectThread } from '../../../store/messages/messages-slice';
import { Banner } from '../../../ui/feedback/banner';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { OverflowScrollView } from '../../../ui/layout/overflow-scroll-view';
import { useContactFirstName } from '../../contacts/contact-name';
import { MessageList, type MessageListProps } from './message-list';
import { ThreadFallback } from './thread-fallback';
import { useMarkRead } from './use-mark-read';
import type { ThreadRequest } from './use-open-thread';

interface ThreadProps extends MessageListProps {
  request: ThreadRequest;
}

export function Thread({ request, ...listProps }: ThreadProps): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const { conversation, rows } = listProps;
  const isLoaded = useAppSelector((state) => selectThread(state, conversation.id).isLoaded);
  const name = useContactFirstName(conversation.contact);
  useMarkRead(conversation.id);

  if (rows.length === 0 && !isLoaded) {
    return <ThreadFallback request={request} />;
  }
  if (rows.length === 0) {
    return (
      <OverflowScrollView>
        <EmptyState icon={MessageCircle} title={t('thread.emptyTitle')} message={t('thread.emptyMessage', { name })} />
      </OverflowScrollView>
    );
  }

  // Queued messages are shown even when the history could not be loaded.
  const retryAction = { label: t('common:retry'), onPress: request.retry };
  return (
    <>
      {!isLoaded && request.error && <Banner tone="neutral" message={t('thread.pageFailed')} action={retryAction} />}
      <MessageList {...listProps} />
    </>
  );
}
