import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';

function runScript(fileName, env) {
  return execa('tsx', [fileName], { cwd: import.meta.dirname, env, preferLocal: true, reject: false });
}

it('reports an unreachable database in one line', async () => {
  const port = await getPort({ host: '127.0.0.1' });

  const result = await runScript('start-development.ts', {
    DATABASE_URL: `postgres://inbox@127.0.0.1:${port}/postgres`,
  });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Cannot reach PostgreSQL .*$/) });
});

it('reports a busy port in one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());

  const result = await runScript('start-development.ts', { PORT: String(server.address().port) });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Port \d+ is not available.* PORT .*$/) });
});

it('reports a missing Chromium in one line', async () => {
  const result = await runScript('check-test-prerequisites.ts', { CHROMIUM_PATH: '/missing/chromium' });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Cannot find Chromium .*$/) });
});
