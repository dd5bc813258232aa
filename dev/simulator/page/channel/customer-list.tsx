import { getAvatarColors } from '@inbox/design-tokens';
import { ActionIcon, Box, Center, TextInput, UnstyledButton, useComputedColorScheme } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import type { CustomerResponse } from '../../src/control/control-responses';
import { useControlMutation } from '../control-api';
import layout from '../layout.module.css';
import { describeMessage } from '../thread/message-kinds';
import { TwoLineLabel } from '../two-line-label';

interface CustomerListProps {
  accountId: string;
  customers: CustomerResponse[];
  selectedId: string | undefined;
  onSelect: (customerId: string) => void;
}

export function CustomerList({ accountId, customers, selectedId, onSelect }: CustomerListProps): ReactElement {
  const colorScheme = useComputedColorScheme();
  const [newName, setNewName] = useInputState('');
  const creation = useControlMutation<{ name: string }, CustomerResponse>('POST', `/accounts/${accountId}/customers`);

  function addCustomer(): void {
    creation.mutate({ name: newName.trim() }, { onSuccess: ({ id }) => onSelect(id) });
    setNewName('');
  }

  return (
    <Box className={layout.sidebar} w={280} flex="none">
      <form action={addCustomer}>
        <TextInput
          aria-label="New customer’s name"
          placeholder="New customer’s name"
          required
          mb="xs"
          value={newName}
          onChange={setNewName}
          rightSection={
            <ActionIcon type="submit" variant="light" aria-label="Add customer">
              <Plus size={16} />
            </ActionIcon>
          }
        />
      </form>
      {customers.map(({ id, name, lastMessage }) => {
        const { background, foreground } = getAvatarColors(id, colorScheme);
        return (
          <UnstyledButton key={id} className={layout.row} aria-current={id === selectedId} onClick={() => onSelect(id)}>
            <Center w={40} h={40} bdrs={20} bg={background} c={foreground} fw={600} aria-hidden>
              {Array.from(name)[0]}
            </Center>
            <TwoLineLabel title={name} description={lastMessage ? describeMessage(lastMessage) : 'No messages yet'} />
          </UnstyledButton>
        );
      })}
    </Box>
  );
}
