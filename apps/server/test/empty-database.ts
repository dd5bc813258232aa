import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createLocalDatabase, dropLocalDatabase } from './local-databases';

/** Returns the URL of a new, unmigrated database that is dropped when the test ends. */
export function createEmptyDatabase() {
  const databaseName = `inbox_test_${randomUUID()}`;
  onTestFinished(() => dropLocalDatabase(databaseName));
  return createLocalDatabase(databaseName);
}
