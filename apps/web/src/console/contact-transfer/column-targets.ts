import type { ContactColumn, CustomField, ImportColumn } from '@inbox/domain';
import { i18n } from '../../i18n/i18n';

const IDENTIFYING_COLUMNS: ContactColumn[] = ['name', 'first_name', 'last_name', 'phone', 'email', 'id'];
const CONTACT_COLUMNS: ContactColumn[] = [...IDENTIFYING_COLUMNS, 'tags', 'blocked'];

export function listTargetOptions(customFields: CustomField[]): { value: string; label: string }[] {
  return [
    ...CONTACT_COLUMNS.map((value) => ({ value, label: i18n.t(`contactFields.${value}`) })),
    ...customFields.map(({ id, label }) => ({ value: id, label })),
  ];
}

export function hasIdentifyingColumn(columns: ImportColumn[]): boolean {
  return IDENTIFYING_COLUMNS.some((target) => columns.some((column) => column.target === target));
}

/** A target belongs to one column, so the column that had it before is skipped. */
export function updateColumn(
  columns: ImportColumn[],
  columnIndex: number,
  changes: Partial<ImportColumn>,
): ImportColumn[] {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, ...changes };
    }
    return column.target === changes.target ? { ...column, target: null } : column;
  });
}
