import { useRef, type ReactNode } from 'react';
import { Pressable, type View } from 'react-native';
import { useDevice } from '../../../device/device';
import { LONG_PRESS_DELAY_MS } from '../../../ui/controls/long-press';
import { getBubbleAlignment, MessageBubble, type MessageBubbleProps } from '../bubble/message-bubble';
import { useMenuAccessibility } from '../bubble/use-menu-accessibility';
import { canQuoteMessage } from '../thread/message-permissions';
import { BubbleLongPressContext, useThreadContext } from '../thread/thread-context';
import { getMessageKey } from '../thread/thread-message';
import { SwipeToReply } from './swipe-to-reply';

/** Adds the gestures to a bubble: long press for its menu, and swipe to reply. */
export function InteractiveBubble({ message, hasSenderName }: MessageBubbleProps): ReactNode {
  const { haptics } = useDevice();
  const thread = useThreadContext();
  const bubbleRef = useRef<View>(null);

  function openMenu(): void {
    haptics.play('impact');
    thread.openMessageMenu({ messageKey: getMessageKey(message), bubbleRef });
  }

  const handleReply = canQuoteMessage(message, thread) ? () => thread.startReply(message) : undefined;
  const accessibilityProps = useMenuAccessibility('bubble', message, openMenu);

  return (
    <SwipeToReply onReply={handleReply}>
      <Pressable
        ref={bubbleRef}
        testID="message-bubble"
        {...accessibilityProps}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={openMenu}
        style={getBubbleAlignment(message)}
      >
        <BubbleLongPressContext value={openMenu}>
          <MessageBubble message={message} hasSenderName={hasSenderName} />
        </BubbleLongPressContext>
      </Pressable>
    </SwipeToReply>
  );
}
