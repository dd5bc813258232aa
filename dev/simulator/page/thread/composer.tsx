import { ActionIcon, CloseButton, Group, Textarea } from '@mantine/core';
import { getHotkeyHandler, useInputState } from '@mantine/hooks';
import { ArrowUp } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { MessageResponse } from '../../src/control/control-responses';
import type { SendRequest } from '../../src/control/control-routes';
import { TwoLineLabel } from '../two-line-label';
import { describeMessage } from './message-kinds';
import styles from './thread.module.css';

export interface ComposerTarget {
  action: 'reply' | 'edit';
  message: MessageResponse;
}

interface ComposerProps {
  customerName: string;
  target: ComposerTarget | null;
  onClearTarget: () => void;
  onSend: (request: SendRequest) => void;
  /** Shown before the text field. */
  children: ReactNode;
}

export function Composer({ customerName, target, onClearTarget, onSend, children }: ComposerProps): ReactElement {
  const isEditing = target?.action === 'edit';
  const [draft, setDraft] = useInputState(isEditing ? describeMessage(target.message) : '');
  const text = draft.trim();

  function sendDraft(): void {
    if (text === '') {
      return;
    }
    if (isEditing) {
      onSend({ content: { kind: 'edit', targetMessageId: target.message.id, text } });
    } else {
      onSend({ content: { kind: 'text', text }, quotedMessageId: target?.message.id });
    }
    setDraft('');
    onClearTarget();
  }

  return (
    <div className={styles.composer}>
      {target && (
        <Group className={styles.quote} mb="sm" wrap="nowrap">
          <TwoLineLabel title={isEditing ? 'Editing' : 'Replying'} description={describeMessage(target.message)} />
          <CloseButton aria-label="Cancel" onClick={onClearTarget} />
        </Group>
      )}
      <Group gap="xs" align="end">
        {children}
        <Textarea
          aria-label="Message"
          placeholder={`Write as ${customerName}`}
          dir="auto"
          variant="filled"
          size="md"
          radius={21}
          flex={1}
          autosize
          maxRows={6}
          value={draft}
          onChange={setDraft}
          onKeyDown={getHotkeyHandler([['Enter', sendDraft]])}
        />
        <ActionIcon size={42} radius={21} aria-label="Send" disabled={text === ''} onClick={sendDraft}>
          <ArrowUp size={20} />
        </ActionIcon>
      </Group>
    </div>
  );
}
