import { Box, Group } from '@mantine/core';
import { CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { describeError } from '../i18n/describe-error';
import { getToneProps } from './tones';

const iconsByTone = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof iconsByTone;
  action?: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps): ReactElement {
  const Icon = iconsByTone[tone];
  const role = tone === 'danger' ? 'alert' : 'status';
  return (
    <Group role={role} {...getToneProps(tone)} px="md" py="sm" gap="xs" fz="sm" bdrs={12} wrap="nowrap" align="start">
      <Box component={Icon} w={18} h={18} mt={2} flex="none" />
      <Group flex={1} justify="space-between" gap={4}>
        <div>{children}</div>
        {action}
      </Group>
    </Group>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger">{describeError(error)}</Notice>;
}
