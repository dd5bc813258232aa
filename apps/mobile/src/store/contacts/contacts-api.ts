import type {
  Contact,
  ContactDeletionPlan,
  ContactListQuery,
  CreateContactRequest,
  CustomField,
  Language,
  Page,
  Tag,
  UpdateContactRequest,
} from '@inbox/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { CURSOR_PAGINATION, serverApi } from '../server-api';

export type ContactFilters = Pick<ContactListQuery, 'search' | 'tagId' | 'blocked'>;
type ContactListArguments = ContactFilters & { language: Language };

interface ContactCacheTag {
  type: 'contacts';
  id: string;
}

export function createContactCacheTag(id: string): ContactCacheTag {
  return { type: 'contacts', id };
}

/** Provided by each list that contains the contact. */
export function createRowCacheTag(contactId: string): ContactCacheTag {
  return createContactCacheTag(`row:${contactId}`);
}

export const LIST_CACHE_TAG = createContactCacheTag('list');

export const contactsApi = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getTags: builder.query<Tag[], void>({
      query: () => ({ path: '/tags', allPages: true }),
      providesTags: ['tags'],
    }),
    getCustomFields: builder.query<CustomField[], void>({
      query: () => ({ path: '/custom-fields', allPages: true }),
      providesTags: ['customFields'],
    }),
    listContacts: builder.infiniteQuery<Page<Contact>, ContactListArguments, string | undefined>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({ path: '/contacts', query: { ...queryArg, cursor } }),
      providesTags: (data) => {
        const contacts = data?.pages.flatMap(({ items }) => items) ?? [];
        return [LIST_CACHE_TAG, ...contacts.map(({ id }) => createRowCacheTag(id))];
      },
    }),
    /** The data is null after `removeCachedContact`. */
    getContact: builder.query<Contact | null, string>({
      query: (contactId) => ({ path: `/contacts/${contactId}` }),
      providesTags: (_contact, _error, contactId) => [createContactCacheTag(contactId)],
    }),
    getContactDeletionPlan: builder.query<ContactDeletionPlan, string>({
      query: (contactId) => ({ path: `/contacts/${contactId}/deletion-plan` }),
      keepUnusedDataFor: 0,
    }),
    createContact: builder.mutation<Contact, CreateContactRequest>({
      query: (body) => ({ method: 'POST', path: '/contacts', body }),
      onQueryStarted: (_body, { dispatch, queryFulfilled }) => cacheSavedContact(dispatch, queryFulfilled),
      invalidatesTags: [LIST_CACHE_TAG],
    }),
    updateContact: builder.mutation<Contact, { contactId: string; changes: UpdateContactRequest }>({
      query: ({ contactId, changes }) => ({ method: 'PATCH', path: `/contacts/${contactId}`, body: changes }),
      onQueryStarted: (_request, { dispatch, queryFulfilled }) => cacheSavedContact(dispatch, queryFulfilled),
      invalidatesTags: (_contact, _error, { contactId }) => [LIST_CACHE_TAG, createContactCacheTag(contactId)],
    }),
    deleteContact: builder.mutation<void, string>({
      query: (contactId) => ({ method: 'DELETE', path: `/contacts/${contactId}` }),
    }),
  }),
});

export const {
  useGetTagsQuery,
  useGetCustomFieldsQuery,
  useListContactsInfiniteQuery,
  useGetContactQuery,
  useGetContactDeletionPlanQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
} = contactsApi;

/** Shows the saved contact without waiting for a refetch. The caller of the mutation reports a failure. */
async function cacheSavedContact(dispatch: Dispatch, request: Promise<{ data: Contact }>): Promise<void> {
  const response = await request.catch(() => null);
  if (response) {
    const { data: contact } = response;
    dispatch(contactsApi.util.upsertQueryEntries([{ endpointName: 'getContact', arg: contact.id, value: contact }]));
  }
}
