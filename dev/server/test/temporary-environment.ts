import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLocalDatabase, dropLocalDatabase } from '@inbox/server/test/local-databases';
import getPort from 'get-port';

/** Returns the server's required variables, for an empty database, an empty media directory and a free port. */
export async function createTemporaryEnvironment() {
  const databaseName = `inbox_e2e_${randomUUID()}`;
  const port = await getPort({ host: '127.0.0.1' });
  const environment = {
    DATABASE_URL: await createLocalDatabase(databaseName),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'inbox-media-')),
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    LOG_LEVEL: 'error',
  };

  async function deleteData() {
    await dropLocalDatabase(databaseName);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  }

  return { environment, deleteData };
}
