import { Button, Group, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { Card } from './card';
import { EmptyState } from './empty-state';

const SKELETON_LINE_WIDTHS = ['40%', '55%', '35%', '48%'];

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown when the data is an empty list. */
  empty?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or empty state of `query`, or its data. A failed refetch keeps the data. */
export function QueryContent<Data>({ query, empty, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  }
  if (error === null) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={<Button onClick={() => void query.refetch()}>{t('common.retry')}</Button>}
    />
  );
}

function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack role="status" aria-label={t('common.loading')} gap="xl">
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Group key={width} gap="sm">
            <Skeleton w={36} h={36} />
            <Stack gap={8} flex={1}>
              <Skeleton w={width} h={12} />
              <Skeleton w="22%" h={10} />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
