import { Anchor, Button, Group, Text } from '@mantine/core';
import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import type { MessageResponse } from '../../src/control/control-responses';
import type { SendRequest } from '../../src/control/control-routes';
import { describeMessage, findSampleMessage } from './message-kinds';
import styles from './thread.module.css';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

interface MessageBubbleProps {
  message: MessageResponse;
  quotedMessage: MessageResponse | undefined;
  fileUrl: string;
  onSend: (request: SendRequest) => void;
}

export function MessageBubble({ message, quotedMessage, fileUrl, onSend }: MessageBubbleProps): ReactElement {
  const { id, kind, text, file, buttons, sentAt } = message;
  const sample = findSampleMessage(kind);

  return (
    <div className={styles.bubble}>
      {quotedMessage && (
        <Text className={styles.quote} size="sm" c="dimmed" dir="auto" truncate>
          {describeMessage(quotedMessage)}
        </Text>
      )}
      {file && <Attachment {...file} url={fileUrl} />}
      {sample && !file && (
        <Group gap={6} fz="sm" c="dimmed">
          <sample.icon size={16} />
          {sample.label}
        </Group>
      )}
      {(text !== null || !sample) && <Text fz={15}>{describeMessage(message)}</Text>}
      <Text fz={11} c="dimmed" ta="end">
        {timeFormat.format(new Date(sentAt))}
      </Text>
      {buttons.map((button) => (
        <Button
          key={button.payload}
          variant="light"
          onClick={() => onSend({ content: { kind: 'button_reply', ...button }, quotedMessageId: id })}
        >
          {button.text}
        </Button>
      ))}
    </div>
  );
}

function Attachment({ mime, fileName, url }: { mime: string; fileName: string; url: string }): ReactElement {
  switch (mime.split('/')[0]) {
    case 'image':
      return <img src={url} alt={fileName} />;
    case 'video':
      return <video src={url} controls />;
    case 'audio':
      return <audio src={url} controls />;
    default:
      return (
        <Group gap={6} wrap="nowrap" c="var(--accentText)">
          <FileText size={18} />
          <Anchor href={url} c="inherit" size="sm" fw={600} dir="auto">
            {fileName}
          </Anchor>
        </Group>
      );
  }
}
