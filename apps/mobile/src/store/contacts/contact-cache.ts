import { normalizeSearchText, type Contact, type Language, type Page } from '@inbox/domain';
import { responsesEvicted, selectResponseKeyPrefix } from '../response-cache/response-cache-slice';
import type { AppThunk, RootState } from '../store-types';
import { contactsApi, createContactCacheTag, createRowCacheTag, LIST_CACHE_TAG } from './contacts-api';

const ARABIC_INITIAL_PATTERN = /^[\u0600-\u06FF]/;

interface CachedList {
  language: Language;
  isLoading: boolean;
  data?: { pages: Page<Contact>[] };
}

function selectCachedLists(state: RootState): CachedList[] {
  return contactsApi.util
    .selectCachedArgsForQuery(state, 'listContacts')
    .map((query) => ({ ...contactsApi.endpoints.listContacts.select(query)(state), language: query.language }));
}

export function selectListedContact(state: RootState, contactId: string): Contact | undefined {
  return selectCachedLists(state)
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === contactId);
}

/** Equals the sort key of `GET /contacts`, in which a leading space moves Arabic names before all others. */
function getSortKey(name: string, language: Language): string {
  const normalizedName = normalizeSearchText(name);
  return language === 'ar' && ARABIC_INITIAL_PATTERN.test(normalizedName) ? ` ${normalizedName}` : normalizedName;
}

function isAfterLoadedPages(name: string, { language, isLoading, data }: CachedList): boolean {
  const lastPage = data?.pages.at(-1);
  const lastContact = lastPage?.items.at(-1);
  if (isLoading || !lastPage?.nextCursor || !lastContact) {
    return false;
  }
  // The server lists contacts without a name last.
  return (
    lastContact.name !== '' && (name === '' || getSortKey(name, language) > getSortKey(lastContact.name, language))
  );
}

/**
 * Refetches the queries that a change to one contact can affect. In a large workspace most contacts sort after the
 * loaded pages, so their events cause no request.
 */
export function invalidateContact({ id, name }: Contact): AppThunk {
  return (dispatch, getState) => {
    const canEnterList = !selectCachedLists(getState()).every((list) => isAfterLoadedPages(name, list));
    const listTag = canEnterList ? LIST_CACHE_TAG : createRowCacheTag(id);
    dispatch(contactsApi.util.invalidateTags([createContactCacheTag(id), listTag]));
  };
}

/** Refetches only the lists, because every route of a deleted contact responds with 404. */
export function removeCachedContact(contactId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(contactsApi.util.upsertQueryEntries([{ endpointName: 'getContact', arg: contactId, value: null }]));
    dispatch(responsesEvicted({ keyPrefix: selectResponseKeyPrefix(getState(), `/contacts/${contactId}`) }));
    dispatch(contactsApi.util.invalidateTags([createRowCacheTag(contactId)]));
  };
}
