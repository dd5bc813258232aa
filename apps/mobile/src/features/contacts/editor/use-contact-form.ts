import { zodResolver } from '@hookform/resolvers/zod';
import type { Contact } from '@inbox/domain';
import { useState } from 'react';
import { useForm, useWatch, type UseFormSetFocus } from 'react-hook-form';
import { toRequestError, type RequestError } from '../../../api/api-error';
import {
  useCreateContactMutation,
  useGetCustomFieldsQuery,
  useUpdateContactMutation,
} from '../../../store/contacts/contacts-api';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentWorkspace } from '../../../store/workspaces/workspaces-slice';
import {
  areFormValuesEqual,
  createFormSchema,
  createFormValues,
  getContactChanges,
  type ContactFields,
  type ContactFormControl,
  type ContactFormValues,
} from './contact-form';

const FALLBACK_COUNTRY = 'SA';

interface ContactForm {
  control: ContactFormControl;
  setFocus: UseFormSetFocus<ContactFormValues>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  savedContactId: string | null;
  saveError: RequestError | null;
  clearSaveError: () => void;
  submit: () => void;
}

/** Edits `contact`, or creates a contact when it is undefined. */
export function useContactForm(contact: Contact | undefined): ContactForm {
  // Changes are relative to the contact that the form opened with, so a colleague's later edit is not reverted.
  const [originalContact] = useState(contact);
  const [savedContactId, setSavedContactId] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<RequestError | null>(null);
  const country = useAppSelector((state) => selectCurrentWorkspace(state)?.country ?? FALLBACK_COUNTRY);
  const { data: customFields = [] } = useGetCustomFieldsQuery();
  const [createContact] = useCreateContactMutation();
  const [updateContact] = useUpdateContactMutation();
  const defaultValues = createFormValues(originalContact, country);
  const { control, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(originalContact, customFields)),
    defaultValues,
  });
  const isEdited = useWatch({ control, compute: (values) => !areFormValuesEqual(values, defaultValues) });

  async function saveContact(fields: ContactFields): Promise<Contact> {
    if (!originalContact) {
      return createContact(fields).unwrap();
    }
    const changes = getContactChanges(originalContact, fields);
    const hasChanges = Object.values<unknown>(changes).some((value) => value !== undefined);
    return hasChanges ? updateContact({ contactId: originalContact.id, changes }).unwrap() : originalContact;
  }

  async function submitFields(fields: ContactFields): Promise<void> {
    setSaveError(null);
    try {
      const savedContact = await saveContact(fields);
      setSavedContactId(savedContact.id);
    } catch (error) {
      setSaveError(toRequestError(error));
    }
  }

  return {
    control,
    setFocus,
    hasUnsavedChanges: isEdited && savedContactId === null,
    isSaving: formState.isSubmitting || savedContactId !== null,
    savedContactId,
    saveError,
    clearSaveError: () => setSaveError(null),
    submit: () => void handleSubmit(submitFields)(),
  };
}
