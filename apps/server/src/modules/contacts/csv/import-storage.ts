import { normalizeSearchText, tagColorSchema } from '@inbox/domain';
import { uniq } from 'es-toolkit/array';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../../database/database';
import { applyContactBlock, refreshContactConversations } from '../../conversations/contact-conversations';
import type { ChangeSource } from '../../conversations/conversation-changes';
import { publishChanges } from '../../realtime/publish-changes';
import { getTags } from '../attributes/tags';
import type { ImportedContact } from './merge-contact-record';
import type { ContactRecord } from './parse-contact-row';

/** The fields of a contact that its conversations show. */
const CONVERSATION_FIELDS = ['name', 'phone', 'blocked'] as const;

/** Locks and returns every contact that one of `records` could match. */
export async function lockCandidateContacts(
  transaction: Transaction,
  workspaceId: string,
  records: ContactRecord[],
): Promise<ImportedContact[]> {
  const ids = records.flatMap(({ id }) => id ?? []);
  const phones = records.flatMap(({ phone }) => phone ?? []);
  const emails = records.flatMap(({ email }) => email ?? []);
  const names = records
    .filter(({ phone, email }) => phone === undefined && email === undefined)
    .flatMap(({ name }) => name ?? []);

  const isCandidate = sql<SqlBool>`(
    id = any(${ids}) or phone = any(${phones}) or email = any(${emails})
    or sort_name = any(${names.map(normalizeSearchText)})
  )`;

  return transaction
    .selectFrom('contacts')
    .select(['id', 'name', 'normalizedName', 'isNameEdited', 'phone', 'email', 'blocked', 'customValues'])
    .select(sql<string[]>`array(select tag_id from contact_tags where contact_id = contacts.id)`.as('tagIds'))
    .where('workspaceId', '=', workspaceId)
    .where(isCandidate)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Creates the tags that do not exist yet, and returns the ID of every tag by its lower-case label. */
export async function createMissingTags(
  transaction: Transaction,
  workspaceId: string,
  labels: string[],
): Promise<Map<string, string>> {
  const colors = tagColorSchema.options;
  const { numAffectedRows = 0n } = await sql`
    insert into tags (workspace_id, label, color)
    select ${workspaceId}, label, (${colors}::text[])[label_index % ${colors.length} + 1]
    from unnest(${uniq(labels)}::text[]) with ordinality as labels (label, label_index)
    on conflict do nothing
  `.execute(transaction);
  if (numAffectedRows > 0) {
    await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'tags' }]);
  }

  const tags = await getTags(transaction, workspaceId);
  return new Map(tags.map(({ id, label }) => [label.toLowerCase(), id]));
}

export async function upsertContacts(
  transaction: Transaction,
  workspaceId: string,
  contacts: ImportedContact[],
  now: Date,
): Promise<void> {
  await sql`
    with imported as (
      select * from jsonb_to_recordset(${JSON.stringify(contacts)}::jsonb) as contact (
        id uuid, name text, "normalizedName" text, "isNameEdited" boolean,
        phone text, email text, blocked boolean, "customValues" jsonb, "tagIds" uuid[]
      )
    ), upserted as (
      insert into contacts (
        id, workspace_id, name, normalized_name, is_name_edited,
        phone, email, blocked, custom_values, created_at, updated_at
      )
      select
        id, ${workspaceId}, name, "normalizedName", "isNameEdited",
        phone, email, blocked, "customValues", ${now}, ${now}
      from imported
      on conflict (id) do update set
        name = excluded.name, normalized_name = excluded.normalized_name, is_name_edited = excluded.is_name_edited,
        phone = excluded.phone, email = excluded.email, blocked = excluded.blocked,
        custom_values = excluded.custom_values, updated_at = excluded.updated_at, version = contacts.version + 1
    )
    insert into contact_tags (contact_id, tag_id) select id, unnest("tagIds") from imported on conflict do nothing
  `.execute(transaction);
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'contacts' }]);
}

export async function updateContactConversations(
  transaction: Transaction,
  storedContacts: ImportedContact[],
  changedContacts: Map<string, ImportedContact>,
  source: ChangeSource,
): Promise<void> {
  const visibleChanges = storedContacts
    .map((previous) => ({ previous, current: changedContacts.get(previous.id) ?? previous }))
    .filter(({ previous, current }) => CONVERSATION_FIELDS.some((field) => previous[field] !== current[field]));

  await refreshContactConversations(
    transaction,
    visibleChanges.map(({ current }) => current.id),
  );
  for (const { previous, current } of visibleChanges) {
    if (current.blocked !== previous.blocked) {
      await applyContactBlock(transaction, { contactId: current.id, blocked: current.blocked, ...source });
    }
  }
}
