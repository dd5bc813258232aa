import { Button, Group, Progress, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { ErrorNotice, Notice } from '../../ui/notice';
import { LeaveGuard } from '../layout/leave-guard';
import { ColumnMapping } from './column-mapping';
import { hasIdentifyingColumn } from './column-targets';
import type { SelectedCsv } from './csv-picker';
import { ImportPreview } from './import-preview';
import { ImportReport } from './import-report';
import { useContactImport } from './use-contact-import';

export function ContactImport({ csv, onClose }: { csv: SelectedCsv; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(csv.columns);
  const mappedCsv = { ...csv, columns };
  const { mutation, result, processedRowCount } = useContactImport(mappedCsv);
  const canImport = hasIdentifyingColumn(columns);
  const rowCount = csv.rows.length;

  if (mutation.isSuccess) {
    return <ImportReport result={result} onClose={onClose} />;
  }
  return (
    <>
      {mutation.isIdle ? (
        <>
          <ColumnMapping csv={mappedCsv} onChange={setColumns} />
          {canImport ? <ImportPreview csv={mappedCsv} /> : <Notice tone="warning">{t('transfer.noIdentifier')}</Notice>}
        </>
      ) : (
        <SectionCard title={t(mutation.isError ? 'transfer.interrupted' : 'transfer.importing')}>
          <Progress size="lg" value={(100 * processedRowCount) / rowCount} aria-label={t('transfer.importing')} />
          <Text size="sm" c="dimmed">
            {t('transfer.progress', { processedRowCount, rowCount })}
          </Text>
          <ErrorNotice error={mutation.error} />
          <LeaveGuard message={t('transfer.leaveMessage')} />
        </SectionCard>
      )}
      <Group justify="end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {t(mutation.isIdle ? 'common.cancel' : 'transfer.stop')}
        </Button>
        {!mutation.isPending && (
          <Button disabled={!canImport} onClick={() => mutation.mutate()}>
            {t(mutation.isIdle ? 'transfer.start' : 'common.continue')}
          </Button>
        )}
      </Group>
    </>
  );
}
