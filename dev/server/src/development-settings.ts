import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { REPOSITORY_ROOT } from '@inbox/server/environment';

/** Git ignores this directory. */
export const DATA_DIRECTORY = join(REPOSITORY_ROOT, '.data');

/** Written after the demo data. Without this file, the next start replaces the database and the media. */
export const SECRET_KEY_PATH = join(DATA_DIRECTORY, 'secret-key');

/** Each clone has its own database, because the rows refer to media files in `DATA_DIRECTORY`. */
export const DATABASE_NAME = `inbox_dev_${createHash('sha256').update(REPOSITORY_ROOT).digest('hex').slice(0, 8)}`;

/** By the name of the variable that overrides the port. */
export const ports = {
  PORT: Number(process.env.PORT ?? 3000),
  SIMULATOR_PORT: Number(process.env.SIMULATOR_PORT ?? 3001),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

export const PREVIEW_URL = `http://127.0.0.1:${ports.PREVIEW_PORT}`;
