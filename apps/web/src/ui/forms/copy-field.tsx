import { ActionIcon, CopyButton, Group, Text, Tooltip } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CopyField({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="group" aria-label={label}>
      <Text size="sm" fw={500} mb={6}>
        {label}
      </Text>
      <Group bg="var(--surfaceMuted)" bdrs="md" p={4} ps="sm" gap="xs" wrap="nowrap" dir="ltr">
        <Text component="code" ff="monospace" fz={13} flex={1} style={{ overflowWrap: 'anywhere', userSelect: 'all' }}>
          {value}
        </Text>
        <CopyButton value={value}>
          {({ copied, copy }) => (
            <Tooltip label={t('common.copied')} opened={copied}>
              <ActionIcon aria-label={t('common.copy', { label })} onClick={copy}>
                {copied ? <Check size={18} /> : <Copy size={18} />}
              </ActionIcon>
            </Tooltip>
          )}
        </CopyButton>
      </Group>
    </div>
  );
}
