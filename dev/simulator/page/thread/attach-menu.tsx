import { ActionIcon, Menu } from '@mantine/core';
import { useFileDialog } from '@mantine/hooks';
import { Plus, Store, Upload } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AccountResponse } from '../../src/control/control-responses';
import type { SendRequest } from '../../src/control/control-routes';
import { createFileContent } from './file-content';
import { sampleMessages } from './message-kinds';

interface AttachMenuProps {
  account: AccountResponse;
  onSend: (request: SendRequest) => void;
  onExternalReply: () => void;
}

export function AttachMenu({ account, onSend, onExternalReply }: AttachMenuProps): ReactElement {
  const availableSamples = sampleMessages.filter(({ content }) => account.contentKinds.includes(content.kind));
  const fileDialog = useFileDialog({ resetOnOpen: true, onChange: (files) => void sendFiles(Array.from(files ?? [])) });

  async function sendFiles(files: File[]): Promise<void> {
    for (const file of files) {
      onSend({ content: await createFileContent(file) });
    }
  }

  return (
    <Menu position="top-start" shadow="md">
      <Menu.Target>
        <ActionIcon variant="light" size={42} radius={21} aria-label="Attach">
          <Plus size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Send a sample</Menu.Label>
        {availableSamples.map(({ label, icon: Icon, content }) => (
          <Menu.Item key={label} leftSection={<Icon size={16} />} onClick={() => onSend({ content })}>
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<Upload size={16} />} onClick={fileDialog.open}>
          Send a file from this computer
        </Menu.Item>
        {account.supportsEchoes && (
          <Menu.Item leftSection={<Store size={16} />} onClick={onExternalReply}>
            Get a staff reply from Meta’s own app
          </Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
