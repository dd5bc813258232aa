import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../ui/layout/list-group';
import { DiscardGuard } from '../../../ui/sheets/discard-guard';
import { Sheet } from '../../../ui/sheets/sheet';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { SectionFallback, SectionMessage } from '../section-fallback';
import { NoteForm } from './note-form';
import { NoteRow } from './note-row';
import { useGetContactNotesQuery } from './notes-api';

export function ContactNotes({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const notesQuery = useGetContactNotesQuery(contactId);
  const disabledReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Held outside the sheet, so that dismissing it by accident loses no text.
  const [draft, setDraft] = useState('');
  const notes = notesQuery.data;

  function handleSaved(): void {
    setDraft('');
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListGroup
        title={t('notes.title')}
        action={{ label: t('notes.add'), disabledReason, onPress: () => setIsSheetOpen(true) }}
      >
        {!notes && <SectionFallback query={notesQuery} />}
        {notes?.length === 0 && <SectionMessage>{t('notes.empty')}</SectionMessage>}
        {notes?.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
      </ListGroup>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('notes.add')}>
        <NoteForm contactId={contactId} draft={draft} onDraftChange={setDraft} onSaved={handleSaved} />
      </Sheet>
      <DiscardGuard
        hasUnsavedContent={draft.trim() !== ''}
        title={t('notes.discardTitle')}
        message={t('notes.discardMessage')}
        confirmLabel={t('common:unsavedChanges.discard')}
        cancelLabel={t('common:keepEditing')}
      />
    </>
  );
}
