import { randomUUID } from 'node:crypto';
import { migrateDatabase } from '../src/database/migrate-database';
import { createLogger } from '../src/logger';
import { createLocalDatabase, dropLocalDatabase } from './local-databases';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseName = `inbox_test_template_${randomUUID()}`;
  const databaseUrl = await createLocalDatabase(templateDatabaseName);
  await migrateDatabase(databaseUrl, createLogger('error'));
  project.provide('templateDatabaseName', templateDatabaseName);

  return () => dropLocalDatabase(templateDatabaseName);
}
