import type { AdminChannel } from '@inbox/domain';
import { Select, type SelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast } from '../../ui/toasts';
import { useWorkspaceMutation } from '../data/mutations';
import { useList } from '../data/queries';
import { updateChannel } from './channel-requests';

const NO_FLOW = 'none';

interface DefaultFlowSelectProps extends Pick<SelectProps, 'label' | 'description' | 'aria-label'> {
  channel: AdminChannel;
}

/** Saves the choice at once. */
export function DefaultFlowSelect({ channel, ...labelProps }: DefaultFlowSelectProps): ReactElement {
  const { t } = useTranslation();
  const { data: flows = [], isSuccess } = useList('/flows');
  const update = useWorkspaceMutation(
    (api, defaultFlowId: string | null) => updateChannel(api, channel.id, { defaultFlowId }),
    { onSuccess: () => showSuccessToast(t('common.saved')), onError: showErrorToast },
  );
  const flowId = update.isPending ? update.variables : channel.defaultFlowId;

  return (
    <Select
      {...labelProps}
      disabled={!isSuccess}
      data={[{ value: NO_FLOW, label: t('common.none') }, ...flows.map(({ id, name }) => ({ value: id, label: name }))]}
      value={flowId ?? NO_FLOW}
      onChange={(value) => update.mutate(value === NO_FLOW ? null : value)}
    />
  );
}
