import {
  normalizeSearchText,
  type Contact,
  type ContactDeletionPlan,
  type ContactListQuery,
  type CreateContactRequest,
  type CustomField,
  type Page,
  type Tag,
  type UpdateContactRequest,
} from '@inbox/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import { CURSOR_PAGINATION, serverApi } from '../server-api';
import type { AppThunk, RootState } from '../store-types';

export type ContactFilters = Pick<ContactListQuery, 'search' | 'tagId' | 'blocked'>;

interface ContactCacheTag {
  type: 'contacts';
  id: string;
}

export function createContactCacheTag(id: string): ContactCacheTag {
  return { type: 'contacts', id };
}

const LIST_CACHE_TAG = createContactCacheTag('list');

const contactsApi = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getTags: builder.query<Tag[], void>({
      query: () => ({ path: '/tags', allPages: true }),
      providesTags: ['tags'],
    }),
    getCustomFields: builder.query<CustomField[], void>({
      query: () => ({ path: '/custom-fields', allPages: true }),
      providesTags: ['customFields'],
    }),
    listContacts: builder.infiniteQuery<Page<Contact>, ContactFilters, string | undefined>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filters, pageParam: cursor }) => ({ path: '/contacts', query: { ...filters, cursor } }),
      providesTags: (data) => {
        const contacts = data?.pages.flatMap(({ items }) => items) ?? [];
        return [LIST_CACHE_TAG, ...contacts.map(({ id }) => createContactCacheTag(id))];
      },
    }),
    getContact: builder.query<Contact, string>({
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
      invalidatesTags: (_response, _error, contactId) => [createContactCacheTag(contactId)],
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

interface CachedList {
  isLoading: boolean;
  data?: { pages: Page<Contact>[] };
}

function selectCachedLists(state: RootState): CachedList[] {
  return contactsApi.util
    .selectCachedArgsForQuery(state, 'listContacts')
    .map((filters) => contactsApi.endpoints.listContacts.select(filters)(state));
}

export function selectListedContact(state: RootState, contactId: string): Contact | undefined {
  return selectCachedLists(state)
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === contactId);
}

function isAfterLoadedPages(name: string, { isLoading, data }: CachedList): boolean {
  const lastPage = data?.pages.at(-1);
  const lastContact = lastPage?.items.at(-1);
  if (isLoading || !lastPage?.nextCursor || !lastContact) {
    return false;
  }
  // The server lists contacts without a name last.
  return lastContact.name !== '' && (name === '' || normalizeSearchText(name) > normalizeSearchText(lastContact.name));
}

/**
 * Refetches the queries that a change to one contact can affect. A removed contact has no `name`. In a large workspace
 * most contacts sort after the loaded pages, so their events cause no request.
 */
export function invalidateContact({ id, name }: { id: string; name?: string }): AppThunk {
  return (dispatch, getState) => {
    const canEnterList =
      name !== undefined && !selectCachedLists(getState()).every((list) => isAfterLoadedPages(name, list));
    dispatch(contactsApi.util.invalidateTags([createContactCacheTag(id), canEnterList ? LIST_CACHE_TAG : null]));
  };
}
