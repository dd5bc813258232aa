import type { ReactNode } from 'react';
import { selectConversation, selectIsConversationRemoved } from '../../store/conversations/conversation-selectors';
import { useAppSelector } from '../../store/hooks';
import { NavigationHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { ConversationUnavailable } from './conversation-unavailable';
import { ConversationView } from './conversation-view';
import { ThreadFallback } from './thread/thread-fallback';
import { useOpenThread } from './thread/use-open-thread';
import type { InitialViewState } from './use-view-state';

interface ConversationScreenProps {
  conversationId: string;
  initialState: InitialViewState;
}

export function ConversationScreen({ conversationId, initialState }: ConversationScreenProps): ReactNode {
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const isRemoved = useAppSelector((state) => selectIsConversationRemoved(state, conversationId));
  const threadRequest = useOpenThread(conversationId);

  if (conversation) {
    return <ConversationView conversation={conversation} threadRequest={threadRequest} initialState={initialState} />;
  }

  const hasMalformedId = threadRequest.error?.code === 'invalid_request';
  return (
    <Screen background="backgroundGrouped">
      <NavigationHeader />
      {isRemoved || hasMalformedId ? (
        <ConversationUnavailable conversationId={conversationId} />
      ) : (
        <ThreadFallback request={threadRequest} />
      )}
    </Screen>
  );
}
