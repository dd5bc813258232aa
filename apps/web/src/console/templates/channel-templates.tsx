import type { AdminChannel } from '@inbox/domain';
import { Button, Group, SimpleGrid, Stack } from '@mantine/core';
import { LayoutTemplate, RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../api/api-error';
import { describeError } from '../../i18n/describe-error';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { showSuccessToast } from '../../ui/toasts';
import { describeProviderError } from '../channels/channel-requests';
import { ChannelTitle } from '../channels/channel-title';
import { useWorkspaceMutation } from '../data/mutations';
import { useList } from '../data/queries';
import { LONG_REQUEST_TIMEOUT_MS } from '../data/workspace-api';
import { TemplateCard } from './template-card';

export function ChannelTemplates({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const query = useList('/templates');
  const templates = query.data?.filter(({ channelId }) => channelId === channel.id) ?? [];
  const syncPath = `/admin/channels/${channel.id}/templates/sync`;
  const sync = useWorkspaceMutation(
    (api) => api.sendRequest(syncPath, { method: 'POST', timeout: LONG_REQUEST_TIMEOUT_MS }),
    { onSuccess: () => showSuccessToast(t('templates.synced')) },
  );

  return (
    <Stack component="section">
      <Group justify="space-between">
        <div>
          <ChannelTitle channel={channel} isLink />
        </div>
        <Button
          variant="default"
          leftSection={<RefreshCw size={16} />}
          loading={sync.isPending}
          onClick={() => sync.mutate()}
        >
          {t('templates.sync')}
        </Button>
      </Group>
      {sync.error && <Notice tone="danger">{describeSyncError(sync.error)}</Notice>}
      <QueryContent query={query}>
        {() =>
          templates.length === 0 ? (
            <EmptyState icon={LayoutTemplate} title={t('templates.empty')} message={t('templates.emptyMessage')} />
          ) : (
            <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
              {templates.map((template) => (
                <TemplateCard key={template.id} template={template} />
              ))}
            </SimpleGrid>
          )
        }
      </QueryContent>
    </Stack>
  );
}

function describeSyncError(error: Error): string {
  const providerErrorCode = getApiError(error)?.details?.errorCode;
  return typeof providerErrorCode === 'string' ? describeProviderError(providerErrorCode) : describeError(error);
}
