import { isolateText, truncateText, type ImportColumn, type ImportRow } from '@inbox/domain';
import { Select, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { RowTitle } from '../../ui/table/row-title';
import { listTargetOptions, updateColumn } from './column-targets';
import type { SelectedCsv } from './csv-picker';

const NO_TARGET = 'none';
const DATE_ORDERS = ['day_first', 'month_first'] as const;
const SAMPLED_ROW_COUNT = 50;
const SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 28;

interface ColumnMappingProps {
  csv: SelectedCsv;
  onChange: (columns: ImportColumn[]) => void;
}

export function ColumnMapping({ csv, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, columns, rows, customFields } = csv;
  const targetOptions = [{ value: NO_TARGET, label: t('transfer.skipColumn') }, ...listTargetOptions(customFields)];

  return (
    <SectionCard title={t('transfer.mappingTitle')} description={t('transfer.mappingHint', { fileName })}>
      {columns.map((column, columnIndex) => {
        const header = column.header || t('transfer.unnamedColumn', { number: columnIndex + 1 });
        const fieldType = customFields.find(({ id }) => id === column.target)?.type;
        const changeColumn = (changes: Partial<ImportColumn>): void =>
          onChange(updateColumn(columns, columnIndex, changes));

        return (
          <SimpleGrid key={columnIndex} cols={{ base: 1, xs: 2 }} spacing="xs" style={{ alignItems: 'start' }}>
            <RowTitle title={header} subtitle={formatSamples(rows, columnIndex)} />
            <Stack gap={6}>
              <Select
                aria-label={header}
                data={targetOptions}
                value={column.target ?? NO_TARGET}
                onChange={(value) => changeColumn({ target: value === NO_TARGET ? null : value })}
              />
              {fieldType === 'date' && (
                <Select
                  aria-label={t('transfer.dateOrder')}
                  placeholder={t('transfer.dateOrder')}
                  data={DATE_ORDERS.map((value) => ({ value, label: t(`transfer.dateOrders.${value}`) }))}
                  value={column.dateOrder}
                  onChange={(dateOrder) => changeColumn({ dateOrder })}
                />
              )}
              {fieldType === 'number' && (
                <Select
                  aria-label={t('transfer.decimalSeparator')}
                  placeholder={t('transfer.decimalSeparator')}
                  data={[
                    { value: '.', label: t('transfer.decimalPoint') },
                    { value: ',', label: t('transfer.decimalComma') },
                  ]}
                  value={column.decimalSeparator}
                  onChange={(decimalSeparator) => changeColumn({ decimalSeparator })}
                />
              )}
            </Stack>
          </SimpleGrid>
        );
      })}
    </SectionCard>
  );
}

function formatSamples(rows: ImportRow[], columnIndex: number): string {
  return rows
    .slice(0, SAMPLED_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter((cell) => cell !== '')
    .slice(0, SAMPLE_COUNT)
    .map((cell) => isolateText(truncateText(cell, MAX_SAMPLE_LENGTH)))
    .join(' · ');
}
