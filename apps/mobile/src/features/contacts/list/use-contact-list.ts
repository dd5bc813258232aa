import { normalizeSearchText, type Contact } from '@inbox/domain';
import { useMemo } from 'react';
import { useLanguage } from '../../../i18n/i18n';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { useListContactsInfiniteQuery, type ContactFilters } from '../../../store/contacts/contacts-api';
import { useAppSelector } from '../../../store/hooks';
import { matchesContact } from '../../search/text-match';

interface ContactListState {
  /** While a request for new filters is pending, these are the previous filters' contacts. */
  contacts: Contact[];
  isLoading: boolean;
  /** The failure of the last request, unless it is being retried. */
  error: unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

function matchesFilters(contact: Contact, { search, tagId, blocked }: ContactFilters): boolean {
  const matchesSearch =
    search === undefined ||
    matchesContact(contact, search) ||
    contact.email?.includes(normalizeSearchText(search)) === true;
  const matchesTags = tagId === undefined || tagId.some((id) => contact.tagIds.includes(id));
  return matchesSearch && matchesTags && (blocked === undefined || contact.blocked === blocked);
}

/** The server applies `filters`. While offline, they apply to the cached pages of the unfiltered list instead. */
export function useContactList(filters: ContactFilters): ContactListState {
  const isOffline = useAppSelector(selectIsOffline);
  const language = useLanguage();
  const query = useListContactsInfiniteQuery(isOffline ? { language } : { ...filters, language });
  const pages = query.isFetching ? query.data?.pages : query.currentData?.pages;

  const contacts = useMemo(() => {
    const loadedContacts = pages?.flatMap(({ items }) => items) ?? [];
    return isOffline ? loadedContacts.filter((contact) => matchesFilters(contact, filters)) : loadedContacts;
  }, [pages, isOffline, filters]);

  return {
    contacts,
    isLoading: query.currentData === undefined && !query.isError,
    error: query.isError ? query.error : undefined,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => void query.fetchNextPage(),
    refetch: () => query.refetch(),
  };
}
