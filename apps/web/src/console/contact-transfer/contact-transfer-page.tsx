import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../layout/page';
import { ContactExport } from './contact-export';
import { ContactImport } from './contact-import';
import { CsvPicker, type SelectedCsv } from './csv-picker';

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
