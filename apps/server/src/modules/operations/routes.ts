import { serverFeaturesSchema, type ServerFeatures } from '@inbox/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { ServiceUnavailableError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerOperationsRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/health', {
    config: { access: 'public' },
    schema: { summary: 'Check that the database is reachable', response: { 200: healthSchema } },
    handler: () => checkHealth(context),
  });

  app.get('/admin/features', {
    schema: { summary: 'Get which optional services are configured', response: { 200: serverFeaturesSchema } },
    handler: () => getServerFeatures(context),
  });
}

async function checkHealth({ database, logger }: ServerContext): Promise<z.infer<typeof healthSchema>> {
  try {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  } catch (error) {
    logger.error({ error }, 'Health check failed');
    throw new ServiceUnavailableError('service_unavailable', 'The database in DATABASE_URL is unreachable');
  }
}

function getServerFeatures({ mailer, pushSenders, mediaConverter }: ServerContext): ServerFeatures {
  return {
    mail: mailer !== null,
    androidPush: pushSenders.android !== null,
    iosPush: pushSenders.ios !== null,
    mediaConversion: mediaConverter !== null,
  };
}
