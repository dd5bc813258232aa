import { isolateText, truncateText } from '@inbox/domain';
import { Table } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { listTargetOptions } from './column-targets';
import type { SelectedCsv } from './csv-picker';

const PREVIEW_ROW_COUNT = 5;
const MAX_CELL_LENGTH = 40;

export function ImportPreview({ csv: { columns, rows, customFields } }: { csv: SelectedCsv }): ReactElement {
  const { t } = useTranslation();
  const mappedTargets = listTargetOptions(customFields)
    .map(({ value, label }) => ({ label, columnIndex: columns.findIndex(({ target }) => target === value) }))
    .filter(({ columnIndex }) => columnIndex !== -1);
  const head = mappedTargets.map(({ label }) => label);
  const body = rows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ cells }) => mappedTargets.map(({ columnIndex }) => formatCell(cells[columnIndex])));

  return (
    <SectionCard title={t('common.preview')} description={t('transfer.previewHint', { rowCount: rows.length })}>
      <Table.ScrollContainer minWidth={0} type="native" role="region" aria-label={t('common.preview')} tabIndex={0}>
        <Table
          data={{ head, body }}
          borderColor="var(--border)"
          verticalSpacing="xs"
          style={{ whiteSpace: 'nowrap' }}
        />
      </Table.ScrollContainer>
    </SectionCard>
  );
}

function formatCell(cell = ''): string {
  return isolateText(truncateText(cell, MAX_CELL_LENGTH));
}
