import type {
  AttributeUsage,
  CreateCustomFieldRequest,
  CustomField,
  CustomFieldType,
  Page,
  PageQuery,
  UpdateCustomFieldRequest,
} from '@inbox/domain';
import { uniq } from 'es-toolkit/array';
import { sql, type SqlBool } from 'kysely';
import { loadPageInCreationOrder } from '../../../database/creation-order';
import type { Database, Transaction } from '../../../database/database';
import { InvalidRequestError, NotFoundError } from '../../../http/api-errors';
import { changeResource, type NamedResource } from '../../realtime/change-resource';
import { publishChanges } from '../../realtime/publish-changes';
import { findFlowNamesByStep } from './attribute-usage';

const fieldResource: NamedResource = {
  resource: 'customFields',
  nameField: 'key',
  nameConstraint: 'custom_fields_key_key',
};
const fieldColumns = ['id', 'key', 'label', 'type', 'options'] as const;

export async function listCustomFields(
  database: Database,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<CustomField>> {
  const fields = database
    .selectFrom('customFields')
    .select([...fieldColumns, 'createdAt'])
    .where('workspaceId', '=', workspaceId);
  return loadPageInCreationOrder(fields, query);
}

export async function getCustomFields(database: Database, workspaceId: string): Promise<CustomField[]> {
  return database
    .selectFrom('customFields')
    .select(fieldColumns)
    .where('workspaceId', '=', workspaceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function createCustomField(
  database: Database,
  workspaceId: string,
  request: CreateCustomFieldRequest,
): Promise<CustomField> {
  const options = validateOptions(request.type, request.options ?? null);
  return changeResource(database, workspaceId, fieldResource, (transaction) =>
    transaction
      .insertInto('customFields')
      .values({ ...request, options, workspaceId })
      .returning(fieldColumns)
      .executeTakeFirstOrThrow(),
  );
}

/** A contact keeps a value whose option is removed, until someone changes that value. */
export async function updateCustomField(
  database: Database,
  workspaceId: string,
  customFieldId: string,
  request: UpdateCustomFieldRequest,
): Promise<CustomField> {
  return changeResource(database, workspaceId, fieldResource, async (transaction) => {
    const field = await getAuthorizedCustomField(transaction, workspaceId, customFieldId);
    const changes = {
      label: request.label ?? field.label,
      options: validateOptions(field.type, request.options ?? field.options),
    };
    await transaction.updateTable('customFields').set(changes).where('id', '=', customFieldId).execute();
    return { ...field, ...changes };
  });
}

export async function getCustomFieldUsage(
  database: Database,
  workspaceId: string,
  customFieldId: string,
): Promise<AttributeUsage> {
  await getAuthorizedCustomField(database, workspaceId, customFieldId);
  const { contactCount } = await database
    .selectFrom('contacts')
    .select(sql<number>`count(*)::int`.as('contactCount'))
    .where('workspaceId', '=', workspaceId)
    .where(sql<SqlBool>`custom_values ? ${customFieldId}`)
    .executeTakeFirstOrThrow();
  return { contactCount, flowNames: await findFlowNamesByStep(database, workspaceId, { saveTo: { customFieldId } }) };
}

export async function deleteCustomField(database: Database, workspaceId: string, customFieldId: string): Promise<void> {
  await changeResource(database, workspaceId, fieldResource, async (transaction) => {
    await getAuthorizedCustomField(transaction, workspaceId, customFieldId);
    await transaction.deleteFrom('customFields').where('id', '=', customFieldId).execute();
    await eraseCustomValues(transaction, workspaceId, customFieldId);
  });
}

async function eraseCustomValues(transaction: Transaction, workspaceId: string, customFieldId: string): Promise<void> {
  await transaction
    .updateTable('contacts')
    .set({ customValues: sql`custom_values - ${customFieldId}`, version: sql`version + 1` })
    .where('workspaceId', '=', workspaceId)
    .where(sql<SqlBool>`custom_values ? ${customFieldId}`)
    .execute();
  await publishChanges(transaction, [{ type: 'resource.changed', workspaceId, resource: 'contacts' }]);
}

async function getAuthorizedCustomField(
  database: Database,
  workspaceId: string,
  customFieldId: string,
): Promise<CustomField> {
  const fields = await getCustomFields(database, workspaceId);
  const field = fields.find(({ id }) => id === customFieldId);
  if (field === undefined) {
    throw new NotFoundError('not_found', `Custom field not found: customFieldId=${customFieldId}`);
  }
  return field;
}

function validateOptions(type: CustomFieldType, options: string[] | null): string[] | null {
  if ((type === 'select') !== (options !== null)) {
    throw new InvalidRequestError('invalid_request', `options must be given for type=select only, got type=${type}`);
  }
  return options === null ? null : uniq(options);
}
