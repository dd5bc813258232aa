import { spacing } from '@inbox/design-tokens';
import { canChangeAssignee, MAX_MESSAGE_LENGTH } from '@inbox/domain';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectViewer } from '../../store/workspaces/workspaces-slice';
import { Button } from '../../ui/controls/button';
import { TextButton } from '../../ui/controls/text-button';
import { Banner } from '../../ui/feedback/banner';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import type { ActiveMember } from '../members/active-members';
import { useMemberFirstName } from '../members/use-member-first-name';
import { AssigneeList } from './assignee-list';
import type { ConversationSheetContentProps, ConversationSheetProps } from './conversation-sheet-props';
import { useConversationActions } from './use-conversation-actions';

export function AssignSheet({ isOpen, conversation, onClose }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const viewer = useAppSelector(selectViewer);
  const assigneeName = useMemberFirstName(conversation.assigneeId);
  const [hasNoteField, setHasNoteField] = useState(false);
  const canAssign = viewer && canChangeAssignee(viewer, conversation);

  function handleClose(): void {
    setHasNoteField(false);
    onClose();
  }

  const addNoteButton = canAssign && !hasNoteField && (
    <TextButton label={t('assign.addHandoverNote')} onPress={() => setHasNoteField(true)} />
  );
  return (
    <Sheet isOpen={isOpen} onClose={handleClose} title={t('assign.title')} headerAccessory={addNoteButton}>
      {canAssign ? (
        <AssignmentForm conversation={conversation} hasNoteField={hasNoteField} onClose={handleClose} />
      ) : (
        <Banner isRounded tone="neutral" icon={Lock} message={t('assign.restricted', { name: assigneeName })} />
      )}
    </Sheet>
  );
}

interface AssignmentFormProps extends ConversationSheetContentProps {
  hasNoteField: boolean;
}

function AssignmentForm({ conversation, hasNoteField, onClose }: AssignmentFormProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const { setAssignee } = useConversationActions();
  const [handoverNote, setHandoverNote] = useState('');

  function handleSelect(assignee: ActiveMember | null): void {
    onClose();
    if (assignee?.userId !== conversation.assigneeId || handoverNote.trim() !== '') {
      setAssignee(conversation, assignee, handoverNote.trim() || undefined);
    }
  }

  return (
    <View style={styles.form}>
      {hasNoteField && (
        <TextField
          autoFocus
          multiline
          label={t('assign.handoverNote')}
          hint={t('assign.handoverNoteHint')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={handoverNote}
          onChangeText={setHandoverNote}
        />
      )}
      <AssigneeList assigneeId={conversation.assigneeId} onSelect={handleSelect} />
      {conversation.assigneeId !== null && (
        <Button variant="secondary" icon={UserRoundX} label={t('assign.unassign')} onPress={() => handleSelect(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
