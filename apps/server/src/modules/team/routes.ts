import {
  acceptInvitationSchema,
  createPageSchema,
  createTeamMemberSchema,
  idParamsSchema,
  invitationSummarySchema,
  pageQuerySchema,
  teamMemberSchema,
  updateTeamMemberSchema,
  verifyEmailCodeSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { acceptInvitation, verifyInvitation } from './accept-invitation';
import { revokeInvitation } from './invitations';
import { createTeamMember, listTeamMembers, removeTeamMember, updateTeamMemberRole } from './team-members';

export function registerTeamRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get('/admin/users', {
    schema: {
      summary: 'List members and pending invitations by name',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(teamMemberSchema) },
    },
    handler: ({ member, query }) => listTeamMembers(database, member.workspaceId, query),
  });

  app.post('/admin/users', {
    schema: {
      summary: 'Create an account or send an invitation',
      body: createTeamMemberSchema,
      response: { 201: teamMemberSchema },
    },
    handler: async ({ member, body }, reply) => {
      const teamMember = await createTeamMember(context, member, body);
      return reply.status(201).send(teamMember);
    },
  });

  app.patch('/admin/users/:id', {
    schema: {
      summary: 'Change a member’s role',
      params: idParamsSchema,
      body: updateTeamMemberSchema,
      response: { 200: teamMemberSchema },
    },
    handler: ({ member, params, body }) =>
      updateTeamMemberRole(database, { workspaceId: member.workspaceId, userId: params.id }, body.role),
  });

  app.delete('/admin/users/:id', {
    schema: { summary: 'Remove a member and unassign their conversations', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await removeTeamMember(context, member, params.id);
      return reply.status(204).send();
    },
  });

  app.delete('/admin/invitations/:id', {
    schema: { summary: 'Revoke an invitation', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await revokeInvitation(database, member.workspaceId, params.id);
      return reply.status(204).send();
    },
  });

  app.post('/auth/invitation/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Check an invitation code without consuming it',
      body: verifyEmailCodeSchema,
      response: { 200: invitationSummarySchema },
    },
    handler: ({ body, ip }) => verifyInvitation(context, body, ip),
  });

  app.post('/auth/invitation/accept', {
    config: { access: 'public' },
    schema: { summary: 'Join a workspace with an invitation code', body: acceptInvitationSchema },
    handler: async ({ body, ip }, reply) => {
      await acceptInvitation(context, body, ip);
      return reply.status(204).send();
    },
  });
}
