import { normalizeSearchText, type Contact } from '@inbox/domain';

const NON_LETTER_SECTION_TITLE = '#';

export type ContactListItem =
  | { type: 'header'; key: string; title: string }
  | { type: 'contact'; key: string; contact: Contact; isFirstInSection: boolean };

/** Uses the normalized name, by which the server sorts. An Arabic index writes the alef with its hamza. */
export function getSectionTitle(name: string): string {
  const firstLetter = /^\p{Letter}/u.exec(normalizeSearchText(name))?.[0];
  return firstLetter?.replace('ا', 'أ').toUpperCase() ?? NON_LETTER_SECTION_TITLE;
}

/** Inserts a header before each run of `contacts` that share a first letter. */
export function createListItems(contacts: Contact[]): ContactListItem[] {
  const items: ContactListItem[] = [];
  let previousTitle: string | null = null;
  for (const contact of contacts) {
    const title = getSectionTitle(contact.name);
    const isFirstInSection = title !== previousTitle;
    if (isFirstInSection) {
      items.push({ type: 'header', key: `header:${contact.id}`, title });
    }
    items.push({ type: 'contact', key: contact.id, contact, isFirstInSection });
    previousTitle = title;
  }
  return items;
}
