import { isolateText, type AttributeUsage } from '@inbox/domain';
import { Skeleton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../ui/notice';
import { DeleteDialog } from '../data/delete-dialog';
import { useWorkspaceQuery } from '../data/queries';

interface DeleteAttributeDialogProps {
  /** The API path of the tag or custom field. */
  path: string;
  name: string;
  message: string;
  onClose: () => void;
}

export function DeleteAttributeDialog({ name, ...dialogProps }: DeleteAttributeDialogProps): ReactElement {
  const { t } = useTranslation();
  const usagePath = `${dialogProps.path}/usage`;
  const usage = useWorkspaceQuery(usagePath, (api) => api.sendRequest<AttributeUsage>(usagePath));
  return (
    <DeleteDialog {...dialogProps} title={t('common.deleteTitle', { name })} isConfirmDisabled={!usage.data}>
      {usage.isPending && <Skeleton h={44} />}
      {usage.data ? <UsageNotice usage={usage.data} /> : <ErrorNotice error={usage.error} />}
    </DeleteDialog>
  );
}

function UsageNotice({ usage: { contactCount, flowNames } }: { usage: AttributeUsage }): ReactElement {
  const { t } = useTranslation();
  if (contactCount === 0 && flowNames.length === 0) {
    return <Notice tone="info">{t('usage.none')}</Notice>;
  }
  return (
    <Notice tone="warning">
      {contactCount > 0 && <div>{t('usage.contacts', { contactCount })}</div>}
      {flowNames.length > 0 && <div>{t('usage.flows', { flowNames: flowNames.map(isolateText) })}</div>}
    </Notice>
  );
}
