import { Text } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { AccountResponse, CustomerResponse, MessageResponse } from '../../src/control/control-responses';
import type { SendRequest } from '../../src/control/control-routes';
import { CONTROL_PATH, useControlMutation, useControlQuery } from '../control-api';
import { EmptyState } from '../empty-state';
import { AttachMenu } from './attach-menu';
import { Composer, type ComposerTarget } from './composer';
import { MessageBubble } from './message-bubble';
import { MessageMenu } from './message-menu';
import styles from './thread.module.css';

const EXTERNAL_REPLY_TEXT = 'Thanks for your message. We’re on it!';

interface ThreadProps {
  account: AccountResponse;
  customer: CustomerResponse;
}

export function Thread({ account, customer }: ThreadProps): ReactElement {
  const messagesPath = `/accounts/${account.id}/customers/${customer.id}/messages`;
  const { data: messages } = useControlQuery<MessageResponse[]>(messagesPath);
  const sending = useControlMutation<SendRequest>('POST', messagesPath);
  const externalReply = useControlMutation<{ text: string }>('POST', `${messagesPath}/external-reply`);
  const [target, setTarget] = useState<ComposerTarget | null>(null);
  const error = sending.error ?? externalReply.error;

  return (
    <>
      <div className={styles.messages} role="log" aria-label="Messages" tabIndex={0}>
        {messages?.length === 0 && (
          <EmptyState
            icon={MessageCircle}
            title="Start the conversation"
            message="Your message appears in the app at once."
          />
        )}
        {messages?.toReversed().map((message) => (
          <div key={message.id} className={styles.message} data-sender={message.sender}>
            <MessageBubble
              message={message}
              quotedMessage={messages.find(({ id }) => id === message.quotedMessageId)}
              fileUrl={`${CONTROL_PATH}${messagesPath}/${message.id}/file`}
              onSend={sending.mutate}
            />
            <MessageMenu
              message={message}
              contentKinds={account.contentKinds}
              onSend={sending.mutate}
              onSelectTarget={setTarget}
            />
          </div>
        ))}
      </div>

      {error && (
        <Text role="alert" size="sm" px={20} py="xs" bg="var(--dangerSoft)" c="var(--danger)">
          The server didn’t take the message. {error.data?.message}
        </Text>
      )}
      <Composer
        key={target?.action === 'edit' ? target.message.id : 'new'}
        customerName={customer.name}
        target={target}
        onClearTarget={() => setTarget(null)}
        onSend={sending.mutate}
      >
        <AttachMenu
          account={account}
          onSend={sending.mutate}
          onExternalReply={() => externalReply.mutate({ text: EXTERNAL_REPLY_TEXT })}
        />
      </Composer>
    </>
  );
}
