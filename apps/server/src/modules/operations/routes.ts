import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { ServiceUnavailableError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerOperationsRoutes(app: ApiServer, context: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Check that the database answers', response: { 200: healthSchema } },
    },
    () => checkHealth(context),
  );
}

async function checkHealth({ database, logger }: ServerContext): Promise<z.infer<typeof healthSchema>> {
  try {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  } catch (error) {
    logger.error({ error }, 'Health check failed');
    throw new ServiceUnavailableError('service_unavailable', 'The database does not answer');
  }
}
