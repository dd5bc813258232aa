import {
  createPageSchema,
  memberSchema,
  pageQuerySchema,
  updateMembershipSchema,
  updateWorkspaceSchema,
  workspaceSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { listMembers } from './members';
import { listWorkspaces, updateNotificationSettings, updateWorkspace } from './workspaces';

export function registerWorkspaceRoutes(app: ApiServer, { database }: ServerContext): void {
  app.get('/workspaces', {
    config: { access: 'user' },
    schema: {
      summary: 'List the user’s workspaces by name',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(workspaceSchema) },
    },
    handler: ({ user, query }) => listWorkspaces(database, user.userId, query),
  });

  app.patch('/membership', {
    schema: {
      summary: 'Update the member’s notification settings',
      body: updateMembershipSchema,
      response: { 200: workspaceSchema },
    },
    handler: ({ member, body }) => updateNotificationSettings(database, member, body),
  });

  app.get('/members', {
    schema: {
      summary: 'List current and former members by name',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(memberSchema) },
    },
    handler: ({ member, query }) => listMembers(database, member.workspaceId, query),
  });

  app.patch('/admin/workspace', {
    schema: { summary: 'Update the workspace', body: updateWorkspaceSchema, response: { 200: workspaceSchema } },
    handler: ({ member, body }) => updateWorkspace(database, member, body),
  });
}
