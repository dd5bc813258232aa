import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog';
import { useWorkspaceMutation } from './mutations';

interface DeleteDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'mutation' | 'confirmLabel'> {
  /** The API path of the record. */
  path: string;
  confirmLabel?: string;
}

export function DeleteDialog({ path, confirmLabel, ...dialogProps }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useWorkspaceMutation((api) => api.sendRequest(path, { method: 'DELETE' }));
  return <ConfirmDialog {...dialogProps} confirmLabel={confirmLabel ?? t('common.delete')} mutation={deletion} />;
}
