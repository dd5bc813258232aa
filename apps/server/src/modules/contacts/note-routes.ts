import {
  contactNoteSchema,
  createContactNoteSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { createContactNote, deleteContactNote, listContactNotes } from './contact-notes';

export function registerContactNoteRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/contacts/:id/notes', {
    schema: {
      summary: 'List a contact’s notes, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(contactNoteSchema) },
    },
    handler: ({ member, params, query }) => listContactNotes(context.database, member.workspaceId, params.id, query),
  });

  app.post('/contacts/:id/notes', {
    schema: {
      summary: 'Add a note to a contact',
      params: idParamsSchema,
      body: createContactNoteSchema,
      response: { 201: contactNoteSchema },
    },
    handler: async ({ member, params, body }, reply) =>
      reply.status(201).send(await createContactNote(context, member, params.id, body.body)),
  });

  app.delete('/contacts/:id/notes/:noteId', {
    schema: { summary: 'Delete a note', params: idParamsSchema.extend({ noteId: idSchema }) },
    handler: async ({ member, params }, reply) => {
      await deleteContactNote(context, member, params.id, params.noteId);
      return reply.status(204).send();
    },
  });
}
