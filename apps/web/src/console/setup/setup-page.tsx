import { Group, Progress, Stack } from '@mantine/core';
import { Check, ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { SectionCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { QueryContent } from '../../ui/query-content';
import { RowTitle } from '../../ui/table/row-title';
import { ToneIcon } from '../../ui/tone-icon';
import layoutStyles from '../layout/layout.module.css';
import { Page } from '../layout/page';
import { ServerCard } from '../workspace/server-card';
import { useSetupTasks, type SetupTask } from './use-setup-tasks';

export function SetupPage(): ReactElement {
  const { t } = useTranslation();
  const tasks = useSetupTasks();
  return (
    <Page title={t('setup.title')} description={t('setup.description')}>
      <QueryContent query={tasks}>{(items) => <Checklist tasks={items} />}</QueryContent>
      <ServerCard />
    </Page>
  );
}

function Checklist({ tasks }: { tasks: SetupTask[] }): ReactElement {
  const { t } = useTranslation();
  const doneCount = tasks.filter(({ isDone }) => isDone).length;
  const progressLabel = t('setup.progress', { doneCount, totalCount: tasks.length });
  return (
    <SectionCard title={progressLabel}>
      <Progress value={(100 * doneCount) / tasks.length} aria-label={progressLabel} />
      <Stack gap={4} mx={-10}>
        {tasks.map(({ name, icon, path, isDone }) => (
          <Link key={name} to={path} className={layoutStyles.item}>
            <RowTitle
              icon={isDone ? <ToneIcon icon={Check} tone="success" /> : <ToneIcon icon={icon} tone="info" />}
              title={t(`setup.tasks.${name}.title`)}
              subtitle={t(`setup.tasks.${name}.description`)}
            />
            <Group flex="none">
              {isDone ? (
                <Chip tone="success" label={t('setup.done')} />
              ) : (
                <ChevronRight size={18} className="mirrored-icon" />
              )}
            </Group>
          </Link>
        ))}
      </Stack>
    </SectionCard>
  );
}
