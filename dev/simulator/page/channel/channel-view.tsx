import { Flex } from '@mantine/core';
import { UserRoundPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { AccountResponse, CustomerResponse } from '../../src/control/control-responses';
import { EmptyState } from '../empty-state';
import layout from '../layout.module.css';
import { Thread } from '../thread/thread';
import { TwoLineLabel } from '../two-line-label';
import { ChannelIcon } from './channel-icon';
import { CustomerList } from './customer-list';
import { FaultControls } from './fault-controls';

export function ChannelView({ account }: { account: AccountResponse }): ReactElement {
  const customers = account.customers.toSorted((first, second) => getActivityTimeMs(second) - getActivityTimeMs(first));
  const [customerId, setCustomerId] = useState(customers[0]?.id);
  const customer = customers.find(({ id }) => id === customerId);

  return (
    <>
      <header className={layout.header}>
        <ChannelIcon type={account.type} size={40} />
        <TwoLineLabel size="md" title={account.name} description={account.address} />
        <FaultControls account={account} />
      </header>
      <Flex flex={1} mih={0}>
        <CustomerList accountId={account.id} customers={customers} selectedId={customerId} onSelect={setCustomerId} />
        <section className={layout.content}>
          {customer ? (
            <Thread key={customer.id} account={account} customer={customer} />
          ) : (
            <EmptyState
              icon={UserRoundPlus}
              title="No customer selected"
              message="Choose a customer, or add a new one."
            />
          )}
        </section>
      </Flex>
    </>
  );
}

/** A customer who has not written yet sorts first. */
function getActivityTimeMs({ lastMessage }: CustomerResponse): number {
  return lastMessage ? Date.parse(lastMessage.sentAt) : Number.MAX_SAFE_INTEGER;
}
