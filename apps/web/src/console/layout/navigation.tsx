import { Box, Stack } from '@mantine/core';
import {
  Contact,
  LayoutTemplate,
  ListChecks,
  Plug,
  Settings,
  Tag,
  TextCursorInput,
  Users,
  Workflow,
  Zap,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useSetupTasks } from '../setup/use-setup-tasks';
import { AccountMenu } from './account-menu';
import styles from './layout.module.css';

const sections = [
  { path: '/channels', icon: Plug, titleKey: 'channels.title' },
  { path: '/team', icon: Users, titleKey: 'team.title' },
  { path: '/templates', icon: LayoutTemplate, titleKey: 'templates.title' },
  { path: '/flows', icon: Workflow, titleKey: 'flows.title' },
  { path: '/saved-replies', icon: Zap, titleKey: 'savedReplies.title' },
  { path: '/tags', icon: Tag, titleKey: 'tags.title' },
  { path: '/custom-fields', icon: TextCursorInput, titleKey: 'customFields.title' },
  { path: '/contacts', icon: Contact, titleKey: 'transfer.title' },
  { path: '/workspace', icon: Settings, titleKey: 'workspace.title' },
] as const;

export function Navigation({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: setupTasks = [] } = useSetupTasks();
  const doneCount = setupTasks.filter(({ isDone }) => isDone).length;

  return (
    <Stack component="nav" gap={2} flex={1}>
      {sections.map(({ path, icon: Icon, titleKey }) => (
        <NavLink key={path} to={path} className={styles.item} onClick={onNavigate}>
          <Icon size={19} />
          {t(titleKey)}
        </NavLink>
      ))}
      <Stack gap={2} mt="auto" pt="md">
        {doneCount < setupTasks.length && (
          <NavLink to="/setup" className={styles.item} onClick={onNavigate}>
            <ListChecks size={19} />
            {t('setup.title')}
            <Box component="span" ms="auto" fz={13}>
              {doneCount}/{setupTasks.length}
            </Box>
          </NavLink>
        )}
        <AccountMenu />
      </Stack>
    </Stack>
  );
}
