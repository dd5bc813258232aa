import { isDeepStrictEqual } from 'node:util';
import type { ImportColumn, ImportResult, ImportRow, ImportRowError, ParsedCsv } from '@inbox/domain';
import { sortBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/database';
import type { AuthenticatedMember } from '../../auth/authentication';
import { getCustomFields } from '../attributes/custom-fields';
import { loadContacts } from '../contact-queries';
import { validateColumnTargets } from './column-targets';
import { createMissingTags, lockCandidateContacts, updateContactConversations, upsertContacts } from './import-storage';
import { findMatchingContact, mergeContactRecord, type ImportedContact } from './merge-contact-record';
import { getCell, getRowContactId, parseContactRow, RowError, type ContactRecord } from './parse-contact-row';

interface ParsedBatch {
  columns: ImportColumn[];
  recordsByRow: Map<ImportRow, ContactRecord>;
  errors: ImportRowError[];
}

/** Imports one batch of rows. An invalid row is reported and does not stop the others. */
export async function importContacts(
  { database, clock }: ServerContext,
  member: AuthenticatedMember,
  csv: ParsedCsv,
): Promise<ImportResult> {
  const { workspaceId } = member;
  const batch = await parseBatch(database, member, csv);
  const records = [...batch.recordsByRow.values()];
  const source = { actorUserId: member.userId, now: clock.now() };

  return database.transaction().execute(async (transaction) => {
    // Emails and names have no unique index, so concurrent imports of one file would create duplicates.
    await sql`select pg_advisory_xact_lock(hashtext('contact_import'), hashtext(${workspaceId}))`.execute(transaction);
    const storedContacts = await lockCandidateContacts(transaction, workspaceId, records);
    const tagIdsByLabel = await createMissingTags(
      transaction,
      workspaceId,
      records.flatMap(({ tagLabels }) => tagLabels),
    );

    const { changedContacts, result } = mergeBatch(batch, storedContacts, tagIdsByLabel);
    // Writing `phone` blocks the foreign key check of a transaction that has locked a conversation, so it comes last.
    await updateContactConversations(transaction, storedContacts, changedContacts, source);
    await upsertContacts(transaction, workspaceId, [...changedContacts.values()], source.now);
    return result;
  });
}

async function parseBatch(
  database: Database,
  { workspaceId, country }: AuthenticatedMember,
  { columns, rows }: ParsedCsv,
): Promise<ParsedBatch> {
  const customFields = await getCustomFields(database, workspaceId);
  validateColumnTargets(columns, customFields);
  const exportedContacts = await loadContacts(
    database,
    rows.flatMap((row) => getRowContactId(row, columns) ?? []),
  );

  const batch: ParsedBatch = { columns, recordsByRow: new Map(), errors: [] };
  for (const row of rows) {
    const contactId = getRowContactId(row, columns);
    const exportedContact = exportedContacts.find(
      (contact) => contact.id === contactId && contact.workspaceId === workspaceId,
    );
    try {
      batch.recordsByRow.set(row, parseContactRow(row, { columns, customFields, country }, exportedContact));
    } catch (error) {
      batch.errors.push(describeRowError(error, row, columns));
    }
  }
  return batch;
}

/** Applies the rows in order, so that two rows for one person give one contact. */
function mergeBatch(
  batch: ParsedBatch,
  storedContacts: ImportedContact[],
  tagIdsByLabel: Map<string, string>,
): { changedContacts: Map<string, ImportedContact>; result: ImportResult } {
  const currentContacts = new Map(storedContacts.map((contact) => [contact.id, contact]));
  const changedContacts = new Map<string, ImportedContact>();
  const result: ImportResult = { createdCount: 0, updatedCount: 0, unchangedCount: 0, errors: [...batch.errors] };

  for (const [row, record] of batch.recordsByRow) {
    try {
      const tagIds = record.tagLabels.flatMap((label) => tagIdsByLabel.get(label.toLowerCase()) ?? []);
      const matchingContact = findMatchingContact(record, [...currentContacts.values()]);
      const mergedContact = mergeContactRecord(matchingContact, record, tagIds);
      if (isDeepStrictEqual(mergedContact, matchingContact)) {
        result.unchangedCount += 1;
        continue;
      }
      result[matchingContact === undefined ? 'createdCount' : 'updatedCount'] += 1;
      currentContacts.set(mergedContact.id, mergedContact);
      changedContacts.set(mergedContact.id, mergedContact);
    } catch (error) {
      result.errors.push(describeRowError(error, row, batch.columns));
    }
  }
  return { changedContacts, result: { ...result, errors: sortBy(result.errors, ['rowNumber']) } };
}

function describeRowError(error: unknown, row: ImportRow, columns: ImportColumn[]): ImportRowError {
  if (!(error instanceof RowError)) {
    throw error;
  }
  const header = columns.find(({ target }) => target === error.target)?.header ?? '';
  return { rowNumber: row.rowNumber, header, value: getCell(row, columns, error.target), reason: error.reason };
}
