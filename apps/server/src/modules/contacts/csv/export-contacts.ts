import type { Contact, CustomField, CustomValue, Tag } from '@inbox/domain';
import papa from 'papaparse';
import type { Database } from '../../../database/database';
import { getCustomFields } from '../attributes/custom-fields';
import { getTags } from '../attributes/tags';
import { listContacts } from '../contact-queries';
import { FORMULA_PATTERN } from './formula-escaping';

const EXPORT_PAGE_SIZE = 1000;

/** Yields the CSV text page by page. Excel needs the byte order mark to read it as UTF-8. */
export async function* exportContacts(database: Database, workspaceId: string): AsyncGenerator<string> {
  const tags = await getTags(database, workspaceId);
  const customFields = await getCustomFields(database, workspaceId);
  const headers = [
    'Name',
    'Phone',
    'Email',
    'Tags',
    'Blocked',
    'Contact ID',
    ...customFields.map(({ label }) => label),
  ];
  yield papa.BYTE_ORDER_MARK + formatRows([headers]);

  let cursor: string | undefined;
  do {
    const page = await listContacts(database, workspaceId, { limit: EXPORT_PAGE_SIZE, cursor });
    yield formatRows(page.items.map((contact) => getContactCells(contact, tags, customFields)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

function getContactCells(contact: Contact, tags: Tag[], customFields: CustomField[]): (CustomValue | null)[] {
  const tagLabels = tags.filter(({ id }) => contact.tagIds.includes(id)).map(({ label }) => label);
  const customValues = customFields.map(({ id }) => contact.customValues[id] ?? null);
  return [
    contact.name,
    contact.phone,
    contact.email,
    tagLabels.join(', '),
    contact.blocked,
    contact.id,
    ...customValues,
  ];
}

function formatRows(rows: (CustomValue | null)[][]): string {
  return `${papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
