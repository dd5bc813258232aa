import { radius } from '@inbox/design-tokens';
import { Stack } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';

const businessStyle = { alignSelf: 'start', borderEndStartRadius: radius.bubbleTail };
const customerStyle = { alignSelf: 'end', borderEndEndRadius: radius.bubbleTail };

/** A message as the customer sees it. */
export function PreviewBubble({
  isFromCustomer,
  children,
}: PropsWithChildren<{ isFromCustomer?: boolean }>): ReactElement {
  return (
    <Stack
      gap={4}
      maw="90%"
      px="sm"
      py={8}
      fz="sm"
      bg={isFromCustomer ? 'var(--bubbleOutbound)' : 'var(--bubbleInbound)'}
      style={{ borderRadius: radius.bubble, ...(isFromCustomer ? customerStyle : businessStyle) }}
    >
      {children}
    </Stack>
  );
}
