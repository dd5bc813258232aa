import { Menu, Text, UnstyledButton } from '@mantine/core';
import { Check, ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../ui/logo.svg';
import { useConsoleSession } from '../session/console-context';
import styles from './layout.module.css';

export function WorkspaceMenu(): ReactElement {
  const { t } = useTranslation();
  const { workspace, workspaces, selectWorkspace } = useConsoleSession();
  return (
    <Menu width="target">
      <Menu.Target>
        <UnstyledButton className={styles.item}>
          <img src={logoUrl} width={32} height={32} alt="" />
          <Text component="span" truncate flex={1} ta="start" c="var(--text)" fw={600} lh={2}>
            <bdi>{workspace.name}</bdi>
          </Text>
          <ChevronDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('navigation.workspaces')}</Menu.Label>
        {workspaces.map(({ id, name }) => (
          <Menu.Item
            key={id}
            rightSection={id === workspace.id && <Check size={16} />}
            onClick={() => selectWorkspace(id)}
          >
            <bdi>{name}</bdi>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
