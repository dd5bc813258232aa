import {
  contactDeletionPlanSchema,
  contactListQuerySchema,
  contactSchema,
  createContactSchema,
  createPageSchema,
  idParamsSchema,
  updateContactSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { getContact, listContacts } from './contact-queries';
import { deleteContact, getContactDeletionPlan } from './delete-contact';
import { createContact, updateContact } from './save-contact';

export function registerContactRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/contacts', {
    schema: {
      summary: 'List contacts by name',
      querystring: contactListQuerySchema,
      response: { 200: createPageSchema(contactSchema) },
    },
    handler: ({ member, query }) => listContacts(context.database, member.workspaceId, query),
  });

  app.post('/contacts', {
    schema: { summary: 'Create a contact', body: createContactSchema, response: { 201: contactSchema } },
    handler: async ({ member, body }, reply) => reply.status(201).send(await createContact(context, member, body)),
  });

  app.get('/contacts/:id', {
    schema: { summary: 'Get a contact', params: idParamsSchema, response: { 200: contactSchema } },
    handler: ({ member, params }) => getContact(context.database, member.workspaceId, params.id),
  });

  app.patch('/contacts/:id', {
    schema: {
      summary: 'Change fields and tags of a contact',
      params: idParamsSchema,
      body: updateContactSchema,
      response: { 200: contactSchema },
    },
    handler: ({ member, params, body }) => updateContact(context, member, params.id, body),
  });

  app.get('/contacts/:id/deletion-plan', {
    schema: {
      summary: 'Count what deleting a contact erases',
      params: idParamsSchema,
      response: { 200: contactDeletionPlanSchema },
    },
    handler: ({ member, params }) => getContactDeletionPlan(context.database, member, params.id),
  });

  app.delete('/contacts/:id', {
    schema: { summary: 'Delete a contact with its conversations, notes and media', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await deleteContact(context.database, member, params.id);
      return reply.status(204).send();
    },
  });
}
