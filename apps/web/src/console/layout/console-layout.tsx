import { Box, Burger, Drawer, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import styles from './layout.module.css';
import { Navigation } from './navigation';
import { WorkspaceMenu } from './workspace-menu';

export function ConsoleLayout(): ReactElement {
  const { t } = useTranslation();
  const [isDrawerOpen, drawer] = useDisclosure();
  return (
    <div className={styles.layout}>
      <Stack component="aside" visibleFrom="sm" className={styles.sidebar} gap="sm">
        <WorkspaceMenu />
        <Navigation />
      </Stack>

      <Group component="header" hiddenFrom="sm" className={styles.topBar} gap={4} wrap="nowrap">
        <Burger size="sm" w={44} h={44} p={13} aria-label={t('navigation.menu')} onClick={drawer.open} />
        <WorkspaceMenu />
      </Group>
      <Drawer
        opened={isDrawerOpen}
        onClose={drawer.close}
        size={280}
        title={t('navigation.menu')}
        classNames={{ content: styles.drawer, body: styles.drawerBody }}
        closeButtonProps={{ 'aria-label': t('common.close'), size: 'xl', iconSize: 20 }}
      >
        <Navigation onNavigate={drawer.close} />
      </Drawer>

      <Box component="main" className={styles.main}>
        <Outlet />
      </Box>
      <Notifications position="bottom-center" />
      <ScrollRestoration />
    </div>
  );
}
