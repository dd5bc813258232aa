import { truncateText, type ImportResult, type ImportRowError } from '@inbox/domain';
import { Box, Button, Group, SimpleGrid, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import papa from 'papaparse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInteger } from '../../i18n/formats';
import { SectionCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { DataTable } from '../../ui/table/data-table';
import { getToneProps, type Tone } from '../../ui/tones';
import { saveFile } from './save-file';

const MAX_LISTED_ERROR_COUNT = 100;
const MAX_VALUE_LENGTH = 60;

export function ImportReport({ result, onClose }: { result: ImportResult; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { errors } = result;
  const hasErrors = errors.length > 0;

  function downloadErrors(): void {
    const fields = [t('transfer.row'), t('transfer.column'), t('transfer.value'), t('transfer.fix')];
    const data = errors.map((error) => [
      error.rowNumber,
      error.header,
      error.value,
      t(`transfer.fixes.${error.reason}`),
    ]);
    const text = papa.BYTE_ORDER_MARK + papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ });
    saveFile(new Blob([text], { type: 'text/csv' }), 'import-errors.csv');
  }

  return (
    <>
      <SectionCard title={t('transfer.finished')} description={hasErrors ? t('transfer.errorsHint') : undefined}>
        <SimpleGrid cols={{ base: 2, md: 4 }} spacing="xs">
          <Total tone="success" label={t('transfer.created')} total={result.createdCount} />
          <Total tone="info" label={t('transfer.updated')} total={result.updatedCount} />
          <Total tone="neutral" label={t('transfer.unchanged')} total={result.unchangedCount} />
          <Total tone={hasErrors ? 'danger' : 'neutral'} label={t('transfer.failed')} total={errors.length} />
        </SimpleGrid>
        <Group justify="end" gap="xs">
          {hasErrors && (
            <Button variant="default" leftSection={<Download size={18} />} onClick={downloadErrors}>
              {t('transfer.downloadErrors')}
            </Button>
          )}
          <Button onClick={onClose}>{t('transfer.importAnother')}</Button>
        </Group>
      </SectionCard>
      {hasErrors && <ErrorTable errors={errors.slice(0, MAX_LISTED_ERROR_COUNT)} />}
      {errors.length > MAX_LISTED_ERROR_COUNT && <Notice tone="info">{t('transfer.moreErrors')}</Notice>}
    </>
  );
}

function Total({ tone, label, total }: { tone: Tone; label: string; total: number }): ReactElement {
  return (
    <Box role="group" aria-label={label} {...getToneProps(tone)} bdrs={12} px="md" py="sm">
      <Text fz={24} fw={600} lh={1.3}>
        {formatInteger(total)}
      </Text>
      <Text size="sm">{label}</Text>
    </Box>
  );
}

function ErrorTable({ errors }: { errors: ImportRowError[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <DataTable
      rows={errors.map((error) => ({ ...error, id: error.rowNumber }))}
      columns={[
        {
          header: t('transfer.row'),
          renderCell: ({ rowNumber }) => (
            <Text size="sm" c="var(--text)" fw={500} textWrap="nowrap">
              {t('transfer.row')} {rowNumber}
            </Text>
          ),
        },
        { header: t('transfer.column'), renderCell: ({ header }) => <bdi>{header}</bdi> },
        { header: t('transfer.value'), renderCell: ({ value }) => <bdi>{truncateText(value, MAX_VALUE_LENGTH)}</bdi> },
        { header: t('transfer.fix'), renderCell: ({ reason }) => <Box maw={440}>{t(`transfer.fixes.${reason}`)}</Box> },
      ]}
    />
  );
}
