import type { Conversation } from '@inbox/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { selectConversation } from '../../../store/conversations/conversation-selectors';
import { useAppSelector } from '../../../store/hooks';
import { LONG_PRESS_DELAY_MS } from '../../../ui/controls/long-press';
import { Pressable } from '../../../ui/controls/pressable';
import { SwipeableRow } from '../../../ui/controls/swipeable-row';
import { openConversation } from '../open-conversation';
import { ConversationSummary } from './conversation-summary';
import { useRowContext } from './row-context';
import { useTriageActions } from './use-triage-actions';

/** Keeps the pressed state from flashing at the start of a scroll or a swipe. */
const PRESS_DELAY_MS = 60;

function InteractiveRow({ conversation, search }: { conversation: Conversation; search: string }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { openMenu } = useRowContext();
  const { toggleRead, toggleArchived } = useTriageActions(conversation);

  function handleLongPress(): void {
    haptics.play('impact');
    openMenu(conversation.id);
  }

  const screenReaderActions = [
    { name: 'toggleRead', label: toggleRead.fullLabel, onTrigger: toggleRead.onTrigger },
    { name: 'toggleArchived', label: toggleArchived.fullLabel, onTrigger: toggleArchived.onTrigger },
    { name: 'openMenu', label: t('more'), onTrigger: handleLongPress },
  ];

  return (
    <SwipeableRow startAction={toggleRead} endAction={toggleArchived} testID={`swipe-${conversation.id}`}>
      <Pressable
        testID="conversation-row"
        feedback="highlight"
        unstable_pressDelay={PRESS_DELAY_MS}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={() => openConversation(conversation.id)}
        onLongPress={handleLongPress}
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.onTrigger()
        }
      >
        <ConversationSummary conversation={conversation} search={search} />
      </Pressable>
    </SwipeableRow>
  );
}

interface ConversationRowProps {
  conversationId: string;
  /** Text to highlight in the contact's name. */
  search?: string;
}

/** Selects its own conversation, so that an event re-renders no other row. */
export const ConversationRow = memo(function ConversationRow({ conversationId, search = '' }: ConversationRowProps) {
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  return conversation && <InteractiveRow conversation={conversation} search={search} />;
});
