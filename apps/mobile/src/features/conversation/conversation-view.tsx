import type { Conversation } from '@inbox/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../ui/layout/screen';
import { createThemedStyles } from '../../ui/theme/theme';
import { Composer } from '../composer/composer';
import { ConversationBanners } from './header/conversation-banners';
import { ConversationHeader } from './header/conversation-header';
import { ConversationSheets } from './header/conversation-sheets';
import { MessageMenu } from './menu/message-menu';
import { PresenceIndicator } from './presence/presence-indicator';
import { Thread } from './thread/thread';
import { ThreadContext } from './thread/thread-context';
import type { ThreadRequest } from './thread/use-open-thread';
import { useThreadRows } from './thread/use-thread-rows';
import { useUnreadScrollRequest } from './thread/use-unread-scroll-request';
import { useViewState, type InitialViewState } from './use-view-state';

interface ConversationViewProps {
  conversation: Conversation;
  threadRequest: ThreadRequest;
  initialState: InitialViewState;
}

export function ConversationView({ conversation, threadRequest, initialState }: ConversationViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rows = useThreadRows(conversation);
  const view = useViewState(conversation, initialState);
  const unreadScrollRequest = useUnreadScrollRequest(conversation, rows);
  const menuRow = rows.find((row) => row.key === view.menuTarget?.messageKey);

  return (
    <ThreadContext value={view.threadContext}>
      {/* The keyboard covers the bottom inset, which the composer already applies as padding. */}
      <KeyboardAvoidingView
        testID="conversation-view"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View style={styles.container}>
          {/* A collapsable view reparents its children when the menu opens, which would close the keyboard. */}
          <Screen
            background="surface"
            collapsable={false}
            aria-hidden={menuRow !== undefined}
            style={menuRow && styles.behindMenu}
          >
            <ConversationHeader conversation={conversation} onOpenSheet={view.setOpenSheet} />
            <ConversationBanners conversation={conversation} />
            <View style={styles.thread}>
              <Thread
                conversation={conversation}
                rows={rows}
                request={threadRequest}
                scrollRequest={view.scrollRequest ?? unreadScrollRequest}
              />
              <PresenceIndicator conversation={conversation} />
            </View>
            <Composer conversation={conversation} mode={view.composerMode} onModeChange={view.setComposerMode} />
          </Screen>
          {view.menuTarget && menuRow && (
            <MessageMenu row={menuRow} bubbleRef={view.menuTarget.bubbleRef} onClose={() => view.setMenuTarget(null)} />
          )}
        </View>
      </KeyboardAvoidingView>
      <ConversationSheets
        conversation={conversation}
        openSheet={view.openSheet}
        onOpenSheet={view.setOpenSheet}
        onClose={() => view.setOpenSheet(null)}
      />
    </ThreadContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  thread: { flex: 1, backgroundColor: colors.backgroundGrouped, overflow: 'hidden' },
  // iOS ignores the blur, so the opacity alone separates the menu there.
  behindMenu: { opacity: 0.4, filter: 'blur(6px)' },
}));
