import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { createLocalStack } from '@inbox/dev-server/local-stack';
import { serveSimulatorPage } from '@inbox/dev-server/simulator-sync/simulator-page';
import { createTemporaryEnvironment } from '@inbox/dev-server/test/temporary-environment';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { startServer } from '@inbox/server/start-server';
import { createSimulator } from '@inbox/simulator';
import { test as baseTest, expect } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { createIsolatedWorkspace } from './isolated-workspace';

export const serverTest = baseTest.extend({
  /** Overrides configuration variables of the server. */
  serverEnvironment: [{}, { option: true, scope: 'worker' }],

  /** One server with its simulator, recorded pushes and received mails. Tests share it, each in its own workspace. */
  stack: [
    async ({ serverEnvironment }, use) => {
      const { environment, deleteData } = await createTemporaryEnvironment();
      const simulator = await createSimulator(await getPort({ host: '127.0.0.1' }));
      const stack = await createLocalStack(simulator, { ...environment, ...serverEnvironment });
      await serveSimulatorPage(stack, process.env.PREVIEW_URL);
      await simulator.listen();
      const server = await startServer(stack.context);

      await use({ ...stack, url: environment.PUBLIC_URL, database: stack.context.database });

      await server.stop();
      await stack.stopLocalServices();
      await deleteData();
    },
    { scope: 'worker' },
  ],

  createWorkspace: ({ stack }, use) => use((overrides) => createIsolatedWorkspace(stack, overrides)),

  workspace: async ({ createWorkspace }, use) => use(await createWorkspace()),

  /** The output of `npm run build`, in its own process and on an empty database. It uses the services of `stack`. */
  productionServer: async ({ stack }, use) => {
    const { environment, deleteData } = await createTemporaryEnvironment();
    const { SMTP_URL, MAIL_FROM } = stack.context.configuration;
    const variables = { ...readEmptyVariables(), ...stack.simulator.environment, ...environment, SMTP_URL, MAIL_FROM };
    const url = environment.PUBLIC_URL;

    function createWorkspaceWithCli({ email, password }) {
      const flags = ['--name=Shop', '--country=SA', `--admin-email=${email}`, '--admin-name=Owner'];
      const options = { cwd: REPOSITORY_ROOT, env: { ...variables, ADMIN_PASSWORD: password } };
      return execa(options)`npm run --silent cli -- create-workspace ${flags}`;
    }

    const serverOptions = { cwd: REPOSITORY_ROOT, env: variables, stdio: 'inherit', reject: false };
    const serverProcess = execa('node', ['apps/server/dist/main.js'], serverOptions);
    try {
      await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass({ timeout: 60_000 });
      await use({ url, createWorkspaceWithCli });
    } finally {
      serverProcess.kill();
      await serverProcess;
      await deleteData();
    }
  },
});

/** Returns an empty value for every configuration variable. It overrides `.env`, which can hold real credentials. */
function readEmptyVariables() {
  const variableNames = Object.keys(parseEnv(readFileSync(join(REPOSITORY_ROOT, '.env.example'), 'utf8')));
  return Object.fromEntries(variableNames.map((name) => [name, '']));
}
