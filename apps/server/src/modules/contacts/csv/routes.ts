import { Readable } from 'node:stream';
import { importContactsSchema, importResultSchema, MAX_CSV_BYTES, parsedCsvSchema } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import { InvalidRequestError } from '../../../http/api-errors';
import type { ApiServer } from '../../../http/api-server';
import { getCustomFields } from '../attributes/custom-fields';
import { exportContacts } from './export-contacts';
import { importContacts } from './import-contacts';
import { parseCsv } from './parse-csv';

export function registerCsvRoutes(app: ApiServer, context: ServerContext): void {
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post('/admin/contacts/parse-csv', {
    bodyLimit: MAX_CSV_BYTES,
    schema: {
      summary: 'Read a CSV file and suggest a target for each column',
      description: 'The request body is the file, with `Content-Type: text/csv`. Nothing is stored.',
      response: { 200: parsedCsvSchema },
    },
    handler: async ({ member, body }) => {
      if (!Buffer.isBuffer(body)) {
        throw new InvalidRequestError('invalid_request', 'Expected a request body with "Content-Type: text/csv"');
      }
      return parseCsv(body, await getCustomFields(context.database, member.workspaceId));
    },
  });

  app.post('/admin/contacts/import', {
    bodyLimit: MAX_CSV_BYTES,
    schema: {
      summary: 'Create or update contacts from a batch of parsed rows',
      body: importContactsSchema,
      response: { 200: importResultSchema },
    },
    handler: ({ member, body }) => importContacts(context, member, body),
  });

  app.get('/admin/contacts/export', {
    schema: { summary: 'Download every contact as CSV' },
    handler: ({ member }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('Content-Disposition', 'attachment; filename="contacts.csv"')
        .send(Readable.from(exportContacts(context.database, member.workspaceId))),
  });
}
