import { join } from 'node:path';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { execa } from 'execa';

/** Keeps the Expo CLI from using the network. A variable that is already set takes precedence. */
export const expoEnvironment = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: process.env.EXPO_NO_TELEMETRY ?? '1',
  EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS ?? '1',
};

/** Runs the Expo CLI in `projectPath`, which is relative to the repository root. Returns its standard output. */
export async function runExpo(projectPath: string, expoArguments: string[]): Promise<string> {
  const options = { cwd: join(REPOSITORY_ROOT, projectPath), env: { ...expoEnvironment, NODE_ENV: 'production' } };
  const { stdout } = await execa('expo', expoArguments, { ...options, preferLocal: true });
  return stdout;
}
