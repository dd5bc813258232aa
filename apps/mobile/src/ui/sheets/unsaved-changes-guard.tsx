import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from './discard-guard';

export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <DiscardGuard
      hasUnsavedContent={hasUnsavedChanges}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('keepEditing')}
    />
  );
}
