import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentContent } from '../../media/bubbles/attachment-content';
import { UploadingAttachment } from '../../media/bubbles/uploading-attachment';
import { BubbleLongPressContext } from '../thread/thread-context';
import { getQueuedAttachment, getSentAt, isQueuedMessage, type ThreadMessage } from '../thread/thread-message';
import { useSenderName } from './use-sender-name';

interface MessageAttachmentsProps {
  message: ThreadMessage;
  /** Shown inside the last attachment. */
  footer: ReactNode;
}

export function MessageAttachments({ message, footer }: MessageAttachmentsProps): ReactNode {
  const openMenu = use(BubbleLongPressContext);

  if (isQueuedMessage(message) && getQueuedAttachment(message)) {
    const entry = message.outboxEntry;
    return <UploadingAttachment key={entry.clientId} entry={entry} footer={footer} onLongPress={openMenu} />;
  }
  if (message.attachments.length === 0) {
    return null;
  }
  return <StoredAttachments message={message} footer={footer} />;
}

function StoredAttachments({ message, footer }: MessageAttachmentsProps): ReactNode {
  const openMenu = use(BubbleLongPressContext);
  const senderName = useSenderName(message);

  return (
    <View style={styles.attachments}>
      {message.attachments.map((media) => (
        <AttachmentContent
          key={media.id}
          media={media}
          attribution={{ senderName, sentAt: getSentAt(message) }}
          isOutbound={message.direction === 'out'}
          footer={media === message.attachments.at(-1) ? footer : undefined}
          onLongPress={openMenu}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: 3 },
});
