import { spacing } from '@inbox/design-tokens';
import { canChangeAssignee, MAX_MESSAGE_LENGTH } from '@inbox/domain';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { draftChanged, selectDraft } from '../../store/drafts/drafts-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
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

export function AssignSheet({ isOpen, ...props }: ConversationSheetProps): ReactNode {
  return isOpen && <AssigneePicker {...props} />;
}

function AssigneePicker({ conversation, onClose }: ConversationSheetContentProps): ReactNode {
  const { t } = useTranslation('conversationActions');
  const viewer = useAppSelector(selectViewer);
  const assigneeName = useMemberFirstName(conversation.assigneeId);
  const hasDraft = useAppSelector((state) => selectDraft(state, conversation.id, 'handover').trim() !== '');
  const [hasNoteField, setHasNoteField] = useState(hasDraft);
  const canAssign = viewer && canChangeAssignee(viewer, conversation);

  const addNoteButton = canAssign && !hasNoteField && (
    <TextButton label={t('assign.addHandoverNote')} onPress={() => setHasNoteField(true)} />
  );
  return (
    <Sheet isOpen onClose={onClose} title={t('assign.title')} headerAccessory={addNoteButton}>
      {canAssign ? (
        <AssignmentForm conversation={conversation} hasNoteField={hasNoteField} onClose={onClose} />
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
  const dispatch = useAppDispatch();
  const handoverNote = useAppSelector((state) => selectDraft(state, conversation.id, 'handover'));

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
          onChangeText={(text) => dispatch(draftChanged({ conversationId: conversation.id, mode: 'handover', text }))}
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
