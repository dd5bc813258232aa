import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { StartupError } from './startup-error';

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

export async function checkMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch {
    throw new StartupError(`Cannot write to ${resolve(mediaDirectory)}. Grant access, or correct MEDIA_DIRECTORY.`);
  }
}
