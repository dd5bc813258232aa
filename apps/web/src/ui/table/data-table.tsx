import { VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../card';
import styles from './data-table.module.css';

interface DataTableProps<Row> {
  rows: Row[];
  columns: { header: string; renderCell: (row: Row) => ReactNode }[];
  renderActions?: (row: Row) => ReactNode;
}

/** At phone width, each row becomes a block that lists its cells with their headers. */
export function DataTable<Row extends { id: string | number }>({
  rows,
  columns,
  renderActions,
}: DataTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card p={0} className={styles.container}>
      <table className={styles.table}>
        <thead>
          <tr>
            {columns.map(({ header }) => (
              <th key={header}>{header}</th>
            ))}
            {renderActions && (
              <th>
                <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map(({ header, renderCell }) => (
                <td key={header} data-header={header}>
                  {renderCell(row)}
                </td>
              ))}
              {renderActions && <td className={styles.actions}>{renderActions(row)}</td>}
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
