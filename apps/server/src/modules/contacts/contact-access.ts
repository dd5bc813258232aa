import type { Transaction } from '../../database/database';
import type { ContactRow } from '../../database/tables/contacts';
import { NotFoundError } from '../../http/api-errors';

/** Every member of a workspace may see and change its contacts. */
export async function lockAuthorizedContact(
  transaction: Transaction,
  workspaceId: string,
  contactId: string,
): Promise<ContactRow> {
  return transaction
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', contactId)
    .where('workspaceId', '=', workspaceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createContactNotFoundError(contactId));
}

export function createContactNotFoundError(contactId: string): NotFoundError {
  return new NotFoundError('not_found', `Contact not found: contactId=${contactId}`);
}
