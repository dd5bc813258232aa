import { getTemplateVariables, type Page, type Template, type TemplateListQuery } from '@inbox/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { isAfterNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';
import type { TemplateRow } from '../../database/tables/channels';

const sortColumns = sql`name, id`;

export async function listTemplates(
  database: Database,
  workspaceId: string,
  { channelId, limit, cursor }: TemplateListQuery,
): Promise<Page<Template>> {
  let query = selectWorkspaceTemplates(database, workspaceId);
  if (channelId !== undefined) {
    query = query.where('channelId', '=', channelId);
  }

  const rows = await query
    .where(isAfterNameCursor(sortColumns, cursor))
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(toTemplate), limit, (template) => [template.name, template.id]);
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
