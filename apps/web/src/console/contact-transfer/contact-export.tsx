import { Button, Group } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { ErrorNotice } from '../../ui/notice';
import { useWorkspaceMutation } from '../data/mutations';
import { LONG_REQUEST_TIMEOUT_MS } from '../data/workspace-api';
import { saveFile } from './save-file';

export function ContactExport(): ReactElement {
  const { t } = useTranslation();
  const download = useWorkspaceMutation(
    (api) => api.sendRequest('/admin/contacts/export', { responseType: 'blob', timeout: LONG_REQUEST_TIMEOUT_MS }),
    { onSuccess: (blob) => saveFile(blob, 'contacts.csv') },
  );
  return (
    <SectionCard title={t('transfer.exportTitle')} description={t('transfer.exportHint')}>
      <ErrorNotice error={download.error} />
      <Group>
        <Button
          variant="default"
          leftSection={<Download size={18} />}
          loading={download.isPending}
          onClick={() => download.mutate()}
        >
          {t('transfer.export')}
        </Button>
      </Group>
    </SectionCard>
  );
}
