import type { ContactNote } from '@inbox/domain';
import { createContactCacheTag } from '../../../store/contacts/contacts-api';
import { serverApi } from '../../../store/server-api';

// Notes share their contact's cache tag, because the server announces a change to them with `contact.updated`.
export const { useGetContactNotesQuery, useCreateContactNoteMutation, useDeleteContactNoteMutation } =
  serverApi.injectEndpoints({
    endpoints: (builder) => ({
      getContactNotes: builder.query<ContactNote[], string>({
        query: (contactId) => ({ path: `/contacts/${contactId}/notes`, allPages: true }),
        providesTags: (_notes, _error, contactId) => [createContactCacheTag(contactId)],
      }),
      createContactNote: builder.mutation<ContactNote, Pick<ContactNote, 'contactId' | 'body'>>({
        query: ({ contactId, body }) => ({ method: 'POST', path: `/contacts/${contactId}/notes`, body: { body } }),
        invalidatesTags: (_note, _error, { contactId }) => [createContactCacheTag(contactId)],
      }),
      deleteContactNote: builder.mutation<void, ContactNote>({
        query: ({ contactId, id }) => ({ method: 'DELETE', path: `/contacts/${contactId}/notes/${id}` }),
        invalidatesTags: (_response, _error, { contactId }) => [createContactCacheTag(contactId)],
      }),
    }),
  });
