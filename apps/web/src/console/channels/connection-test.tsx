import { Button, Group } from '@mantine/core';
import { PlugZap } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../ui/notice';
import { useWorkspaceMutation } from '../data/mutations';
import { describeProviderError, testConnection } from './channel-requests';

export function ConnectionTest({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const test = useWorkspaceMutation((api) => testConnection(api, channelId));
  const errorCode = test.data?.errorCode;
  return (
    <>
      <Group>
        <Button leftSection={<PlugZap size={18} />} loading={test.isPending} onClick={() => test.mutate()}>
          {t('channelSetup.test')}
        </Button>
      </Group>
      <ErrorNotice error={test.error} />
      {errorCode && <Notice tone="danger">{describeProviderError(errorCode)}</Notice>}
      {errorCode === null && <Notice tone="success">{t('channelSetup.testPassed')}</Notice>}
    </>
  );
}
