import { describe, expect, it } from 'vitest';
import { createEmptyDatabase } from '../../test/empty-database';
import { createLogger } from '../logger';
import { migrateDatabase } from './migrate-database';

describe('migrateDatabase', () => {
  it('succeeds on each of four replicas that start together', async () => {
    const databaseUrl = await createEmptyDatabase();

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => migrateDatabase(databaseUrl, createLogger('error'))),
    );

    expect(results).toEqual(Array(4).fill({ status: 'fulfilled', value: undefined }));
  });
});
