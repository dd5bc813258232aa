import { requiredCredentialsByChannelType, type AdminChannel } from '@inbox/domain';
import { KeyRound, Power, PowerOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/dialogs/confirm-dialog';
import { useDialog } from '../../ui/dialogs/use-dialog';
import type { RowAction } from '../../ui/table/row-menu';
import { showErrorToast } from '../../ui/toasts';
import { useWorkspaceMutation } from '../data/mutations';
import { updateChannel } from './channel-requests';
import { CredentialsDialog } from './forms/credentials-dialog';

interface ChannelActions {
  dialog: ReactElement | null;
  openCredentialsDialog: (channel: AdminChannel) => void;
  listActions: (channel: AdminChannel) => RowAction[];
}

/** The actions that the channel list and a channel's page share. */
export function useChannelActions(): ChannelActions {
  const { t } = useTranslation();
  const { dialog, openDialog, closeDialog } = useDialog();
  const activation = useWorkspaceMutation((api, channelId: string) => updateChannel(api, channelId, { active: true }), {
    onError: showErrorToast,
  });

  function openCredentialsDialog(channel: AdminChannel): void {
    openDialog(<CredentialsDialog channel={channel} onClose={closeDialog} />);
  }

  function listActions(channel: AdminChannel): RowAction[] {
    const replaceCredentials = {
      label: t('channels.replaceCredentials'),
      icon: KeyRound,
      onSelect: () => openCredentialsDialog(channel),
    };
    const activate = { label: t('channels.activate'), icon: Power, onSelect: () => activation.mutate(channel.id) };
    const deactivate = {
      label: t('channels.deactivate'),
      icon: PowerOff,
      isDestructive: true,
      onSelect: () => openDialog(<DeactivationDialog channel={channel} onClose={closeDialog} />),
    };
    const hasCredentials = requiredCredentialsByChannelType[channel.type].length > 0;
    return [...(hasCredentials ? [replaceCredentials] : []), channel.active ? deactivate : activate];
  }

  return { dialog, openCredentialsDialog, listActions };
}

function DeactivationDialog({ channel, onClose }: { channel: AdminChannel; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deactivation = useWorkspaceMutation((api) => updateChannel(api, channel.id, { active: false }));
  return (
    <ConfirmDialog
      title={t('channels.deactivateTitle', { name: channel.name })}
      message={t(channel.type === 'webchat' ? 'channels.deactivateWebchatMessage' : 'channels.deactivateMessage')}
      confirmLabel={t('channels.deactivate')}
      mutation={deactivation}
      onClose={onClose}
    />
  );
}
