import { spacing } from '@inbox/design-tokens';
import type { ContactNote } from '@inbox/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../../i18n/date-formats';
import { useLanguage } from '../../../i18n/i18n';
import { useServerTime } from '../../../store/connection/use-server-time';
import { useAppSelector } from '../../../store/hooks';
import { useMember } from '../../../store/server-api';
import { selectViewer } from '../../../store/workspaces/workspaces-slice';
import { IconButton } from '../../../ui/controls/icon-button';
import { Avatar } from '../../../ui/display/avatar';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { Text } from '../../../ui/text/text';
import { useMemberFirstName } from '../../members/use-member-first-name';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { useServerAction } from '../../requests/use-server-action';
import { useDeleteContactNoteMutation } from './notes-api';

export function NoteRow({ note }: { note: ContactNote }): ReactNode {
  const { t } = useTranslation('contacts');
  const language = useLanguage();
  const now = useServerTime(millisecondsInMinute);
  const viewer = useAppSelector(selectViewer);
  const author = useMember(note.authorId);
  const authorName = useMemberFirstName(note.authorId);
  const canDelete = viewer?.role === 'admin' || viewer?.userId === note.authorId;

  return (
    <View style={styles.note}>
      <Text align="content" selectable>
        {note.body}
      </Text>
      <View style={styles.footer}>
        <Avatar id={note.authorId} name={author?.displayName ?? ''} imageUrl={author?.avatarUrl} size={20} />
        <Text variant="caption" color="textSecondary" style={styles.attribution}>
          {t('notes.attribution', { name: authorName, time: formatTimeAgo(note.createdAt, now, language) })}
        </Text>
        {canDelete && <DeleteNoteButton note={note} />}
      </View>
    </View>
  );
}

function DeleteNoteButton({ note }: { note: ContactNote }): ReactNode {
  const { t } = useTranslation('contacts');
  const [deleteNote] = useDeleteContactNoteMutation();
  const runServerAction = useServerAction();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    runServerAction(() => deleteNote(note).unwrap());
  }

  return (
    <>
      <IconButton
        icon={Trash}
        iconSize={17}
        color="textTertiary"
        label={t('notes.delete')}
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
        style={styles.deleteButton}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={Trash}
        title={t('notes.deleteTitle')}
        message={t('notes.deleteMessage')}
        confirmLabel={t('notes.delete')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  attribution: { flex: 1 },
  deleteButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
});
