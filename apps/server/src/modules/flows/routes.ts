import {
  conversationSchema,
  createPageSchema,
  flowInputSchema,
  flowSchema,
  idParamsSchema,
  pageQuerySchema,
  startFlowRunSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { startFlowManually, stopFlowManually } from './flow-runs';
import { createFlow, deleteFlow, listFlows, updateFlow } from './flows';

export function registerFlowRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/flows', {
    schema: {
      summary: 'List flows by name',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(flowSchema) },
    },
    handler: ({ member, query }) => listFlows(context.database, member.workspaceId, query),
  });

  app.post('/admin/flows', {
    schema: { summary: 'Create a flow', body: flowInputSchema, response: { 201: flowSchema } },
    handler: async ({ member, body }, reply) =>
      reply.status(201).send(await createFlow(context, member.workspaceId, body)),
  });

  app.put('/admin/flows/:id', {
    schema: {
      summary: 'Replace a flow; runs in progress keep their steps',
      params: idParamsSchema,
      body: flowInputSchema,
      response: { 200: flowSchema },
    },
    handler: ({ member, params, body }) => updateFlow(context, member.workspaceId, params.id, body),
  });

  app.delete('/admin/flows/:id', {
    schema: { summary: 'Delete a flow', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await deleteFlow(context.database, member.workspaceId, params.id);
      return reply.status(204).send();
    },
  });

  app.post('/conversations/:id/flow-run', {
    schema: {
      summary: 'Start a flow in a conversation',
      params: idParamsSchema,
      body: startFlowRunSchema,
      response: { 201: conversationSchema },
    },
    handler: async ({ member, params, body }, reply) =>
      reply.status(201).send(await startFlowManually(context, member, params.id, body.flowId)),
  });

  app.delete('/conversations/:id/flow-run', {
    schema: { summary: 'Stop the running flow', params: idParamsSchema, response: { 200: conversationSchema } },
    handler: ({ member, params }) => stopFlowManually(context, member, params.id),
  });
}
