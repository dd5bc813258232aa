import {
  idParamsSchema,
  pageQuerySchema,
  sendVisitorMessageSchema,
  visitorHistorySchema,
  visitorMessageSchema,
  visitorSessionSchema,
  visitorUploadQuerySchema,
  visitorUploadSchema,
  widgetConfigurationSchema,
} from '@inbox/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { allowPublicAccess, getBearerToken } from '../../http/route-access';
import { consumeAttempt } from '../auth/rate-limits';
import { registerUploadParser } from '../media/receive-upload';
import { receiveVisitorUpload } from './receive-visitor-upload';
import { registerVisitorSocketRoute } from './socket/route';
import { storeVisitorMessage } from './store-visitor-message';
import { getMessageLimits, getReadLimits, getSessionLimits, getUploadLimits } from './visitor-limits';
import { listVisitorMessages } from './visitor-messages';
import { authenticateVisitor, createVisitorSession, type Visitor } from './visitor-sessions';
import { getWidgetChannel, getWidgetConfiguration } from './widget-access';

const VISITOR_ROUTE_DESCRIPTION = 'Requires `Authorization: Bearer <visitorToken>` and an allowed `Origin`.';

export async function registerWebchatRoutes(app: ApiServer, context: ServerContext): Promise<void> {
  allowPublicAccess(app);
  await registerUploadParser(app);
  registerVisitorSocketRoute(app, context);

  function authenticateRequest(request: FastifyRequest): Promise<Visitor> {
    return authenticateVisitor(context, getBearerToken(request), request.headers.origin);
  }

  app.get('/webchat/channels/:id', {
    schema: {
      summary: 'Get the widget’s configuration, if the Origin may embed it',
      params: idParamsSchema,
      response: { 200: widgetConfigurationSchema },
    },
    handler: ({ params, headers }) => getWidgetConfiguration(context, params.id, headers.origin),
  });

  app.post('/webchat/channels/:id/sessions', {
    schema: { summary: 'Start a visitor session', params: idParamsSchema, response: { 201: visitorSessionSchema } },
    handler: async ({ params, headers, ip }, reply) => {
      const channel = await getWidgetChannel(context, params.id, headers.origin);
      await consumeAttempt(context, getSessionLimits(channel.id, ip));
      return reply.status(201).send(await createVisitorSession(context, channel.id));
    },
  });

  app.get('/webchat/messages', {
    schema: {
      summary: 'List the visitor’s conversation, newest first',
      description: VISITOR_ROUTE_DESCRIPTION,
      querystring: pageQuerySchema,
      response: { 200: visitorHistorySchema },
    },
    handler: async (request) => {
      const visitor = await authenticateRequest(request);
      await consumeAttempt(context, getReadLimits(visitor));
      return listVisitorMessages(context, visitor, request.query);
    },
  });

  app.post('/webchat/messages', {
    schema: {
      summary: 'Send a message as the visitor',
      description: VISITOR_ROUTE_DESCRIPTION,
      body: sendVisitorMessageSchema,
      response: { 201: visitorMessageSchema },
    },
    handler: async (request, reply) => {
      const visitor = await authenticateRequest(request);
      await consumeAttempt(context, getMessageLimits(visitor, request.ip));
      return reply.status(201).send(await storeVisitorMessage(context, visitor, request.body));
    },
  });

  app.post('/webchat/media', {
    schema: {
      summary: 'Upload a visitor’s file in the multipart field "file"',
      description: VISITOR_ROUTE_DESCRIPTION,
      consumes: ['multipart/form-data'],
      querystring: visitorUploadQuerySchema,
      response: { 201: visitorUploadSchema },
    },
    handler: async (request, reply) => {
      const visitor = await authenticateRequest(request);
      await consumeAttempt(context, getUploadLimits(visitor, request.ip));
      return reply.status(201).send(await receiveVisitorUpload(context, visitor, request, request.query.kind));
    },
  });
}
