import { createContactNoteSchema, MAX_CONTACT_NOTE_LENGTH } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormFields } from '../../../ui/forms/form-fields';
import { TextField } from '../../../ui/forms/text-field';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';
import { useCreateContactNoteMutation } from './notes-api';

interface NoteFormProps {
  contactId: string;
  /** The initial text. */
  draft: string;
  onDraftChange: (draft: string) => void;
  onSaved: () => void;
}

export function NoteForm({ contactId, draft, onDraftChange, onSaved }: NoteFormProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [createNote] = useCreateContactNoteMutation();
  const form = useRequestForm({
    schema: createContactNoteSchema,
    defaultValues: { body: draft },
    async onSubmit({ body }) {
      await createNote({ contactId, body }).unwrap();
      onSaved();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const lengths = { length: field.value.trim().length, maxLength: MAX_CONTACT_NOTE_LENGTH };

  function getErrorMessage(): string | null {
    if (lengths.length > lengths.maxLength) {
      return t('notes.tooLong', lengths);
    }
    return fieldState.invalid ? t('notes.required') : null;
  }

  function handleChangeText(body: string): void {
    field.onChange(body);
    onDraftChange(body);
  }

  return (
    <FormFields>
      <TextField
        autoFocus
        multiline
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        hint={t('notes.length', lengths)}
        error={getErrorMessage()}
        value={field.value}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      <FormSubmit form={form} label={t('notes.save')} />
    </FormFields>
  );
}

const styles = StyleSheet.create({
  // A long note scrolls, so that the button stays above the keyboard.
  input: { maxHeight: 160 },
});
