import { Button, Menu, Switch } from '@mantine/core';
import { ChevronDown, X } from 'lucide-react';
import type { ReactElement } from 'react';
import type { AccountResponse } from '../../src/control/control-responses';
import type { AccountChanges } from '../../src/control/control-routes';
import type { Fault } from '../../src/schemas';
import { useControlMutation } from '../control-api';
import { TwoLineLabel } from '../two-line-label';

const faultOptions: { title: string; description: string; fault: Fault }[] = [
  {
    title: 'Customer unreachable',
    description: 'The reply fails and offers Resend',
    fault: { type: 'reject', reason: 'recipient_unavailable' },
  },
  {
    title: 'Rate limit',
    description: 'The server tries again by itself',
    fault: { type: 'reject', reason: 'rate_limited' },
  },
  {
    title: 'Outage',
    description: 'The provider answers with an error',
    fault: { type: 'reject', reason: 'server_error' },
  },
  { title: 'Never delivered', description: 'The provider accepts it, then loses it', fault: { type: 'fail_delivery' } },
  { title: 'Lost response', description: 'Delivered, but the connection drops', fault: { type: 'drop_response' } },
];

export function FaultControls({ account }: { account: AccountResponse }): ReactElement {
  const { mutate: updateAccount } = useControlMutation<AccountChanges>('PATCH', `/accounts/${account.id}`);

  return (
    <>
      <Switch
        label="Revoke token"
        color="var(--danger)"
        mr="xs"
        checked={account.isTokenRevoked}
        onChange={(event) => updateAccount({ isTokenRevoked: event.currentTarget.checked })}
      />
      {account.faults.length > 0 ? (
        <Button
          bg="var(--dangerSoft)"
          c="var(--danger)"
          rightSection={<X size={16} />}
          onClick={() => updateAccount({ faults: [] })}
        >
          Next reply will fail
        </Button>
      ) : (
        <Menu position="bottom-end" shadow="md">
          <Menu.Target>
            <Button variant="default" rightSection={<ChevronDown size={16} />}>
              Fail next reply
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {faultOptions.map(({ title, description, fault }) => (
              <Menu.Item key={title} onClick={() => updateAccount({ faults: [fault] })}>
                <TwoLineLabel title={title} description={description} />
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
    </>
  );
}
