import { Badge, Group, Text, ThemeIcon, UnstyledButton } from '@mantine/core';
import { ArrowUpRight, Bell, Mail, MessagesSquare, Settings, Smartphone } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { AccountResponse } from '../src/control/control-responses';
import type { ServerOverview } from '../src/control/page-routes';
import { ChannelIcon } from './channel/channel-icon';
import layout from './layout.module.css';
import { TwoLineLabel } from './two-line-label';

interface NavigationProps {
  accounts: AccountResponse[];
  server: ServerOverview;
  isReconnecting: boolean;
  viewId: string;
  onSelect: (viewId: string) => void;
}

export function Navigation({ accounts, server, isReconnecting, viewId, onSelect }: NavigationProps): ReactElement {
  const serverViews = [
    { id: 'pushes', label: 'Notifications', Icon: Bell, itemCount: server.pushes.length },
    { id: 'mail', label: 'Mail', Icon: Mail, itemCount: server.mails.length },
  ];
  const productLinks = [
    { href: server.previewUrl, label: 'App preview', Icon: Smartphone },
    { href: server.consoleUrl, label: 'Admin console', Icon: Settings },
  ];

  return (
    <nav className={layout.sidebar}>
      <Group gap={12} px={8} py={2} wrap="nowrap">
        <ThemeIcon size={36}>
          <MessagesSquare size={20} />
        </ThemeIcon>
        <TwoLineLabel
          size="md"
          title="Simulator"
          description={isReconnecting ? 'Reconnecting…' : 'You are the customer'}
        />
      </Group>

      <SectionTitle>Write on a channel</SectionTitle>
      {accounts.map(({ id, type, name, address }) => (
        <UnstyledButton key={id} className={layout.row} aria-current={id === viewId} onClick={() => onSelect(id)}>
          <ChannelIcon type={type} size={32} />
          <TwoLineLabel title={name} description={address} />
        </UnstyledButton>
      ))}
      <ExternalLink href="/shop/">
        <ChannelIcon type="webchat" size={32} />
        <TwoLineLabel title="Website chat" description="Demo shop" />
      </ExternalLink>

      <SectionTitle>Sent to staff</SectionTitle>
      {serverViews.map(({ id, label, Icon, itemCount }) => (
        <UnstyledButton key={id} className={layout.row} aria-current={id === viewId} onClick={() => onSelect(id)}>
          <Icon size={18} width={32} />
          <Text size="sm" fw={500} flex={1}>
            {label}
          </Text>
          {itemCount > 0 && <Badge>{itemCount}</Badge>}
        </UnstyledButton>
      ))}

      <SectionTitle>Answer as staff</SectionTitle>
      {productLinks.map(({ href, label, Icon }) => (
        <ExternalLink key={href} href={href}>
          <Icon size={18} width={32} />
          <Text size="sm" fw={500} flex={1}>
            {label}
          </Text>
        </ExternalLink>
      ))}
    </nav>
  );
}

function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text size="xs" fw={600} c="dimmed" px={10} pt={18} pb={4}>
      {children}
    </Text>
  );
}

function ExternalLink({ href, children }: { href: string; children: ReactNode }): ReactElement {
  return (
    <UnstyledButton component="a" href={href} target="_blank" className={layout.row}>
      {children}
      <ArrowUpRight size={16} color="var(--textTertiary)" />
    </UnstyledButton>
  );
}
