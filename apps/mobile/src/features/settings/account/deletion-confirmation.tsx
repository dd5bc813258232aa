import type { AccountDeletionPlan } from '@inbox/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/i18n';
import { useAppDispatch } from '../../../store/hooks';
import { serverApi } from '../../../store/server-api';
import { Banner } from '../../../ui/feedback/banner';
import { useToast } from '../../../ui/feedback/toast';
import { TextField } from '../../../ui/forms/text-field';
import { Confirmation } from '../../../ui/sheets/confirm-sheet';
import { useErrorToast } from '../../requests/use-error-toast';
import { deleteAccount } from '../settings-thunks';
import { findSuccessor, type SuccessorIds } from './successor-picker';

const CONFIRMATION_WORDS = { en: ['DELETE'], ar: ['DELETE', 'حذف'] };

interface ConsequencesProps {
  plan: AccountDeletionPlan;
  successorIds: SuccessorIds;
  onChangeSuccessor: (workspaceId: string) => void;
}

interface DeletionConfirmationProps extends ConsequencesProps {
  onClose: () => void;
}

export function DeletionConfirmation({
  plan,
  successorIds,
  onChangeSuccessor,
  onClose,
}: DeletionConfirmationProps): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [confirmationText, setConfirmationText] = useState('');
  const [isDeleting, startDeleting] = useTransition();

  async function submitDeletion(): Promise<void> {
    const successors = plan.workspaces.flatMap((workspace) => {
      const successor = findSuccessor(workspace, successorIds);
      return successor ? { workspaceId: workspace.id, userId: successor.userId } : [];
    });
    try {
      await dispatch(deleteAccount({ successors }));
      showToast({ message: t('deletion.done') });
    } catch (error) {
      showErrorToast(error);
      // A refusal can mean that `plan` is out of date.
      dispatch(serverApi.util.invalidateTags(['members']));
    }
  }

  return (
    <Confirmation
      icon={Trash}
      title={t('deletion.title')}
      message={t('deletion.message', { count: plan.workspaces.length })}
      confirmLabel={t('deletion.action')}
      isDestructive
      isLoading={isDeleting}
      isConfirmDisabled={!CONFIRMATION_WORDS[language].includes(confirmationText.trim().toUpperCase())}
      onConfirm={() => startDeleting(submitDeletion)}
      onClose={onClose}
    >
      <Consequences plan={plan} successorIds={successorIds} onChangeSuccessor={onChangeSuccessor} />
      <TextField
        label={t('deletion.confirmationLabel')}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Confirmation>
  );
}

/** One banner for each workspace that closes or gets a new administrator. */
function Consequences({ plan, successorIds, onChangeSuccessor }: ConsequencesProps): ReactNode {
  const { t } = useTranslation('settings');
  return plan.workspaces.map((workspace) => {
    const { id, name: workspaceName, outcome } = workspace;
    if (outcome === 'close') {
      return (
        <Banner key={id} isRounded icon={TriangleAlert} message={t('deletion.closesWorkspace', { workspaceName })} />
      );
    }
    const successor = findSuccessor(workspace, successorIds);
    return (
      successor && (
        <Banner
          key={id}
          isRounded
          tone="accent"
          icon={ShieldCheck}
          message={t('successor.chosen', { workspaceName, successorName: successor.displayName })}
          action={{ label: t('successor.change'), onPress: () => onChangeSuccessor(id) }}
        />
      )
    );
  });
}
