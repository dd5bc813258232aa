import { randomUUID } from 'node:crypto';
import { execa } from 'execa';
import { migrateDatabase } from '../src/database/migrate-database';
import { createLogger } from '../src/logger';
import { createLocalDatabase, dropLocalDatabase } from './local-databases';

/** Builds the production bundle, and migrates one template database, which each test file copies. */
export default async function setUpTestRun(project) {
  await execa({ cwd: project.config.root })`npm run build`;

  const templateDatabaseName = `inbox_test_template_${randomUUID()}`;
  const databaseUrl = await createLocalDatabase(templateDatabaseName);
  await migrateDatabase(databaseUrl, createLogger('error'));
  project.provide('templateDatabaseName', templateDatabaseName);

  return () => dropLocalDatabase(templateDatabaseName);
}
