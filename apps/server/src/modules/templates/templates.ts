import {
  getTemplateVariables,
  idSchema,
  storableTextSchema,
  type Page,
  type Template,
  type TemplateListQuery,
} from '@inbox/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../../database/database';
import { createPage, decodeCursor } from '../../database/pagination';
import type { TemplateRow } from '../../database/tables/channels';

const sortColumns = sql`name, language, id`;
const sortKeySchema = z.tuple([storableTextSchema, storableTextSchema, idSchema]);

export async function listTemplates(
  database: Database,
  workspaceId: string,
  { channelId, limit, cursor }: TemplateListQuery,
): Promise<Page<Template>> {
  let query = selectWorkspaceTemplates(database, workspaceId);
  if (channelId !== undefined) {
    query = query.where('channelId', '=', channelId);
  }
  if (cursor !== undefined) {
    query = query.where(sql<SqlBool>`(${sortColumns}) > (${sql.join(decodeCursor(cursor, sortKeySchema))})`);
  }

  const rows = await query
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toTemplate), limit, ({ name, language, id }) => [name, language, id]);
}

export async function findTemplate(
  database: Database,
  channelId: string,
  templateId: string,
): Promise<Template | undefined> {
  const row = await database
    .selectFrom('templates')
    .selectAll()
    .where('id', '=', templateId)
    .where('channelId', '=', channelId)
    .executeTakeFirst();
  return row && toTemplate(row);
}

function selectWorkspaceTemplates(
  database: Database,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'templates', TemplateRow> {
  const channelIds = database.selectFrom('channels').select('id').where('workspaceId', '=', workspaceId);
  return database.selectFrom('templates').selectAll().where('channelId', 'in', channelIds);
}

function toTemplate({ components, ...columns }: TemplateRow): Template {
  return {
    ...columns,
    ...components,
    approved: columns.status === 'approved',
    variableCount: getTemplateVariables(components).length,
  };
}
