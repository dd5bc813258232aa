import { spacing } from '@inbox/design-tokens';
import type { AccountDeletionPlan } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Avatar } from '../../../ui/display/avatar';
import { Icon } from '../../../ui/display/icon';
import { ActionRow } from '../../../ui/sheets/action-row';
import { SheetHeader } from '../../../ui/sheets/sheet-parts';
import { Text } from '../../../ui/text/text';

type PlannedWorkspace = AccountDeletionPlan['workspaces'][number];
type Candidate = PlannedWorkspace['successorCandidates'][number];

/** The user ID of each chosen successor, by workspace ID. */
export type SuccessorIds = Record<string, string | undefined>;

/** Undefined until a successor is chosen, and after that person has left `workspace`. */
export function findSuccessor(workspace: PlannedWorkspace, successorIds: SuccessorIds): Candidate | undefined {
  return workspace.successorCandidates.find(({ userId }) => userId === successorIds[workspace.id]);
}

interface SuccessorPickerProps {
  workspace: PlannedWorkspace;
  onSelect: (userId: string) => void;
}

export function SuccessorPicker({ workspace, onSelect }: SuccessorPickerProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <>
      <SheetHeader title={t('successor.title')} />
      <Text color="textSecondary" style={styles.message}>
        {t('successor.message', { workspaceName: workspace.name })}
      </Text>
      {workspace.successorCandidates.map(({ userId, displayName }) => (
        <ActionRow
          key={userId}
          label={displayName}
          leading={<Avatar id={userId} name={displayName} size={40} />}
          trailing={<Icon icon={ChevronRight} size={18} color="textTertiary" />}
          onPress={() => onSelect(userId)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
});
