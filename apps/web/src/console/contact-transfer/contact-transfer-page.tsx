import { Button, Group } from '@mantine/core';
import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { ErrorNotice } from '../../ui/notice';
import { useWorkspaceMutation } from '../data/mutations';
import { LONG_REQUEST_TIMEOUT_MS } from '../data/workspace-api';
import { Page } from '../layout/page';
import { ContactImport } from './contact-import';
import { CsvPicker, type SelectedCsv } from './csv-picker';
import { saveFile } from './save-file';

export function ContactTransferPage(): ReactElement {
  const { t } = useTranslation();
  const [csv, setCsv] = useState<SelectedCsv | null>(null);
  return (
    <Page title={t('transfer.title')} description={t('transfer.description')}>
      {csv === null ? (
        <>
          <CsvPicker onSelect={setCsv} />
          <ContactExport />
        </>
      ) : (
        <ContactImport csv={csv} onClose={() => setCsv(null)} />
      )}
    </Page>
  );
}

function ContactExport(): ReactElement {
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
