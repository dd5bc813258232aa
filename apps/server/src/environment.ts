import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** `src` and the bundle's `dist` have the same depth, so this holds for both. */
export const REPOSITORY_ROOT = resolve(import.meta.dirname, '../../..');

/** Makes relative paths resolve from the repository root. A variable that is already set overrides its `.env` value. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  process.chdir(REPOSITORY_ROOT);
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
