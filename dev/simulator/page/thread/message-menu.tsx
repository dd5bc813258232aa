import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, Heart, HeartOff, Pencil, Reply, Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';
import type { MessageResponse } from '../../src/control/control-responses';
import type { SendRequest } from '../../src/control/control-routes';
import type { CustomerContentKind } from '../../src/schemas';
import type { ComposerTarget } from './composer';
import styles from './thread.module.css';

interface MessageMenuProps {
  message: MessageResponse;
  contentKinds: CustomerContentKind[];
  onSend: (request: SendRequest) => void;
  onSelectTarget: (target: ComposerTarget) => void;
}

export function MessageMenu({ message, contentKinds, onSend, onSelectTarget }: MessageMenuProps): ReactElement {
  const targetMessageId = message.id;
  const isOwnMessage = message.sender === 'customer';
  const sendReaction = (emoji: string | null): void =>
    onSend({ content: { kind: 'reaction', targetMessageId, emoji } });

  return (
    <Menu shadow="md">
      <Menu.Target>
        <ActionIcon className={styles.menuButton} variant="subtle" color="gray" aria-label="Message actions">
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item leftSection={<Reply size={16} />} onClick={() => onSelectTarget({ action: 'reply', message })}>
          Reply
        </Menu.Item>
        <Menu.Item leftSection={<Heart size={16} />} onClick={() => sendReaction('❤️')}>
          React
        </Menu.Item>
        <Menu.Item leftSection={<HeartOff size={16} />} onClick={() => sendReaction(null)}>
          Remove reaction
        </Menu.Item>
        {isOwnMessage && message.kind === 'text' && (
          <Menu.Item leftSection={<Pencil size={16} />} onClick={() => onSelectTarget({ action: 'edit', message })}>
            Edit
          </Menu.Item>
        )}
        {isOwnMessage && contentKinds.includes('unsend') && (
          <Menu.Item
            leftSection={<Undo2 size={16} />}
            onClick={() => onSend({ content: { kind: 'unsend', targetMessageId } })}
          >
            Unsend
          </Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
